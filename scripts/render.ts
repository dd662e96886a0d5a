import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatProblem } from '../src/formats/importProblems';
import { writeSongJson } from '../src/formats/json/writeSongJson';
import { encodeMidiFile, listExportableTracks } from '../src/formats/midi/encodeMidiFile';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES, readSongFile } from '../src/formats/readSong';
import { findBuiltInStyle, listBuiltInStyles } from '../src/formats/style/builtInStyles';
import { runTask } from '../src/formats/task';
import type { Song } from '../src/song/song';
import type { Style } from '../src/song/style';

const USAGE =
  'usage: npm run -s render -- [--style ID]... [--format mid,json,wav] --output-directory DIR FILE...';

type Encoder = (song: Song, style: Style) => Promise<Uint8Array | string>;

const ENCODERS = new Map<string, Encoder>([
  ['wav', async (song, style) => (await import('../test/audio/renderWav')).renderWav(song, style)],
  [
    'mid',
    async (song, style) => {
      const tracks = listExportableTracks(song, style).filter((track) => !track.mute);
      return runTask(encodeMidiFile(song, style, tracks));
    },
  ],
  ['json', async (song, style) => runTask(writeSongJson(song, style.isUser ? style : null))],
]);

interface RenderOptions {
  filePaths: string[];
  outputDirectory: string;
  /** Empty to render each song in its own style. */
  styles: Style[];
  encoders: [extension: string, encode: Encoder][];
}

function getStyle(styleId: string): Style {
  const style = findBuiltInStyle(styleId);
  if (!style) throw new Error(`--style "${styleId}" is not the id of a built-in style`);
  return style;
}

function getEncoder(format: string): [string, Encoder] {
  const encoder = ENCODERS.get(format);
  if (!encoder)
    throw new Error(`--format "${format}" is not one of ${[...ENCODERS.keys()].join(', ')}`);
  return [format, encoder];
}

function parseOptions(): RenderOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      style: { type: 'string', multiple: true, default: [] },
      format: { type: 'string', default: 'mid' },
      'output-directory': { type: 'string' },
    },
  });
  const outputDirectory = values['output-directory'];
  if (!outputDirectory || positionals.length === 0)
    throw new Error('--output-directory and at least one FILE are required');
  const styleIds = values.style.includes('all')
    ? listBuiltInStyles().map(({ id }) => id)
    : values.style;
  return {
    filePaths: positionals,
    outputDirectory,
    styles: styleIds.map(getStyle),
    encoders: values.format.split(',').map(getEncoder),
  };
}

/** `writtenPaths` holds this run's outputs, so that two files with one stem cannot collide. */
async function renderFile(
  filePath: string,
  options: RenderOptions,
  writtenPaths: Set<string>,
): Promise<string[]> {
  if (statSync(filePath).size > MAX_FILE_BYTES) return [FILE_TOO_LARGE_MESSAGE];
  const { content, errors, warnings } = readSongFile(
    readFileSync(filePath),
    path.basename(filePath),
  );
  if (!content) return errors.map(formatProblem);
  for (const warning of warnings) console.log(`${filePath}: warning: ${formatProblem(warning)}`);

  const hasOwnStyle = options.styles.length === 0;
  const styles = hasOwnStyle
    ? [content.userStyle ?? getStyle(content.song.styleId)]
    : options.styles;
  const outputs = styles.flatMap((style) =>
    options.encoders.map(([extension, encode]) => {
      const name = [path.parse(filePath).name, ...(hasOwnStyle ? [] : [style.id]), extension].join(
        '.',
      );
      return { style, encode, outputPath: path.resolve(options.outputDirectory, name) };
    }),
  );
  const inputPaths = options.filePaths.map((inputPath) => path.resolve(inputPath));
  const conflict = outputs.find(
    ({ outputPath }) => writtenPaths.has(outputPath) || inputPaths.includes(outputPath),
  );
  if (conflict)
    return [
      `${conflict.outputPath} is an input or an earlier file's output, and is not overwritten.`,
    ];

  mkdirSync(options.outputDirectory, { recursive: true });
  for (const { style, encode, outputPath } of outputs) {
    writeFileSync(outputPath, await encode({ ...content.song, styleId: style.id }, style));
    writtenPaths.add(outputPath);
  }
  return [];
}

async function renderFiles(): Promise<void> {
  const options = parseOptions();
  const writtenPaths = new Set<string>();
  for (const filePath of new Set(options.filePaths)) {
    const errors = await renderFile(filePath, options, writtenPaths).catch((error: Error) => [
      error.message,
    ]);
    for (const message of errors) console.error(`${filePath}: ${message}`);
    if (errors.length > 0) process.exitCode = 1;
  }
}

renderFiles().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
