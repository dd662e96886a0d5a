import { getMeter } from '../music/timeSignature';
import { clamp, modulo, TICKS_PER_QUARTER, type Ticks } from '../music/units';
import type { Song } from '../song/song';
import type { Style } from '../song/style';

export interface Swing {
  /** Position of the off-beat in its pair; 0.5 is straight. */
  ratio: number;
  /** Length of an on-beat note and its off-beat together. */
  pairTicks: Ticks;
}

const STRAIGHT_RATIO = 0.5;
const FAST_RATIO = 0.6;
const EASING_START_BPM = 160;
const EASING_END_BPM = 240;

/** Warps `tick` piecewise linearly, so that the middle of each pair moves to `ratio`. */
export function applySwing(tick: number, { ratio, pairTicks }: Swing): Ticks {
  const offset = modulo(tick, pairTicks);
  const fraction = offset / pairTicks;
  const swungFraction =
    fraction <= 0.5 ? 2 * fraction * ratio : ratio + (2 * fraction - 1) * (1 - ratio);
  return Math.round(tick - offset + swungFraction * pairTicks);
}

/** The swing with which `style` plays in `song`, in song ticks. Compound time has none. */
export function getSongSwing(song: Pick<Song, 'tempo' | 'timeSig'>, style: Style): Swing {
  const songMeter = getMeter(song.timeSig);
  const styleMeter = getMeter(style.timeSig);
  if (songMeter.isCompound || styleMeter.isCompound) {
    return { ratio: STRAIGHT_RATIO, pairTicks: songMeter.chordBeatTicks };
  }
  const pairTicks = style.swingUnit === 8 ? TICKS_PER_QUARTER : styleMeter.beatTicks / 2;
  const pairsPerMinute = (song.tempo * songMeter.beatTicks) / pairTicks;
  const easing = (pairsPerMinute - EASING_START_BPM) / (EASING_END_BPM - EASING_START_BPM);
  const excess = Math.max(0, style.swingRatio - FAST_RATIO);
  return { ratio: style.swingRatio - excess * clamp(easing, 0, 1), pairTicks };
}
