import type { TimeSignature } from '../music/timeSignature';
import { describeSongLosses } from '../song/meterLosses';
import type { Song } from '../song/song';

/** The warning to show before `song` changes to `timeSig`, or `null` if everything fits. */
export function describeTimeSignatureLosses(song: Song, timeSig: TimeSignature): string | null {
  if (timeSig === song.timeSig) return null;
  const losses = describeSongLosses(song, timeSig);
  return losses && `${losses} won’t fit and will be removed. You can undo this.`;
}
