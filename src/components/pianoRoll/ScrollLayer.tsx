import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { countRows, type Viewport } from './viewport';

interface ScrollLayerProps {
  viewport: Viewport;
  /** The axes along which the layer follows the viewport. It fills its parent along the other. */
  axes: 'time' | 'pitch' | 'both';
  children: ReactNode;
}

/** A view as large as the whole music, which scrolls and zooms on the UI thread. */
export function ScrollLayer({ viewport, axes, children }: ScrollLayerProps): ReactElement {
  const { frame, scrollX, scrollY, tickWidth, rowHeight } = viewport;
  const sizeStyle = useAnimatedStyle(() => ({
    width: axes === 'pitch' ? '100%' : frame.endTick * tickWidth.get(),
    height: axes === 'time' ? '100%' : countRows(frame) * rowHeight.get(),
  }));
  // Apart from the size, so that scrolling causes no layout.
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: axes === 'pitch' ? 0 : -scrollX.get() },
      { translateY: axes === 'time' ? 0 : -scrollY.get() },
    ],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top: 0 }, sizeStyle, scrollStyle]}>
      {children}
    </Animated.View>
  );
}
