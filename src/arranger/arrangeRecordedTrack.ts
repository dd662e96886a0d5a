import type { TrackNoteEvent } from '../music/noteEvent';
import { getMeter } from '../music/timeSignature';
import { listSongNotes } from '../song/recordedNotes';
import { getRecord } from '../song/song';
import type { BarRange } from '../song/timeline';
import type { ArrangeContext } from './types';

/**
 * The notes of a recorded track that start in `range`. A note played slightly early for a loop's
 * first bar starts on that bar line; one early for the bar that a jump skips does not play.
 */
export function arrangeRecordedTrack(
  { song, loop, jump }: ArrangeContext,
  trackId: string,
  range: BarRange,
): TrackNoteEvent[] {
  const { barTicks } = getMeter(song.timeSig);
  const { isDrumKit } = getRecord(song.tracks, trackId);
  const jumpTick = jump ? (jump.fromBar + 1) * barTicks : Infinity;
  const notes: TrackNoteEvent[] = [];

  for (let barIndex = range.startBar; barIndex <= range.endBar; barIndex++) {
    const barTick = barIndex * barTicks;
    const barNotes = listSongNotes(song, trackId, { startBar: barIndex, endBar: barIndex + 1 });
    for (const { tick: playedTick, duration, pitch, velocity } of barNotes) {
      const tick = barIndex === loop?.startBar ? Math.max(playedTick, barTick) : playedTick;
      if (tick >= range.endBar * barTicks) break;
      if (tick < range.startBar * barTicks || (tick < barTick && barTick === jumpTick)) continue;
      const endTick = playedTick + duration > tick ? playedTick + duration : tick + duration;
      const lastTick = !isDrumKit && tick < jumpTick ? Math.min(endTick, jumpTick) : endTick;
      notes.push({ trackId, tick, duration: lastTick - tick, pitch, velocity });
    }
  }
  return notes;
}
