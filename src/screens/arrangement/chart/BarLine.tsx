import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BAR_GAP, type BarRow } from '../../../components/chart/chartRows';
import { BarCell } from './BarCell';
import { GUTTER } from './chartItems';

export function BarLine({ row }: { row: BarRow }): ReactElement {
  return (
    <View
      style={{
        flexDirection: 'row',
        gap: BAR_GAP,
        paddingHorizontal: GUTTER,
        paddingBottom: BAR_GAP,
      }}
    >
      {row.barIds.map((barId, column) => (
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
