import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ticks } from '../../music/units';
import type { Grid } from '../../song/grid';
import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import type { BarLabel } from './rollTypes';
import { toPercent, type RollFrame } from './viewport';

const styles = StyleSheet.create({ line: { position: 'absolute', bottom: 0, width: 1 } });

interface BarColumnProps {
  barIndex: number;
  frame: RollFrame;
  beatTicks: Ticks;
  /** `null` draws only the beats. */
  grid: Grid | null;
  getBarLabel(barIndex: number): BarLabel;
}

/** One bar from top to bottom: its cell of the ruler, and its lines behind notes and stems. */
export const BarColumn = memo(function BarColumn(props: BarColumnProps) {
  const { barIndex, frame, beatTicks, grid, getBarLabel } = props;
  const { barTicks, endTick } = frame;
  const { colors } = useTheme();
  const { number, caption, color, chords } = getBarLabel(barIndex);
  const beats = Array.from(
    { length: barTicks / beatTicks - 1 },
    (_, index) => (index + 1) * beatTicks,
  );
  const steps = grid?.offsets.filter((offset) => offset % beatTicks !== 0) ?? [];
  return (
    <View
      style={{
        position: 'absolute',
        height: '100%',
        left: toPercent(barIndex * barTicks, endTick),
        width: toPercent(barTicks, endTick),
        overflow: 'hidden',
      }}
    >
      {[0, ...beats, ...steps].map((offset) => (
        <View
          key={offset}
          cssInterop={false}
          style={[
            styles.line,
            {
              left: toPercent(offset, barTicks),
              top: offset === 0 ? 0 : frame.top,
              backgroundColor:
                offset === 0
                  ? colors.outlineStrong
                  : applyOpacity(colors.textPrimary, offset % beatTicks === 0 ? 0.11 : 0.04),
            },
          ]}
        />
      ))}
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
});
