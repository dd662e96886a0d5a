import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { getChartGrid } from '../../../components/chart/chartRows';
import { useChordSpeller } from '../../../components/chart/useChordSpeller';
import { QueuedMount } from '../../../components/QueuedMount';
import { useDelayedValue } from '../../../hooks/useDelayedValue';
import { usePane } from '../../../hooks/usePane';
import { useAppStore, useOpenSong } from '../../../hooks/useStores';
import { getTimeline, type Timeline } from '../../../song/timeline';
import { DragOverlay } from '../drag/DragOverlay';
import { usePickUpGesture } from '../drag/useDragGestures';
import { useDragSession } from '../drag/useDragSession';
import type { OpenOverlay } from '../overlays/Overlay';
import { ChartContext } from './ChartContext';
import { GUTTER, listChartItems, listFormRows } from './chartItems';
import { ChartRows } from './ChartRows';
import type { ChartListRef } from './listGeometry';
import { useChartScrolling } from './useChartScrolling';

interface ChartListProps {
  openOverlay: OpenOverlay;
}

const TimelineList = memo(function TimelineList({
  timeline,
  openOverlay,
}: ChartListProps & { timeline: Timeline }): ReactElement {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const width = usePane().width - insets.left - insets.right - 2 * GUTTER;
  const [viewportHeight, setViewportHeight] = useState(0);
  const listRef = useRef<ChartListRef>(null);
  const timeSig = useOpenSong((song) => song.timeSig);
  const trackIds = useAppStore(
    'band',
    useShallow(({ tracks }) => tracks.map(({ id }) => id)),
  );
  const speller = useChordSpeller();

  const grid = useMemo(() => getChartGrid(width, fontScale), [width, fontScale]);
  const rows = useMemo(() => listFormRows(timeline, grid.columnCount), [timeline, grid]);
  const items = useMemo(() => listChartItems(rows, trackIds), [rows, trackIds]);
  const drag = useDragSession({ listRef, rows, grid, viewportHeight, openOverlay });
  const pickUpGesture = usePickUpGesture(drag);
  const handleUserScroll = useChartScrolling({ listRef, rows, viewportHeight, drag });
  const context = useMemo(
    () => ({ grid, speller, timeSig, drag, openOverlay }),
    [grid, speller, timeSig, drag, openOverlay],
  );

  return (
    <ChartContext value={context}>
      <GestureDetector gesture={pickUpGesture} touchAction="pan-y">
        <View
          testID="chart"
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        >
          <QueuedMount>
            <ChartRows listRef={listRef} items={items} onUserScroll={handleUserScroll} />
          </QueuedMount>
          <DragOverlay />
        </View>
      </GestureDetector>
    </ChartContext>
  );
});

/** The sections, their bars and the track lanes, as one virtualised list. */
export function ChartList({ openOverlay }: ChartListProps): ReactElement {
  const timeline = useDelayedValue(useOpenSong(getTimeline));
  return <TimelineList timeline={timeline} openOverlay={openOverlay} />;
}
