import { getMeter, type TimeSignature } from '../music/timeSignature';
import { TICKS_PER_SIXTEENTH, type Ticks } from '../music/units';
import type { RecordedNote, Song } from './song';

/*
 * A time signature change rewrites no note. Notes stay stored as they were written, and are fitted
 * to the current time signature when they are read.
 */

/** How notes move from the time signature in which they were written to the current one. */
export interface NoteFit {
  /** Notes from this tick on are removed, because a later time signature lacked their beat. */
  endTick: Ticks;
  scale: number;
}

const NO_NOTES: readonly RecordedNote[] = [];

const fitCache = new WeakMap<readonly TimeSignature[], NoteFit[]>();

/** `beatCount` is the number of chord beats of a bar that keep their notes. */
export function createNoteFit(
  from: TimeSignature,
  to: TimeSignature,
  beatCount = getMeter(to).chordBeatCount,
): NoteFit {
  const { chordBeatTicks } = getMeter(from);
  return {
    endTick: beatCount * chordBeatTicks,
    scale: getMeter(to).chordBeatTicks / chordBeatTicks,
  };
}

/** For each entry of `history`, the fit of the notes that were written in it. */
export function getNoteFits(history: readonly TimeSignature[]): readonly NoteFit[] {
  let fits = fitCache.get(history);
  if (!fits) {
    let beatCount = Infinity;
    fits = [...history]
      .reverse()
      .map((timeSig) => {
        beatCount = Math.min(beatCount, getMeter(timeSig).chordBeatCount);
        return createNoteFit(timeSig, history.at(-1) ?? timeSig, beatCount);
      })
      .reverse();
    fitCache.set(history, fits);
  }
  return fits;
}

export function scaleDuration(duration: Ticks, scale: number): Ticks {
  return Math.max(1, Math.round(duration * scale));
}

/** Keeps a bar's notes on their beats, without those on removed beats. */
export function fitNotes(
  notes: readonly RecordedNote[],
  { endTick, scale }: NoteFit,
): RecordedNote[] {
  const keptNotes = notes.filter((note) => note.tick < endTick);
  if (scale === 1) return keptNotes;
  return keptNotes.map(({ id, repeatIndex, tick, duration, pitch, velocity }) => ({
    id,
    repeatIndex,
    tick: Math.max(-TICKS_PER_SIXTEENTH, Math.round(tick * scale) || 0),
    duration: scaleDuration(duration, scale),
    pitch,
    velocity,
  }));
}

/** A track's notes in one bar, in the song's current time signature. */
export function readBarNotes(song: Song, trackId: string, barId: string): readonly RecordedNote[] {
  const stored = song.notes[barId]?.[trackId];
  if (!stored) return NO_NOTES;
  if (stored.timeSigIndex === song.timeSigHistory.length - 1) return stored.notes;
  const fit = getNoteFits(song.timeSigHistory)[stored.timeSigIndex];
  return fit ? fitNotes(stored.notes, fit) : NO_NOTES;
}
