import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { listBarRows, type BarRow } from '../../components/chart/chartRows';
import { getBarIndex } from '../../components/chart/position';
import { useChordSpeller } from '../../components/chart/useChordSpeller';
import { useOpenSong, useStores } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import { getTimeline } from '../../song/timeline';
import { PinnedLine } from './PinnedLine';
import { findLineIndex, getReadingLayout } from './readingLayout';
import { ReadingLine } from './ReadingLine';

/** Lets the last lines scroll clear of the controls. */
const CONTROLS_CLEARANCE = 190;

interface ReadingChartProps {
  width: number;
  height: number;
  onPress: () => void;
}

/** The chart in large type. The current line scrolls to the top, with the next lines under it. */
export const ReadingChart = memo(function ReadingChart({
  width,
  height,
  onPress,
}: ReadingChartProps): ReactElement {
  const { transport } = useStores();
  const listRef = useRef<FlashListRef<BarRow>>(null);
  const speller = useChordSpeller();
  const timeline = useOpenSong(getTimeline);
  const barTicks = useOpenSong((song) => getMeter(song.timeSig).barTicks);
  const layout = useMemo(
    () => getReadingLayout(timeline, width, height),
    [timeline, width, height],
  );
  const lines = useMemo(() => listBarRows(timeline, layout.columnCount), [timeline, layout]);
  const findCurrentLine = (): number =>
    findLineIndex(lines, timeline, getBarIndex(transport.getState().positionTick, barTicks));

  function scrollToLine(lineIndex: number, animated: boolean): void {
    const offset = layout.isWholeChartVisible ? 0 : listRef.current?.getLayout(lineIndex)?.y;
    if (offset !== undefined) listRef.current?.scrollToOffset({ offset, animated });
  }

  useEffect(() => {
    let lineIndex = findCurrentLine();
    scrollToLine(lineIndex, false);
    return transport.subscribe(({ status }, previous) => {
      const previousIndex = lineIndex;
      lineIndex = findCurrentLine();
      if (lineIndex !== previousIndex || status !== previous.status) {
        scrollToLine(lineIndex, lineIndex === previousIndex + 1);
      }
    });
  });

  return (
    <View style={{ width, height }}>
      <FlashList
        ref={listRef}
        data={lines}
        keyExtractor={(line) => line.key}
        getItemType={(line) => (line.firstIndex === 0 ? 'labelled' : 'plain')}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => scrollToLine(findCurrentLine(), false)}
        renderItem={({ item }) => (
          <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
            <ReadingLine
              line={item}
              size={layout.barSize}
              speller={speller}
              hasLabel={item.firstIndex === 0}
            />
          </Pressable>
        )}
        ListFooterComponent={
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={{ height: CONTROLS_CLEARANCE }}
            onPress={onPress}
          />
        }
      />
      {!layout.isWholeChartVisible && <PinnedLine lines={lines} layout={layout} />}
    </View>
  );
});
