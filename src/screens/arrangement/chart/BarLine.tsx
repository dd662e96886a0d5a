import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { BAR_GAP, type BarRow } from '../../../components/chart/chartRows';
import { BarCell } from './BarCell';
import { useChartContext } from './ChartContext';
import { GUTTER } from './chartItems';

/** One line of bars. It mounts empty and fills in a render that React can pause between bars. */
export function BarLine({ row }: { row: BarRow }): ReactElement {
  const { grid } = useChartContext();
  const hasBars = useDeferredValue(true, false);
  const height = grid.barSize.height + BAR_GAP;
  return (
    <View style={{ height, flexDirection: 'row', gap: BAR_GAP, paddingHorizontal: GUTTER }}>
      {hasBars &&
        row.barIds.map((barId, column) => (
          // Keyed by column, so that a recycled line reuses its cells.
          <BarCell
            key={column}
            barId={barId}
            span={row.span}
            indexInSection={row.firstIndex + column}
          />
        ))}
    </View>
  );
}
