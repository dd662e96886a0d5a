import { getMeter, type TimeSignature } from '../../music/timeSignature';
import { getChordCapacity, getDefaultBeats, hasDefaultBeats } from '../barText';
import { getRecord, type ChordSlot } from '../song';
import type { SongEdit } from './songEdit';

/** Moves a bar's chords onto the beats of `to`, dropping the last ones if they do not fit. */
export function fitChords(
  chords: ChordSlot[],
  from: TimeSignature,
  to: TimeSignature,
): ChordSlot[] {
  const keptChords = chords.slice(0, getChordCapacity(to));
  const { chordBeatCount } = getMeter(to);
  const beats = hasDefaultBeats(chords, from)
    ? getDefaultBeats(keptChords.length, to)
    : keptChords.map(({ beat }, index) =>
        Math.min(beat, chordBeatCount - keptChords.length + index),
      );
  if (chords.every((slot, index) => slot.beat === beats[index])) return chords;
  return keptChords.map((slot, index) => ({ ...slot, beat: beats[index] ?? 0 }));
}

/** Recorded notes follow through `timeSigHistory`, without being rewritten. */
export function setTimeSignature(timeSig: TimeSignature): SongEdit {
  return (draft, song) => {
    if (timeSig === song.timeSig) return;
    draft.timeSig = timeSig;
    draft.timeSigHistory = [...song.timeSigHistory, timeSig];
    for (const { id, chords } of Object.values(song.bars)) {
      const fittedChords = fitChords(chords, song.timeSig, timeSig);
      if (fittedChords !== chords) getRecord(draft.bars, id).chords = fittedChords;
    }
  };
}
