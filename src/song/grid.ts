import type { NoteEvent } from '../music/noteEvent';
import { getMeter, type TimeSignature } from '../music/timeSignature';
import type { Ticks } from '../music/units';

export const DIVISIONS = ['1/2', '1/4', '1/8', '1/16', '1/4T', '1/8T', '1/16T'] as const;

/** A note value. `T` marks a triplet. */
export type Division = (typeof DIVISIONS)[number];

const DIVISION_TICKS: Record<Division, Ticks> = {
  '1/2': 960,
  '1/4': 480,
  '1/8': 240,
  '1/16': 120,
  '1/4T': 320,
  '1/8T': 160,
  '1/16T': 80,
};

/** The positions that notes snap to, the same in every bar. Plain data, so a worklet can read it. */
export interface Grid {
  barTicks: Ticks;
  /** The length of one step without swing. */
  stepTicks: Ticks;
  /** Ascending positions in a bar, from 0 to `barTicks`, both included. */
  offsets: Ticks[];
}

export function isTriplet(division: Division): boolean {
  return division.endsWith('T');
}

/** In compound time, halves and quarters are dotted, so that they follow the beat. */
export function isDotted(division: Division, timeSig: TimeSignature): boolean {
  return getMeter(timeSig).isCompound && (division === '1/2' || division === '1/4');
}

/** `applySwing` maps a straight position in a bar to its swung one. Triplets are exempt. */
export function createGrid(
  timeSig: TimeSignature,
  division: Division,
  applySwing = (tick: Ticks): Ticks => tick,
): Grid {
  const { barTicks } = getMeter(timeSig);
  const stepTicks = DIVISION_TICKS[division] * (isDotted(division, timeSig) ? 1.5 : 1);
  const offsets: Ticks[] = [];
  for (let tick = 0; tick < barTicks; tick += stepTicks) {
    offsets.push(isTriplet(division) ? tick : Math.round(applySwing(tick)));
  }
  return { barTicks, stepTicks, offsets: [...offsets, barTicks] };
}

/** The position of the grid line `lineIndex`, counted from tick 0. */
export function getLineTick({ barTicks, offsets }: Grid, lineIndex: number): Ticks {
  'worklet';
  const linesPerBar = offsets.length - 1;
  const barIndex = Math.floor(lineIndex / linesPerBar);
  return barIndex * barTicks + (offsets[lineIndex - barIndex * linesPerBar] ?? 0);
}

/** The index of the last grid line at or before `tick`. */
export function findLineIndex({ barTicks, offsets }: Grid, tick: number): number {
  'worklet';
  const barIndex = Math.floor(tick / barTicks);
  const nextIndex = offsets.findIndex((offset) => offset > tick - barIndex * barTicks);
  return barIndex * (offsets.length - 1) + nextIndex - 1;
}

/** The grid line nearest to `tick`. */
export function snapTick(grid: Grid, tick: number): Ticks {
  'worklet';
  const lineIndex = findLineIndex(grid, tick);
  const earlierTick = getLineTick(grid, lineIndex);
  const laterTick = getLineTick(grid, lineIndex + 1);
  return tick - earlierTick <= laterTick - tick ? earlierTick : laterTick;
}

/** The first grid line after `tick`, or the last one before it. */
export function findAdjacentLine(grid: Grid, tick: Ticks, direction: 1 | -1): Ticks {
  'worklet';
  return getLineTick(
    grid,
    direction > 0 ? findLineIndex(grid, tick) + 1 : findLineIndex(grid, tick - 1),
  );
}

/**
 * Moves each note to the nearest grid line before `endTick`, and keeps its length. Of notes that
 * land on the same line and pitch, the loudest remains.
 */
export function quantizeNotes<Note extends NoteEvent>(
  notes: readonly Note[],
  grid: Grid,
  endTick: Ticks,
): Note[] {
  const lastLineTick = findAdjacentLine(grid, endTick, -1);
  const notesByPosition = new Map<string, Note>();
  for (const note of notes) {
    const tick = Math.min(snapTick(grid, note.tick), lastLineTick);
    const position = `${tick} ${note.pitch}`;
    if (note.velocity > (notesByPosition.get(position)?.velocity ?? 0)) {
      notesByPosition.set(position, { ...note, tick });
    }
  }
  return [...notesByPosition.values()];
}
