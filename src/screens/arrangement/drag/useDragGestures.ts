import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { DragSession } from './useDragSession';

const LONG_PRESS_MS = 350;
const HANDLE_ACTIVATION_DISTANCE = 4;

/**
 * Picks up the bar or section under a resting finger. One gesture serves the whole list, because a
 * gesture on a bar would end when scrolling recycles that bar's row.
 */
export function usePickUpGesture({ translation, startAtPoint, finish }: DragSession): PanGesture {
  return useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(({ x, y }) => {
          translation.set({ x: 0, y: 0 });
          scheduleOnRN(startAtPoint, { x, y });
        })
        .onUpdate(({ translationX, translationY }) => {
          translation.set({ x: translationX, y: translationY });
        })
        .onEnd((_, isCompleted) => {
          scheduleOnRN(finish, isCompleted);
        }),
    [translation, startAtPoint, finish],
  );
}

/** Picks up a section as soon as its handle moves. */
export function useHandleGesture(
  { translation, startSection, finish }: DragSession,
  sectionId: string,
): PanGesture {
  return useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeOffsetY([-HANDLE_ACTIVATION_DISTANCE, HANDLE_ACTIVATION_DISTANCE])
        .onStart(() => {
          translation.set({ x: 0, y: 0 });
          scheduleOnRN(startSection, sectionId);
        })
        .onUpdate(({ translationY }) => {
          translation.set({ x: 0, y: translationY });
        })
        .onEnd((_, isCompleted) => {
          scheduleOnRN(finish, isCompleted);
        }),
    [translation, startSection, finish, sectionId],
  );
}
