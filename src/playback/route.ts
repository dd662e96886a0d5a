import type { Jump } from '../arranger/types';
import type { Song } from '../song/song';
import { findPlayedBar, getTimeline, locateBar, type BarRange } from '../song/timeline';
import { getNextKeyShift } from './trainers';
import type { JumpCommand, Loop, PlaybackPlan } from './types';

/** The state that changes only at a jump. */
export interface Pass {
  index: number;
  /** Passes completed since the speed trainer was set. */
  trainedPassCount: number;
  keyShift: number;
  hasLeftLoop: boolean;
}

/** One bar on playback's way through the song. */
export interface RoutePoint {
  barIndex: number;
  pass: Pass;
  command: JumpCommand | null;
}

export const FIRST_PASS: Pass = { index: 0, trainedPassCount: 0, keyShift: 0, hasLeftLoop: false };

function containsBar({ startBar, endBar }: BarRange, barIndex: number): boolean {
  return barIndex >= startBar && barIndex < endBar;
}

export function isSameRange(first?: BarRange | null, second?: BarRange | null): boolean {
  return first?.startBar === second?.startBar && first?.endBar === second?.endBar;
}

/** True if playback gets from `barIndex` into `loop` without a jump. */
export function reachesLoop(loop: Loop, barIndex: number): boolean {
  return containsBar(loop, barIndex) || (loop.hasLeadIn === true && barIndex < loop.startBar);
}

export function getActiveLoop(plan: PlaybackPlan, pass: Pass): Loop | null {
  return pass.hasLeftLoop ? null : (plan.loop ?? null);
}

export function getEndBar(plan: PlaybackPlan): number {
  return Math.min(plan.endBar ?? Infinity, getTimeline(plan.song).barCount);
}

/** The first jump at or after the end of the point's bar. */
export function findJump(plan: PlaybackPlan, { barIndex, pass, command }: RoutePoint): Jump | null {
  const loop = getActiveLoop(plan, pass);
  const hasFill = command !== null;
  const createJump = (fromBar: number, toBar: number, keyShift = 0): Jump | null =>
    toBar < getEndBar(plan) ? { fromBar, toBar, keyShift, hasFill } : null;
  const createWrap = (fromBar: number, toBar: number): Jump | null => {
    const nextKeyShift = plan.keyShifts ? getNextKeyShift(plan.keyShifts, pass.keyShift) : 0;
    return createJump(fromBar, toBar, nextKeyShift - pass.keyShift);
  };

  if (command === 'nextSection') {
    const sectionEndBar = findPlayedBar(getTimeline(plan.song), barIndex)?.span.endBar ?? Infinity;
    return createJump(barIndex, sectionEndBar) ?? (loop && createWrap(barIndex, loop.startBar));
  }
  if (!loop) return null;
  if (!reachesLoop(loop, barIndex)) return createJump(barIndex, loop.startBar);
  if (command === 'finish') return createJump(loop.endBar - 1, loop.endBar);
  return createWrap(loop.endBar - 1, loop.startBar);
}

/** The bar that plays after `point`, or `null` if playback ends there. */
export function findNextPoint(plan: PlaybackPlan, point: RoutePoint): RoutePoint | null {
  const { barIndex, pass } = point;
  const jump = findJump(plan, point);
  if (jump?.fromBar !== barIndex) {
    return barIndex + 1 < getEndBar(plan) ? { ...point, barIndex: barIndex + 1 } : null;
  }
  const loop = getActiveLoop(plan, pass);
  const isWrap = loop !== null && containsBar(loop, barIndex) && jump.toBar <= barIndex;
  const nextPass = isWrap
    ? {
        ...pass,
        index: pass.index + 1,
        trainedPassCount: pass.trainedPassCount + 1,
        keyShift: pass.keyShift + jump.keyShift,
      }
    : { ...pass, hasLeftLoop: pass.hasLeftLoop || (loop !== null && jump.toBar >= loop.endBar) };
  return { barIndex: jump.toBar, pass: nextPass, command: null };
}

/** Where the played bar `barIndex` of `oldSong` is in `newSong`. `null` if it was deleted. */
export function findMovedBar(oldSong: Song, newSong: Song, barIndex: number): number | null {
  const oldTimeline = getTimeline(oldSong);
  const newTimeline = getTimeline(newSong);
  if (oldTimeline === newTimeline) return barIndex;
  const oldBar = findPlayedBar(oldTimeline, barIndex);
  const firstRepeat = oldBar && locateBar(newTimeline, oldBar.barId);
  if (!oldBar || !firstRepeat) return null;
  const { barIds, repeatCount } = firstRepeat.span.section;
  return firstRepeat.barIndex + Math.min(oldBar.repeatIndex, repeatCount - 1) * barIds.length;
}

/** The point of `newPlan` that corresponds to `point` of `oldPlan`. */
export function movePoint(
  point: RoutePoint,
  oldPlan: PlaybackPlan,
  newPlan: PlaybackPlan,
): RoutePoint {
  const { barIndex, pass } = point;
  const movedBarIndex = findMovedBar(oldPlan.song, newPlan.song, barIndex) ?? barIndex;
  return {
    barIndex: Math.min(movedBarIndex, getEndBar(newPlan) - 1),
    pass: {
      index: pass.index,
      trainedPassCount: newPlan.speedTrainer === oldPlan.speedTrainer ? pass.trainedPassCount : 0,
      keyShift: newPlan.keyShifts ? pass.keyShift : 0,
      hasLeftLoop: pass.hasLeftLoop && isSameRange(oldPlan.loop, newPlan.loop),
    },
    command: point.command === 'finish' && !newPlan.loop ? null : point.command,
  };
}
