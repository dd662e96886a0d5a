import { HIGHEST_DRUM_PITCH, LOWEST_DRUM_PITCH } from '../../music/instruments';
import { clamp, MAX_MIDI_VALUE, type Ticks } from '../../music/units';
import type { CreateId } from '../../song/song';
import type { NoteDelta, PitchRange, RollBounds, RollChanges, RollNote } from './rollTypes';

const MIN_DURATION: Ticks = 30;

/** The least and greatest value. A spread into `Math.min` would overflow the stack on a long track. */
export function findExtent(
  notes: readonly RollNote[],
  getValue: (note: RollNote) => number,
): { minimum: number; maximum: number } {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const note of notes) {
    minimum = Math.min(minimum, getValue(note));
    maximum = Math.max(maximum, getValue(note));
  }
  return { minimum, maximum };
}

/** A drum track shows the named drums, and any other pitch that it uses. */
export function getPitchRange(notes: readonly RollNote[], isDrumKit: boolean): PitchRange {
  if (!isDrumKit) return { lowestPitch: 0, highestPitch: MAX_MIDI_VALUE };
  const { minimum, maximum } = findExtent(notes, ({ pitch }) => pitch);
  return {
    lowestPitch: Math.min(LOWEST_DRUM_PITCH, minimum),
    highestPitch: Math.max(HIGHEST_DRUM_PITCH, maximum),
  };
}

export function replaceNotes(notes: readonly RollNote[], addedNotes: RollNote[]): RollChanges {
  return { removedIds: notes.map(({ id }) => id), addedNotes };
}

/** Applies `delta` to every note. The group stops at the bounds as a whole, and keeps its shape. */
export function shiftNotes(
  notes: readonly RollNote[],
  delta: NoteDelta,
  { endTick, lowestPitch, highestPitch }: RollBounds,
): RollNote[] {
  const ticks = findExtent(notes, ({ tick }) => tick);
  const pitches = findExtent(notes, ({ pitch }) => pitch);
  const latestTick = Math.max(ticks.maximum, endTick - MIN_DURATION);
  const tickDelta = clamp(delta.tick, -ticks.minimum, latestTick - ticks.maximum);
  const pitchDelta = clamp(
    delta.pitch,
    lowestPitch - pitches.minimum,
    highestPitch - pitches.maximum,
  );
  return notes.map((note) => {
    const tick = note.tick + tickDelta;
    const shortestDuration = Math.min(note.duration, MIN_DURATION);
    const longestDuration = Math.max(note.duration, endTick - tick);
    return {
      ...note,
      tick,
      pitch: note.pitch + pitchDelta,
      duration: clamp(note.duration + delta.duration, shortestDuration, longestDuration),
      velocity: clamp(note.velocity + delta.velocity, 1, MAX_MIDI_VALUE),
    };
  });
}

/** Copies of `notes`, moved by `tickDelta`. Those that would start after the end are left out. */
export function copyNotes(
  notes: readonly RollNote[],
  tickDelta: Ticks,
  endTick: Ticks,
  createId: CreateId,
): RollNote[] {
  return notes
    .filter(({ tick }) => tick + tickDelta < endTick)
    .map((note) => ({ ...note, id: createId(), tick: Math.max(0, note.tick + tickDelta) }));
}

/** The notes that sound between two ticks, within a range of pitches. */
export function listNotesInArea(
  notes: readonly RollNote[],
  { startTick, endTick, lowestPitch, highestPitch }: RollBounds & { startTick: Ticks },
): RollNote[] {
  return notes.filter(
    ({ tick, duration, pitch }) =>
      tick < endTick &&
      tick + duration > startTick &&
      pitch >= lowestPitch &&
      pitch <= highestPitch,
  );
}

/** Whether two notes are drawn and labelled alike. */
export function isSameNote(first: RollNote, second: RollNote): boolean {
  return (
    first.id === second.id &&
    first.tick === second.tick &&
    first.duration === second.duration &&
    first.pitch === second.pitch &&
    first.velocity === second.velocity &&
    first.isOptional === second.isOptional &&
    first.variation === second.variation
  );
}

/** Keyed by the index of the bar in which a note starts. */
export function groupNotesByBar(
  notes: readonly RollNote[],
  barTicks: Ticks,
): Map<number, RollNote[]> {
  const notesByBarIndex = new Map<number, RollNote[]>();
  for (const note of notes) {
    const barIndex = Math.floor(note.tick / barTicks);
    const barNotes = notesByBarIndex.get(barIndex);
    if (barNotes) barNotes.push(note);
    else notesByBarIndex.set(barIndex, [note]);
  }
  return notesByBarIndex;
}

/** The notes whose velocity stems show: the selected ones, and the loudest other at each tick. */
export function listStemNotes(
  notes: readonly RollNote[],
  selectedIds: ReadonlySet<string>,
): RollNote[] {
  const loudestByTick = new Map<Ticks, RollNote>();
  for (const note of notes) {
    const loudestVelocity = loudestByTick.get(note.tick)?.velocity ?? -1;
    if (!selectedIds.has(note.id) && note.velocity > loudestVelocity)
      loudestByTick.set(note.tick, note);
  }
  return notes.filter((note) => selectedIds.has(note.id) || loudestByTick.get(note.tick) === note);
}
