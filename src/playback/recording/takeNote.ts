import type { NoteEvent } from '../../music/noteEvent';
import {
  MAX_MIDI_VALUE,
  moveIntoRange,
  TICKS_PER_SIXTEENTH,
  type Pitch,
  type Ticks,
} from '../../music/units';
import type { PlaybackLocation } from '../types';

const MIN_DURATION: Ticks = TICKS_PER_SIXTEENTH / 2;

export interface PlayedNote {
  pitch: Pitch;
  velocity: number;
  start: PlaybackLocation;
  end: PlaybackLocation;
}

export interface TakeContext {
  barTicks: Ticks;
  isDrumKit: boolean;
}

/**
 * Converts a played note to song ticks, in the song's own key. It ends at the loop's or the song's
 * end at the latest. Returns `null` for a note of the count-in, or one after the song's end.
 */
export function createTakeNote(
  { pitch, velocity, start, end }: PlayedNote,
  { barTicks, isDrumKit }: TakeContext,
): NoteEvent | null {
  const heldTicks = end.transportTick - start.transportTick;
  const ticksToJump = start.jumpTick - start.tick;
  let { tick, keyShift, jumpTick } = start;

  if (start.nextBarIndex !== null && ticksToJump <= TICKS_PER_SIXTEENTH) {
    // An early downbeat belongs to the bar that playback jumps to.
    tick = start.nextBarIndex * barTicks - ticksToJump;
    keyShift = start.nextKeyShift;
    jumpTick = end.jumpTick;
  }
  const endTick = Math.min(tick + heldTicks, jumpTick);
  const { entryTick } = start;
  if (entryTick !== null && tick < entryTick - TICKS_PER_SIXTEENTH) {
    if (isDrumKit || endTick < entryTick + TICKS_PER_SIXTEENTH) return null;
    tick = entryTick;
  }
  if (tick >= jumpTick) return null;

  tick = Math.max(0, Math.round(tick));
  return {
    tick,
    duration: Math.max(MIN_DURATION, Math.round(endTick) - tick),
    pitch: isDrumKit ? pitch : moveIntoRange(pitch - keyShift, 0, MAX_MIDI_VALUE),
    velocity,
  };
}
