import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BAR_GROUP_COUNT, type LayoutZooms, type Zoom } from './useLayoutZooms';
import { countRows, type RollFrame, type Viewport } from './viewport';

/** The zoom at which a `ScaledLayer` is laid out. Its scale and its bars' scales cancel it. */
const BASE_ZOOM: Zoom = { tickWidth: 0.1, rowHeight: 20 };

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  raisedLayer: { zIndex: 1 },
});

/** The axes along which a layer follows the viewport. With `time`, it fills its parent's height. */
type Axes = 'time' | 'both';

function getSize(frame: RollFrame, axes: Axes, tickCount: number, zoom: Zoom) {
  'worklet';
  return {
    width: tickCount * zoom.tickWidth,
    height: axes === 'time' ? ('100%' as const) : countRows(frame) * zoom.rowHeight,
  };
}

function getScale(axes: Axes, fromZoom: Zoom, toZoom: Zoom) {
  'worklet';
  return [
    { scaleX: toZoom.tickWidth / fromZoom.tickWidth },
    { scaleY: axes === 'time' ? 1 : toZoom.rowHeight / fromZoom.rowHeight },
  ];
}

interface ScaledLayerProps {
  viewport: Viewport;
  axes: Axes;
  children: ReactNode;
}

/** The parent of `BarLayer`s. It scrolls and zooms by a transform alone, which causes no layout. */
export function ScaledLayer({ viewport, axes, children }: ScaledLayerProps): ReactElement {
  const { frame, scrollX, scrollY, tickWidth, rowHeight } = viewport;
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -scrollX.get() },
      { translateY: axes === 'time' ? 0 : -scrollY.get() },
      ...getScale(axes, BASE_ZOOM, { tickWidth: tickWidth.get(), rowHeight: rowHeight.get() }),
    ],
  }));
  return (
    <Animated.View
      style={[styles.layer, getSize(frame, axes, frame.endTick, BASE_ZOOM), transformStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface BarLayerProps {
  frame: RollFrame;
  layoutZooms: LayoutZooms;
  barIndex: number;
  /** Those of the enclosing `ScaledLayer`. */
  axes: Axes;
  /** Draws the layer above the other bars, into which its children may extend. */
  isRaised: boolean;
  children: ReactNode;
}

/** One bar, laid out at its group's zoom. It is stretched while that differs from the viewport's. */
export function BarLayer(props: BarLayerProps): ReactElement {
  const { frame, layoutZooms, barIndex, axes, isRaised, children } = props;
  const layoutZoom = layoutZooms[barIndex % BAR_GROUP_COUNT];
  const zoomStyle = useAnimatedStyle(() => {
    const zoom = layoutZoom?.get() ?? BASE_ZOOM;
    return {
      ...getSize(frame, axes, frame.barTicks, zoom),
      transform: getScale(axes, zoom, BASE_ZOOM),
    };
  });
  const left = barIndex * frame.barTicks * BASE_ZOOM.tickWidth;
  return (
    <Animated.View style={[styles.layer, isRaised && styles.raisedLayer, { left }, zoomStyle]}>
      {children}
    </Animated.View>
  );
}
