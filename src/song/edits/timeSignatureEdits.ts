import { getMeter, type TimeSignature } from '../../music/timeSignature';
import { TICKS_PER_SIXTEENTH } from '../../music/units';
import { getChordCapacity, getDefaultBeats, hasDefaultBeats } from '../barText';
import { compareRecordedNotes } from '../recordedNotes';
import { getRecord, type ChordSlot, type RecordedNote } from '../song';
import { writeBarNotes } from './barContent';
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

/** Keeps a bar's notes on their beats, dropping those on beats that `to` does not have. */
export function fitNotes(
  notes: RecordedNote[],
  from: TimeSignature,
  to: TimeSignature,
): RecordedNote[] {
  const { barTicks, chordBeatTicks } = getMeter(to);
  const scale = chordBeatTicks / getMeter(from).chordBeatTicks;
  const isInsideBar = (note: RecordedNote): boolean => Math.round(note.tick * scale) < barTicks;
  if (scale === 1) return notes.every(isInsideBar) ? notes : notes.filter(isInsideBar);
  return notes
    .filter(isInsideBar)
    .map((note) => ({
      ...note,
      tick: Math.max(-TICKS_PER_SIXTEENTH, Math.round(note.tick * scale) || 0),
      duration: Math.max(1, Math.round(note.duration * scale)),
    }))
    .sort(compareRecordedNotes);
}

export function setTimeSignature(timeSig: TimeSignature): SongEdit {
  return (draft, song) => {
    if (timeSig === song.timeSig) return;
    draft.timeSig = timeSig;
    for (const { id, chords } of Object.values(song.bars)) {
      const fittedChords = fitChords(chords, song.timeSig, timeSig);
      if (fittedChords !== chords) getRecord(draft.bars, id).chords = fittedChords;
    }
    for (const [trackId, notesByBarId] of Object.entries(song.notes)) {
      for (const [barId, notes] of Object.entries(notesByBarId)) {
        const fittedNotes = fitNotes(notes, song.timeSig, timeSig);
        if (fittedNotes !== notes) writeBarNotes(draft, trackId, barId, fittedNotes);
      }
    }
  };
}
