import type { TimeSignature } from '../music/timeSignature';
import { countTimeSignatureLosses } from '../song/edits/timeSignatureEdits';
import type { Song } from '../song/song';

function describeCount(count: number, noun: string): string[] {
  return count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`];
}

/** The warning to show before `song` changes to `timeSig`, or `null` if everything fits. */
export function describeTimeSignatureLosses(song: Song, timeSig: TimeSignature): string | null {
  if (timeSig === song.timeSig) return null;
  const { chordCount, noteCount } = countTimeSignatureLosses(song, timeSig);
  const losses = [
    ...describeCount(chordCount, 'chord'),
    ...describeCount(noteCount, 'recorded note'),
  ];
  if (losses.length === 0) return null;
  return `${losses.join(' and ')} won’t fit and will be removed. You can undo this.`;
}
