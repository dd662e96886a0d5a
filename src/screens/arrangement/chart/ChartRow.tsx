import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { BAR_GAP } from '../../../components/chart/chartRows';
import { useQueuedValue } from '../../../hooks/useQueuedValue';
import { BandHeading } from '../lanes/BandHeading';
import { TrackLane } from '../lanes/TrackLane';
import { BarLine } from './BarLine';
import { useChartContext } from './ChartContext';
import type { ChartItem } from './chartItems';
import { SectionHeader } from './SectionHeader';

/** The height of a section's header and of a lane, and the least of the other rows without bars. */
const MIN_ROW_HEIGHT = 44;

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });

function AddSectionButton(): ReactElement {
  const { openOverlay } = useChartContext();
  return (
    <View className="items-start px-4 py-2">
      <Button
        label="Add section"
        size="small"
        icon="plus"
        onPress={() => openOverlay({ kind: 'addSection' })}
      />
    </View>
  );
}

const RowContent = memo(function RowContent({ item }: { item: ChartItem }): ReactElement {
  switch (item.kind) {
    case 'section':
      return <SectionHeader span={item.span} />;
    case 'bars':
      return <BarLine row={item} />;
    case 'addSection':
      return <AddSectionButton />;
    case 'bandHeading':
      return <BandHeading />;
    case 'lane':
      return <TrackLane trackId={item.key} />;
  }
});

interface RowFrameProps {
  item: ChartItem | null;
  minHeight: number;
  isHidden: boolean;
}

/** Memoised, because an edit of the form gives every mounted row a new item at once. */
const RowFrame = memo(function RowFrame({
  item,
  minHeight,
  isHidden,
}: RowFrameProps): ReactElement {
  return (
    <View
      testID="chart-row"
      cssInterop={false}
      collapsable={false}
      style={[{ minHeight }, isHidden && styles.hidden]}
    >
      {item && <RowContent item={item} />}
    </View>
  );
});

/** Has its height at once, and renders `item` through the queue. A recycled row is hidden until then. */
export function ChartRow({ item }: { item: ChartItem }): ReactElement {
  const { grid } = useChartContext();
  const renderedItem = useQueuedValue<ChartItem | null>(item, null);
  const minHeight = item.kind === 'bars' ? grid.barSize.height + BAR_GAP : MIN_ROW_HEIGHT;
  return (
    <RowFrame item={renderedItem} minHeight={minHeight} isHidden={renderedItem?.key !== item.key} />
  );
}
