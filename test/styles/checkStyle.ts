import type { TrackNoteEvent } from '../../src/music/noteEvent';
import { getMeter, TIME_SIGNATURES } from '../../src/music/timeSignature';
import type { SectionType } from '../../src/song/song';
import type { Style, StylePart } from '../../src/song/style';
import { createTestSong } from '../createTestSong';
import {
  arrangeSong,
  listClashingNotes,
  listMissedRoots,
  listNotesOutOfRange,
  listOverlappingNotes,
  listPartNotes,
  measureChordTones,
  performSong,
  type Performance,
} from './measureNotes';
import { listVoiceMovements } from './measureVoiceMovement';
import { listTestSongs } from './progressions';

const ELECTRONIC_KITS = [24, 25];

function computeSum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}

function describeTick({ song }: Performance, tick: number): string {
  const { barTicks } = getMeter(song.timeSig);
  return `${song.timeSig}, key ${song.key}, bar ${Math.floor(tick / barTicks) + 1}, tick ${tick % barTicks}`;
}

/** The first wrong note of each kind in each part. */
function checkNotes(performances: Performance[], part: StylePart): string[] {
  const toTicks = (notes: TrackNoteEvent[]) => notes.map((note) => note.tick);
  const checks: Record<string, (performance: Performance) => number[]> = {
    'note out of range': ({ notes }) => toTicks(listNotesOutOfRange(notes, part)),
    'overlap of one pitch': ({ notes }) =>
      toTicks(listOverlappingNotes(listPartNotes(notes, part.part))),
    'held note clashes': (performance) =>
      part.followMode === 'drum' ? [] : toTicks(listClashingNotes(performance, part)),
    'no root at a change': (performance) =>
      part.followMode === 'bass'
        ? listMissedRoots(performance, part).map((chord) => chord.startTick)
        : [],
  };
  return Object.entries(checks).flatMap(([name, listTicks]) =>
    performances
      .flatMap((performance) =>
        listTicks(performance).map((tick) => `${name} (${describeTick(performance, tick)})`),
      )
      .slice(0, 1),
  );
}

function checkChords(performances: Performance[], style: Style, part: StylePart): string[] {
  if (part.followMode !== 'chord' || part.voicing === 'line') return [];
  const failures: string[] = [];
  const ticks = performances.map((performance) => measureChordTones(performance, part));
  const share =
    computeSum(ticks.map(({ chordTones }) => chordTones)) /
    computeSum(ticks.map(({ total }) => total));
  if (!(share >= 0.995))
    failures.push(`chord tones are ${(100 * share).toFixed(1)}%, expected 99.5%`);
  if (part.voicing === 'close') {
    const movement = computeMean(
      performances.flatMap(({ song }) => listVoiceMovements(song, style, part)),
    );
    if (movement > 1.3)
      failures.push(`voices move ${movement.toFixed(2)} semitones, expected at most 1.3`);
  }
  return failures;
}

/** One section over C, without timing drift. */
function arrangeSection(
  style: Style,
  type: SectionType,
  barCount: number,
  timeSig = style.timeSig,
) {
  const bars = new Array(barCount).fill('C').join('|');
  const song = createTestSong([{ type, bars }], { timeSig, tempo: style.tempo });
  return arrangeSong(song, { ...style, timingJitterMs: 0 });
}

function checkDrums(style: Style, part: StylePart): string[] {
  if (part.part !== 'Drums' || ELECTRONIC_KITS.includes(part.instrument)) return [];
  const { barTicks } = getMeter(style.timeSig);
  return (['verse', 'chorus'] as const).flatMap((type) => {
    const notes = arrangeSection({ ...style, parts: [part] }, type, 16);
    const bars = new Array<string>(16).fill('');
    for (const { tick, pitch } of notes)
      bars[Math.floor(tick / barTicks)] += ` ${tick % barTicks}:${pitch}`;
    const barCount = new Set(bars).size;
    const meanVelocity = computeMean(notes.map((note) => note.velocity));
    const deviation = Math.sqrt(
      computeMean(notes.map((note) => (note.velocity - meanVelocity) ** 2)),
    );
    return [
      ...(barCount >= 8 ? [] : [`${type} has ${barCount} distinct bars in 16, expected 8`]),
      ...(deviation >= 18 ? [] : [`${type} velocity SD is ${deviation.toFixed(1)}, expected 18`]),
    ];
  });
}

