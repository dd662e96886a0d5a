import { memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { BarFace } from '../../../components/chart/BarFace';
import { SectionTitle } from '../../../components/chart/SectionTitle';
import { useOpenSong } from '../../../hooks/useStores';
import { getTimeline, locateBar } from '../../../song/timeline';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChartContext } from '../chart/ChartContext';
import { GUTTER } from '../chart/chartItems';
import { DROP_TRANSITION_MS } from './createDragController';
import type { Point } from './dragGeometry';
import type { DraggedItem } from './dropTargets';

const SECTION_HEIGHT = 44;
/** A dragged bar floats above the finger, so that neither it nor the marker is covered. */
const BAR_LIFT = 26;

const DROP_TIMING = { duration: DROP_TRANSITION_MS, easing: Easing.out(Easing.cubic) };

interface DragPreviewProps {
  item: DraggedItem;
  origin: Point;
  destination: Point | null;
}

const DragPreview = memo(function DragPreview({
  item,
  origin,
  destination,
}: DragPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { grid, speller, timeSig, drag } = useChartContext();
  const { translation } = drag;
  const song = useOpenSong();
  const isBar = item.kind === 'bar';
  const bar = isBar ? locateBar(getTimeline(song), item.id) : null;
  const section = song.sections[item.id];
  const { width, height } = grid.barSize;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isBar ? translation.get().x : 0 },
      { translateY: translation.get().y },
    ],
  }));
  const bounds = isBar
    ? { left: origin.x - width / 2, top: Math.max(0, origin.y - height - BAR_LIFT), width, height }
    : { left: GUTTER, right: GUTTER, top: origin.y - SECTION_HEIGHT / 2, height: SECTION_HEIGHT };
  const { left, top } = bounds;
  useEffect(() => {
    if (!destination) return;
    translation.set(withTiming({ x: destination.x - left, y: destination.y - top }, DROP_TIMING));
  }, [translation, destination, left, top]);
  return (
    <Animated.View
      testID="drag-preview"
      style={[
        { position: 'absolute', borderRadius: 8, borderWidth: 1, borderColor: colors.primary },
        { backgroundColor: colors.surfaceActive, boxShadow: `0 6px 20px ${colors.scrim}55` },
        bounds,
        animatedStyle,
      ]}
    >
      {bar && (
        <BarFace
          barNumber={bar.writtenIndex + 1}
          chords={song.bars[item.id]?.chords ?? []}
          timeSig={timeSig}
          speller={speller}
          size={grid.barSize}
        />
      )}
      {section && (
        <View className="flex-1 flex-row px-3">
          <SectionTitle section={section} />
        </View>
      )}
    </Animated.View>
  );
});

/** The dragged bar or section, and a marker where it would land. */
export function DragOverlay(): ReactElement | null {
  const { item, origin, marker, destination } = useStore(useChartContext().drag.store);
  if (!item) return null;
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      {marker && <View className="absolute rounded-full bg-primary" style={marker} />}
      <DragPreview item={item} origin={origin} destination={destination} />
    </View>
  );
}
