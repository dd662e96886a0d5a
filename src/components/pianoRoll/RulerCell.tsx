import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { Text } from '../Text';
import type { BarLabel } from './rollTypes';
import { useIsQueued, type QueueState } from './useIsQueued';
import { toPercent, type RollFrame } from './viewport';

interface RulerCellProps {
  barIndex: number;
  frame: RollFrame;
  getBarLabel(barIndex: number): BarLabel;
}

function CellContent({ barIndex, frame, getBarLabel }: RulerCellProps & QueueState): ReactElement {
  const { barTicks, endTick } = frame;
  const { number, caption, color, chords } = getBarLabel(barIndex);
  return (
    <View
      style={{
        position: 'absolute',
        height: frame.top,
        left: toPercent(barIndex * barTicks, endTick),
        width: toPercent(barTicks, endTick),
        overflow: 'hidden',
      }}
    >
      <Text
        variant="caption"
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ marginLeft: 6, marginTop: 2 }}
      >
        {number}
        {caption && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.15}
            style={{ color }}
          >{`  ${caption}`}</Text>
        )}
      </Text>
      {chords.map(({ offset, symbol }, index) => (
        <Text
          key={offset}
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={{
            position: 'absolute',
            top: 16,
            left: toPercent(offset, 1),
            width: toPercent((chords[index + 1]?.offset ?? 1) - offset, 1),
            paddingLeft: 6,
            fontSize: 13,
          }}
        >
          {symbol}
        </Text>
      ))}
    </View>
  );
}

const MemoizedContent = memo(
  CellContent,
  (first, second) => second.isQueued || shallow(first, second),
);

/** One bar's number, section and chords. It is outside `BarLayer`, which would stretch the text. */
export function RulerCell(props: RulerCellProps): ReactElement {
  return <MemoizedContent {...props} isQueued={useIsQueued(props.barIndex)} />;
}
