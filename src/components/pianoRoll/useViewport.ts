import { startTransition, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { clamp, type Pitch, type Ticks } from '../../music/units';
import type { PitchRange } from './rollTypes';
import { useLayoutZooms, type LayoutZooms } from './useLayoutZooms';
import {
  clampTickWidth,
  fitToFrame,
  getScrollLimits,
  type RollFrame,
  type Viewport,
} from './viewport';

/** Rows mount in groups of this many, with one spare group on either side. */
const ROW_GROUP_SIZE = 6;
const MIN_SUBDIVISION_WIDTH = 9;

/** The bars and rows that are mounted: those in view, and a margin for the next moments of a scroll. */
export interface MountedArea extends PitchRange {
  startBar: number;
  endBar: number;
  /** Whether grid lines between the beats are far enough apart to draw. */
  hasSubdivisions: boolean;
}

export interface InitialView {
  tick: Ticks;
  centerPitch: Pitch;
  barWidth: number;
  rowHeight: number;
}

interface ViewValues {
  scrollX: number;
  scrollY: number;
  tickWidth: number;
  rowHeight: number;
}

function getInitialValues(frame: RollFrame, view: InitialView): ViewValues {
  const { tick, centerPitch, barWidth, rowHeight } = view;
  const visibleBarCount = Math.max(1, Math.round(frame.width / barWidth));
  const tickWidth = clampTickWidth(frame, frame.width / visibleBarCount / frame.barTicks);
  const limits = getScrollLimits(frame, tickWidth, rowHeight);
  const barTick = Math.floor(tick / frame.barTicks) * frame.barTicks;
  const centerY = (frame.highestPitch - centerPitch + 0.5) * rowHeight;
  return {
    tickWidth,
    rowHeight,
    scrollX: clamp(barTick * tickWidth, 0, limits.x),
    scrollY: clamp(centerY - frame.height / 2, 0, limits.y),
  };
}

function getMountedArea(frame: RollFrame, stepTicks: Ticks, values: ViewValues): MountedArea {
  'worklet';
  const { scrollX, scrollY, tickWidth, rowHeight } = values;
  const barWidth = frame.barTicks * tickWidth;
  const groupHeight = ROW_GROUP_SIZE * rowHeight;
  const firstRow = (Math.floor(scrollY / groupHeight) - 1) * ROW_GROUP_SIZE;
  const endRow = (Math.ceil((scrollY + frame.height) / groupHeight) + 1) * ROW_GROUP_SIZE;
  return {
    startBar: Math.max(0, Math.floor(scrollX / barWidth) - 1),
    endBar: Math.min(
      frame.endTick / frame.barTicks,
      Math.ceil((scrollX + frame.width) / barWidth) + 1,
    ),
    lowestPitch: Math.max(frame.lowestPitch, frame.highestPitch - endRow + 1),
    highestPitch: frame.highestPitch - Math.max(0, firstRow),
    hasSubdivisions: stepTicks * tickWidth >= MIN_SUBDIVISION_WIDTH,
  };
}

/** `frame` must be memoised. React renders only when the mounted area changes. */
export function useViewport(
  frame: RollFrame,
  stepTicks: Ticks,
  getInitialView: () => InitialView,
): { viewport: Viewport; layoutZooms: LayoutZooms; area: MountedArea } {
  const [initialValues] = useState(() => getInitialValues(frame, getInitialView()));
  const scrollX = useSharedValue(initialValues.scrollX);
  const scrollY = useSharedValue(initialValues.scrollY);
  const tickWidth = useSharedValue(initialValues.tickWidth);
  const rowHeight = useSharedValue(initialValues.rowHeight);
  const viewport = useMemo(
    () => ({ frame, scrollX, scrollY, tickWidth, rowHeight }),
    [frame, scrollX, scrollY, tickWidth, rowHeight],
  );
  const layoutZooms = useLayoutZooms(viewport, initialValues);

  const [area, setArea] = useState(() => getMountedArea(frame, stepTicks, initialValues));
  const mountArea = useCallback(
    (newArea: MountedArea) => startTransition(() => setArea(newArea)),
    [],
  );
  useAnimatedReaction(
    () =>
      getMountedArea(frame, stepTicks, {
        scrollX: scrollX.get(),
        scrollY: scrollY.get(),
        tickWidth: tickWidth.get(),
        rowHeight: rowHeight.get(),
      }),
    (newArea, previousArea) => {
      if (JSON.stringify(newArea) !== JSON.stringify(previousArea))
        scheduleOnRN(mountArea, newArea);
    },
    [frame, stepTicks, mountArea],
  );

  const previousFrameRef = useRef(frame);
  useEffect(() => {
    scheduleOnUI(fitToFrame, viewport, previousFrameRef.current);
    previousFrameRef.current = viewport.frame;
  }, [viewport]);

  return { viewport, layoutZooms, area };
}
