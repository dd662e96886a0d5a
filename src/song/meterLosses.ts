import type { TimeSignature } from '../music/timeSignature';
import { createNoteFit, fitNotes } from './barNotes';
import type { BarClipboard } from './edits/barEdits';
import { fitChords } from './edits/timeSignatureEdits';
import { formatQuantity } from './formatCount';
import { countSongNotes } from './noteSummary';
import type { Bar, Song } from './song';

function countLostChords(
  bars: Pick<Bar, 'chords'>[],
  from: TimeSignature,
  to: TimeSignature,
): number {
  return bars.reduce(
    (total, { chords }) => total + chords.length - fitChords(chords, from, to).length,
    0,
  );
}

function formatLosses(chordCount: number, noteCount: number): string | null {
  const losses: string[] = [];
  if (chordCount > 0) losses.push(formatQuantity(chordCount, 'chord'));
  if (noteCount > 0) losses.push(formatQuantity(noteCount, 'recorded note'));
  return losses.length > 0 ? losses.join(' and ') : null;
}

/** What `song` loses when changed to `to`, as in `1 chord and 2 recorded notes`, or `null`. */
export function describeSongLosses(song: Song, to: TimeSignature): string | null {
  const changedSong = { notes: song.notes, timeSigHistory: [...song.timeSigHistory, to] };
  return formatLosses(
    countLostChords(Object.values(song.bars), song.timeSig, to),
    countSongNotes(song) - countSongNotes(changedSong),
  );
}

/** What the copied bars lose when pasted into a song in `to`, or `null`. */
export function describePasteLosses(
  { bars, timeSig }: BarClipboard,
  to: TimeSignature,
): string | null {
  const noteFit = createNoteFit(timeSig, to);
  const notes = bars.flatMap(({ notesByTrackId }) => Object.values(notesByTrackId).flat());
  return formatLosses(
    countLostChords(bars, timeSig, to),
    notes.length - fitNotes(notes, noteFit).length,
  );
}
