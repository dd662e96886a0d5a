import { getMeter } from '../../music/timeSignature';
import type { Ticks } from '../../music/units';
import { getFormRange, moveRange } from '../../playback/loopRanges';
import { findMovedBar } from '../../playback/route';
import type { Song } from '../../song/song';
import { getTimeline } from '../../song/timeline';
import { clampToSong } from './position';
import type { TransportValues } from './transportState';

function moveTick(tick: Ticks, oldSong: Song, newSong: Song): Ticks {
  const oldBarTicks = getMeter(oldSong.timeSig).barTicks;
  const barIndex = Math.floor(tick / oldBarTicks);
  const newBarIndex = findMovedBar(oldSong, newSong, barIndex);
  const keepsOffset = newBarIndex !== null && oldSong.timeSig === newSong.timeSig;
  const lastBarIndex = getTimeline(newSong).barCount - 1;
  const barTick =
    Math.min(newBarIndex ?? barIndex, lastBarIndex) * getMeter(newSong.timeSig).barTicks;
  return clampToSong(newSong, barTick + (keepsOffset ? tick % oldBarTicks : 0));
}

/** The values that keep the cursor, the selection and the loop on their bars, if an edit moved any. */
export function followSongEdit(
  { cursorTick, positionTick, selection, loopRange, isLoopingForm }: TransportValues,
  oldSong: Song,
  newSong: Song,
): Partial<TransportValues> | null {
  const hasSameForm = getTimeline(oldSong) === getTimeline(newSong);
  if (hasSameForm && oldSong.timeSig === newSong.timeSig) return null;
  return {
    // A cursor at the start stays there, so that Play does not skip a new intro.
    cursorTick: cursorTick === 0 ? 0 : moveTick(cursorTick, oldSong, newSong),
    positionTick: moveTick(positionTick, oldSong, newSong),
    selection: selection && moveRange(selection, oldSong, newSong),
    loopRange: isLoopingForm
      ? getFormRange(newSong)
      : loopRange && moveRange(loopRange, oldSong, newSong),
  };
}
