import type { TimeSignature } from '../music/timeSignature';
import type { BarClipboard } from './edits/barEdits';
import { fitChords, fitNotes } from './edits/timeSignatureEdits';
import { formatQuantity } from './formatCount';

/** What `bars` lose when fitted to `to`, as in `1 chord and 2 recorded notes`, or `null`. */
export function describeMeterLosses(
  { bars, timeSig: from }: BarClipboard,
  to: TimeSignature,
): string | null {
  let chordCount = 0;
  let noteCount = 0;
  for (const { chords, notesByTrackId } of bars) {
    chordCount += chords.length - fitChords(chords, from, to).length;
    for (const notes of Object.values(notesByTrackId)) {
      noteCount += notes.length - fitNotes(notes, from, to).length;
    }
  }
  const losses: string[] = [];
  if (chordCount > 0) losses.push(formatQuantity(chordCount, 'chord'));
  if (noteCount > 0) losses.push(formatQuantity(noteCount, 'recorded note'));
  return losses.length > 0 ? losses.join(' and ') : null;
}
