// Checks style files against the thresholds of docs/styles.md, or prints what they play.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Note } from 'tonal';
import { z } from 'zod';
import { compileStyle } from '../src/formats/style/compileStyle';
import { getDrumName } from '../src/music/instruments';
import { getMeter, TIME_SIGNATURES } from '../src/music/timeSignature';
import { SECTION_TYPES } from '../src/song/song';
import type { Style } from '../src/song/style';
import { createTestSong } from '../test/createTestSong';
import { checkStyle, listSimilarStyles } from '../test/styles/checkStyle';
import { arrangeSong, listPartNotes } from '../test/styles/measureNotes';

const STYLE_DIRECTORY = 'assets/styles';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    print: { type: 'string' },
    section: { type: 'string', default: 'verse' },
    key: { type: 'string', default: 'C' },
    time: { type: 'string' },
  },
});

function listStylePaths(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [path.resolve(inputPath)];
  return readdirSync(inputPath, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.json'))
    .map((name) => path.resolve(inputPath, name));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

/** Prints one line for each part and bar: the notes that start on each beat position. */
function printStyle(style: Style, bars: string): void {
  const timeSig = z.enum(TIME_SIGNATURES).parse(options.time ?? style.timeSig);
  const type = z.enum(SECTION_TYPES).parse(options.section);
  const song = createTestSong([{ type, bars }], { key: options.key, tempo: style.tempo, timeSig });
  const parts = style.parts.map((part) => ({ ...part, delayMs: 0, spreadMs: 0 }));
  const notes = arrangeSong(song, { ...style, parts, timingJitterMs: 0 });
  const { barTicks, chordBeatTicks } = getMeter(timeSig);

  bars.split('|').forEach((barText, barIndex) => {
    console.log(`${style.id}, bar ${barIndex + 1}: ${barText.trim()}`);
    for (const { part, followMode } of parts) {
      const namesByBeat = new Map<number, string[]>();
      for (const { tick, pitch } of listPartNotes(notes, part)) {
        if (Math.floor(tick / barTicks) !== barIndex) continue;
        const beat = Number((1 + (tick % barTicks) / chordBeatTicks).toFixed(2));
        const name = followMode === 'drum' ? (getDrumName(pitch) ?? '') : Note.fromMidi(pitch);
        namesByBeat.set(beat, [...(namesByBeat.get(beat) ?? []), name.replace(/ /g, '')]);
      }
      const cells = [...namesByBeat].map(([beat, names]) => `${beat}:${names.join(',')}`);
      console.log(`  ${part.padEnd(12)} ${cells.join('  ')}`);
    }
  });
}

const chosenPaths = (positionals.length > 0 ? positionals : [STYLE_DIRECTORY]).flatMap(
  listStylePaths,
);
const allStyles: Style[] = [];
const chosenStyles: Style[] = [];
for (const stylePath of new Set([...chosenPaths, ...listStylePaths(STYLE_DIRECTORY)])) {
  const isChosen = chosenPaths.includes(stylePath);
  try {
    const style = compileStyle(JSON.parse(readFileSync(stylePath, 'utf8')));
    allStyles.push(style);
    if (isChosen) chosenStyles.push(style);
  } catch (error) {
    if (isChosen) reportFailure(`${path.relative('.', stylePath)}: ${String(error)}`);
  }
}

if (options.print) {
  for (const style of chosenStyles) printStyle(style, options.print);
} else {
  for (const style of chosenStyles) {
    for (const failure of checkStyle(style)) reportFailure(`${style.id}: ${failure}`);
  }
  for (const { ids, share } of listSimilarStyles(allStyles)) {
    if (!chosenStyles.some((style) => ids.includes(style.id))) continue;
    reportFailure(
      `${ids.join(' and ')} share ${Math.round(100 * share)}% of their onsets, expected at most 80%`,
    );
  }
  console.log(`Checked ${chosenStyles.length} styles.`);
}
