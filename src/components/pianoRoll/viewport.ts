import { clamp, type SharedValue } from 'react-native-reanimated';

import type { Pitch, Ticks } from '../../music/units';
import type { RollBounds } from './rollTypes';

const MIN_BAR_WIDTH = 72;
const MAX_VISIBLE_BAR_COUNT = 8;
const MAX_TICK_WIDTH = 0.6;
const MIN_ROW_HEIGHT = 12;
const MAX_ROW_HEIGHT = 56;
/** How far from the left edge a revealed tick lands, in points. */
const REVEAL_MARGIN = 24;

/** The note area within the roll, in points, and the music that it scrolls over. */
export interface RollFrame extends RollBounds {
  left: number;
  top: number;
  width: number;
  height: number;
  barTicks: Ticks;
  isDrumKit: boolean;
}

/** The one transform between ticks and pitches, and points. Its functions run on either thread. */
export interface Viewport {
  frame: RollFrame;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  /** Points per tick. */
  tickWidth: SharedValue<number>;
  rowHeight: SharedValue<number>;
}

export interface Point {
  x: number;
  y: number;
}

export function countRows({ lowestPitch, highestPitch }: RollBounds): number {
  'worklet';
  return highestPitch - lowestPitch + 1;
}

/** Content is laid out in percentages, so a zoom resizes its containers and needs no React render. */
export function toPercent(value: number, total: number): `${number}%` {
  'worklet';
  return `${(100 * value) / total}%`;
}

export function getTickAt({ frame, scrollX, tickWidth }: Viewport, x: number): number {
  'worklet';
  return (x - frame.left + scrollX.get()) / tickWidth.get();
}

export function getTickX({ frame, scrollX, tickWidth }: Viewport, tick: number): number {
  'worklet';
  return frame.left + tick * tickWidth.get() - scrollX.get();
}

/** The fractional row at `y`; row 0 is the highest pitch. */
export function getRowAt({ frame, scrollY, rowHeight }: Viewport, y: number): number {
  'worklet';
  return (y - frame.top + scrollY.get()) / rowHeight.get();
}

export function getPitchAt(viewport: Viewport, y: number): Pitch {
  'worklet';
  const { lowestPitch, highestPitch } = viewport.frame;
  return clamp(highestPitch - Math.floor(getRowAt(viewport, y)), lowestPitch, highestPitch);
}

export function clampTickWidth(frame: RollFrame, tickWidth: number): number {
  'worklet';
  const barWidth = Math.max(MIN_BAR_WIDTH, frame.width / MAX_VISIBLE_BAR_COUNT);
  const minimum = Math.max(barWidth / frame.barTicks, frame.width / frame.endTick);
  return clamp(tickWidth, minimum, Math.max(minimum, MAX_TICK_WIDTH));
}

export function getScrollLimits(frame: RollFrame, tickWidth: number, rowHeight: number): Point {
  'worklet';
  return {
    x: Math.max(0, frame.endTick * tickWidth - frame.width),
    y: Math.max(0, countRows(frame) * rowHeight - frame.height),
  };
}

export function scrollBy(viewport: Viewport, deltaX: number, deltaY: number): void {
  'worklet';
  const { frame, scrollX, scrollY, tickWidth, rowHeight } = viewport;
  const limits = getScrollLimits(frame, tickWidth.get(), rowHeight.get());
  scrollX.set(clamp(scrollX.get() + deltaX, 0, limits.x));
  scrollY.set(clamp(scrollY.get() + deltaY, 0, limits.y));
}

/** Scales time by `scale.x` and pitch by `scale.y`. The content at `focus` stays where it is. */
export function zoomBy(viewport: Viewport, scale: Point, focus: Point): void {
  'worklet';
  const { frame, tickWidth, rowHeight } = viewport;
  const tick = getTickAt(viewport, focus.x);
  const row = getRowAt(viewport, focus.y);
  tickWidth.set(clampTickWidth(frame, tickWidth.get() * scale.x));
  rowHeight.set(clamp(rowHeight.get() * scale.y, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT));
  const deltaY = (row - getRowAt(viewport, focus.y)) * rowHeight.get();
  scrollBy(viewport, getTickX(viewport, tick) - focus.x, deltaY);
}

/** Applies a new frame's limits, and keeps the same share of the rows above the view. */
export function fitToFrame(viewport: Viewport, previousFrame: RollFrame): void {
  'worklet';
  const { frame, scrollY, tickWidth, rowHeight } = viewport;
  const previousLimit = getScrollLimits(previousFrame, tickWidth.get(), rowHeight.get()).y;
  const share = previousLimit === 0 ? 1 : scrollY.get() / previousLimit;
  scrollY.set(share * getScrollLimits(frame, tickWidth.get(), rowHeight.get()).y);
  zoomBy(viewport, { x: 1, y: 1 }, { x: frame.left, y: frame.top });
}

export function isTickVisible(viewport: Viewport, tick: number): boolean {
  'worklet';
  const x = getTickX(viewport, tick) - viewport.frame.left;
  return x >= 0 && x < viewport.frame.width - 2;
}

export function revealTick(viewport: Viewport, tick: number): void {
  'worklet';
  if (isTickVisible(viewport, tick)) return;
  scrollBy(viewport, getTickX(viewport, tick) - viewport.frame.left - REVEAL_MARGIN, 0);
}

export function revealPitch(viewport: Viewport, pitch: Pitch): void {
  'worklet';
  const { frame, scrollY, rowHeight } = viewport;
  const y = (frame.highestPitch - pitch) * rowHeight.get() - scrollY.get();
  if (y >= 0 && y + rowHeight.get() <= frame.height) return;
  scrollBy(viewport, 0, y - clamp(y, frame.height / 4, frame.height * 0.6));
}
