import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseMidi } from 'midi-file';

const JSON_PATH = 'test/fixtures/late-train-home.json';
const TEXT_PATH = 'test/fixtures/slow-blues.txt';

let outputDirectory;

function runRender(...parameters) {
  const command = ['scripts/run.mjs', 'scripts/render.ts', '--output-directory', outputDirectory];
  return spawnSync(process.execPath, [...command, ...parameters], { encoding: 'utf8' });
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'render-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

describe('the render script', () => {
  it('renders the valid files, reports the rejected one, and exits with 1', () => {
    const rejectedPath = path.join(outputDirectory, 'rejected.txt');
    writeFileSync(rejectedPath, 'Tempo: 500\n| C |');
    const { status, stderr } = runRender(JSON_PATH, rejectedPath, TEXT_PATH);

    expect([status, stderr]).toEqual([
      1,
      `${rejectedPath}: Line 1: tempo is 500, but it must be from 30 to 300.\n`,
    ]);
    expect(readdirSync(outputDirectory)).toEqual([
      'late-train-home.mid',
      'rejected.txt',
      'slow-blues.mid',
    ]);
    expect(
      parseMidi(readFileSync(path.join(outputDirectory, 'late-train-home.mid'))).tracks,
    ).toHaveLength(7);
  });

  it('writes each format for each style', () => {
    const { status } = runRender(
      '--style',
      'disco',
      '--style',
      'samba',
      '--format',
      'mid,json',
      TEXT_PATH,
    );

    expect(status).toBe(0);
    expect(readdirSync(outputDirectory)).toEqual([
      'slow-blues.disco.json',
      'slow-blues.disco.mid',
      'slow-blues.samba.json',
      'slow-blues.samba.mid',
    ]);
    expect(
      JSON.parse(readFileSync(path.join(outputDirectory, 'slow-blues.samba.json'), 'utf8')).styleId,
    ).toBe('samba');
  });

  it('does not overwrite its input', () => {
    const inputPath = path.join(outputDirectory, 'song.json');
    const text = '{"sections": [{"bars": ["C"]}]} // mine';
    writeFileSync(inputPath, text);

    expect(runRender('--format', 'json', inputPath).status).toBe(1);
    expect(readFileSync(inputPath, 'utf8')).toBe(text);
  });
});
