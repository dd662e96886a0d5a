import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { PanAction } from './usePanGesture';
import { scrollBy, zoomBy, type Viewport } from './viewport';

/** Two fingers: side by side they zoom time, one above the other pitch, and together they scroll. */
export function usePinchGesture(
  viewport: Viewport,
  panAction: SharedValue<PanAction>,
): PinchGesture {
  const isVertical = useSharedValue(false);
  const previous = useSharedValue({ x: 0, y: 0, scale: 1 });

  return Gesture.Pinch()
    .onTouchesDown(({ allTouches: [first, second] }) => {
      'worklet';
      if (!first || !second) return;
      panAction.set(null);
      isVertical.set(Math.abs(first.y - second.y) > 1.5 * Math.abs(first.x - second.x));
    })
    .onStart(({ focalX, focalY, scale }) => {
      'worklet';
      previous.set({ x: focalX, y: focalY, scale });
    })
    .onUpdate(({ focalX: x, focalY: y, scale, numberOfPointers }) => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const factor = scale / previous.get().scale;
      scrollBy(viewport, previous.get().x - x, previous.get().y - y);
      zoomBy(viewport, isVertical.get() ? { x: 1, y: factor } : { x: factor, y: 1 }, { x, y });
      previous.set({ x, y, scale });
    });
}
