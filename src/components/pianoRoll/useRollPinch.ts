import { Gesture, State, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { PanAction } from './useRollPan';
import { scrollBy, zoomBy, type Point, type Viewport } from './viewport';

/** Closer fingers would make the scale jump. */
const MIN_SPAN = 24;

interface FingerPair extends Point {
  span: number;
}

function measurePair(first: TouchData, second: TouchData): FingerPair {
  'worklet';
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.max(MIN_SPAN, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/**
 * Two fingers side by side zoom time, and one above the other zoom pitch. Moved together, they
 * scroll, which `Gesture.Pinch` would not report until their distance had changed.
 */
export function useRollPinch(viewport: Viewport, panAction: SharedValue<PanAction>): ManualGesture {
  const isVertical = useSharedValue(false);
  const previousPair = useSharedValue<FingerPair | null>(null);
  const pendingPair = useSharedValue<FingerPair | null>(null);

  function applyPendingPair(): void {
    'worklet';
    const [previous, pair] = [previousPair.get(), pendingPair.get()];
    pendingPair.set(null);
    if (!previous || !pair) return;
    const factor = pair.span / previous.span;
    scrollBy(viewport, previous.x - pair.x, previous.y - pair.y);
    zoomBy(viewport, isVertical.get() ? { x: 1, y: factor } : { x: factor, y: 1 }, pair);
    previousPair.set(pair);
  }

  return Gesture.Manual()
    .onTouchesDown(({ allTouches: [first, second] }, manager) => {
      'worklet';
      applyPendingPair();
      previousPair.set(null);
      if (!first || !second) return;
      manager.begin();
      manager.activate();
      panAction.set(null);
      isVertical.set(Math.abs(first.y - second.y) > 1.5 * Math.abs(first.x - second.x));
      previousPair.set(measurePair(first, second));
    })
    .onTouchesMove(({ allTouches: [first, second] }) => {
      'worklet';
      if (!first || !second) return;
      // A frame can bring several touch events, and only its last is drawn.
      if (!pendingPair.get()) requestAnimationFrame(applyPendingPair);
      pendingPair.set(measurePair(first, second));
    })
    .onTouchesUp(({ numberOfTouches, state }, manager) => {
      'worklet';
      applyPendingPair();
      previousPair.set(null);
      if (numberOfTouches > 0) return;
      if (state === State.ACTIVE) manager.end();
      else manager.fail();
    });
}
