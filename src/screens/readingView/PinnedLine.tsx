import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BarRow } from '../../components/chart/chartRows';
import { getBarIndex } from '../../components/chart/position';
import { useChordSpeller } from '../../components/chart/useChordSpeller';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import { getSectionName } from '../../song/song';
import { getTimeline } from '../../song/timeline';
import { findBarAfterLine, findLineIndex, LABEL_HEIGHT, type ReadingLayout } from './readingLayout';
import { ReadingLine } from './ReadingLine';

interface PinnedLineProps {
  lines: readonly BarRow[];
  layout: ReadingLayout;
}

/** The line that plays next, at the bottom of the view, when it is not the one written next. */
export function PinnedLine({ lines, layout }: PinnedLineProps): ReactElement | null {
  const timeline = useOpenSong(getTimeline);
  const barTicks = useOpenSong((song) => getMeter(song.timeSig).barTicks);
  const speller = useChordSpeller(
    useAppStore('transport', ({ nextKeyShift }) => nextKeyShift ?? undefined),
  );
  const line = useAppStore('transport', (transport) => {
    const { status, positionTick, nextBarIndex, loopRange, pendingCommand, hasLeftLoop } =
      transport;
    if (status !== 'playing') return undefined;
    const barIndex = getBarIndex(positionTick, barTicks);
    const loop = pendingCommand === 'finish' || hasLeftLoop ? null : loopRange;
    const nextLineBar = findBarAfterLine(timeline, layout.columnCount, {
      barIndex,
      nextBarIndex,
      loop,
    });
    const nextLineIndex = findLineIndex(lines, timeline, nextLineBar);
    const distance = nextLineIndex - findLineIndex(lines, timeline, barIndex);
    return distance === 0 || distance === 1 ? undefined : lines[nextLineIndex];
  });
  if (!line) return null;
  return (
    <View
      testID="pinned-line"
      className="absolute inset-x-0 bottom-0 border-t border-outlineStrong bg-background"
    >
      <View className="flex-row items-center gap-1.5 px-3" style={{ height: LABEL_HEIGHT }}>
        <Icon name="arrow-u-left-top" size={16} />
        <Text variant="eyebrow" color="textPrimary" numberOfLines={1}>
          {`Next · ${getSectionName(line.span.section)}`}
        </Text>
      </View>
      <ReadingLine line={line} size={layout.barSize} speller={speller} hasLabel={false} />
    </View>
  );
}