function checkForm(style: Style): string[] {
  const { barTicks } = getMeter(style.timeSig);
  const failures: string[] = [];
  for (const type of ['intro', 'verse', 'chorus', 'fill', 'ending'] as const) {
    const patterns = style.parts
      .map((part) => part.patterns[type])
      .filter(({ notes }) => notes.length > 0);
    if (patterns.length === 0) failures.push(`no part has a ${type} pattern`);
    const isGroove = type === 'verse' || type === 'chorus';
    if (isGroove && patterns.every(({ barCount }) => barCount < 2))
      failures.push(`${type} is one bar long`);
  }
  for (const { part, patterns } of style.parts) {
    const hitTick = (patterns.ending.barCount - 1) * barTicks;
    if (patterns.chorus.notes.length === 0) failures.push(`${part}: no chorus pattern`);
    if (!patterns.ending.notes.some(({ tick }) => tick === hitTick))
      failures.push(`${part}: no hit on beat 1 of the ending's last bar`);
  }
  const getEnergy = (type: SectionType) =>
    computeSum(arrangeSection(style, type, 8).map(({ velocity }) => velocity ** 2));
  const ratio = getEnergy('chorus') / getEnergy('verse');
  if (ratio < 1.25)
    failures.push(`chorus has ${ratio.toFixed(2)} times the verse's energy, expected 1.25`);
  return failures;
}

/** Every way in which `style` misses a threshold of docs/styles.md, except its likeness to others. */
export function checkStyle(style: Style): string[] {
  const performances = TIME_SIGNATURES.flatMap((timeSig) =>
    listTestSongs(timeSig, style.tempo).map((song) => performSong(song, style)),
  );
  const partFailures = style.parts.flatMap((part) =>
    [
      ...checkNotes(performances, part),
      ...checkChords(performances, style, part),
      ...checkDrums(style, part),
    ].map((failure) => `${part.part}: ${failure}`),
  );
  return [...partFailures, ...checkForm(style)];
}

/** Four bars of verse and of chorus in 4/4, without delays. A drum's onset includes its pitch. */
function listOnsets(style: Style): Set<string> {
  return new Set(
    (['verse', 'chorus'] as const).flatMap((type) =>
      style.parts.flatMap((part) => {
        const notes = part.patterns[type].notes.map((note) => ({
          ...note,
          isOptional: false,
          isLate: false,
        }));
        const patterns = { ...part.patterns, [type]: { ...part.patterns[type], notes } };
        const parts = [{ ...part, patterns, delayMs: 0, spreadMs: 0 }];
        return arrangeSection({ ...style, parts }, type, 4, '4/4').map(
          ({ tick, pitch }) =>
            `${type} ${part.part} ${tick} ${part.followMode === 'drum' ? pitch : ''}`,
        );
      }),
    ),
  );
}

/** The pairs of styles that have more than 80% of their onsets in common. */
export function listSimilarStyles(styles: Style[]): { ids: string[]; share: number }[] {
  const onsets = styles.map(listOnsets);
  return styles.flatMap((first, firstIndex) =>
    styles.slice(0, firstIndex).flatMap((second, secondIndex) => {
      const [firstOnsets, secondOnsets] = [onsets[firstIndex]!, onsets[secondIndex]!];
      const commonCount = [...firstOnsets].filter((onset) => secondOnsets.has(onset)).length;
      const share = (2 * commonCount) / (firstOnsets.size + secondOnsets.size);
      return share > 0.8 ? [{ ids: [first.id, second.id], share }] : [];
    }),
  );
}
