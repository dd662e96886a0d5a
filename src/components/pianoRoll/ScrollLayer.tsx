import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { countRows, type Viewport } from './viewport';

interface ScrollLayerProps {
  viewport: Viewport;
  /** The axis along which the layer follows the viewport. It fills its parent along the other. */
  axis: 'time' | 'pitch';
  children: ReactNode;
}

/** A view as large as the whole music. A zoom resizes it, so the text in it is never stretched. */
export function ScrollLayer({ viewport, axis, children }: ScrollLayerProps): ReactElement {
  const { frame, scrollX, scrollY, tickWidth, rowHeight } = viewport;
  const [scroll, unitSize] = axis === 'time' ? [scrollX, tickWidth] : [scrollY, rowHeight];
  const sizeStyle = useAnimatedStyle(() =>
    axis === 'time'
      ? { width: frame.endTick * unitSize.get(), height: '100%' }
      : { width: '100%', height: countRows(frame) * unitSize.get() },
  );
  // Apart from the size, so that scrolling causes no layout.
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [axis === 'time' ? { translateX: -scroll.get() } : { translateY: -scroll.get() }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top: 0 }, sizeStyle, scrollStyle]}>
      {children}
    </Animated.View>
  );
}
