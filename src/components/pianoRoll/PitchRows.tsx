import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getDrumName } from '../../music/instruments';
import { formatPitch } from '../../music/noteName';
import { toPitchClass, type Pitch } from '../../music/units';
import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';
import { isBlackKey } from '../pads/keyZones';
import { Text } from '../Text';
import { isShortFrame } from './rollLayout';
import type { PitchRange } from './rollTypes';
import { ScrollLayer } from './ScrollLayer';
import { countRows, toPercent, type RollFrame, type Viewport } from './viewport';

export function getPitchName(pitch: Pitch, isDrumKit: boolean): string {
  return (isDrumKit && getDrumName(pitch)) || formatPitch(pitch);
}

interface PitchRowProps {
  pitch: Pitch;
  frame: RollFrame;
}

/** One row across the whole roll: its key or drum name, and its stripe behind the notes. */
const PitchRow = memo(function PitchRow({ pitch, frame }: PitchRowProps) {
  const { isDrumKit } = frame;
  const { colors, isDark } = useTheme();
  const isShaded = isDrumKit ? pitch % 2 === 1 : isBlackKey(pitch);
  const hasName = isDrumKit || toPitchClass(pitch) === 0 || (isShortFrame(frame) && !isShaded);
  const keyColor = isShaded ? colors.blackKey : colors.whiteKey;
  const lightRowColor = isDark ? applyOpacity(colors.textPrimary, 0.04) : colors.surface;
  return (
    <View
      style={{
        position: 'absolute',
        width: '100%',
        top: toPercent(frame.highestPitch - pitch, countRows(frame)),
        height: toPercent(1, countRows(frame)),
        backgroundColor: isShaded ? undefined : lightRowColor,
      }}
    >
      <View
        style={{
          flex: 1,
          width: frame.left,
          justifyContent: 'center',
          alignItems: 'flex-end',
          paddingRight: 5,
          borderBottomWidth: 1,
          borderRightWidth: 1,
          borderColor: isDrumKit ? colors.outline : colors.outlineStrong,
          backgroundColor: isDrumKit ? colors.surface : keyColor,
        }}
      >
        {hasName && (
          <Text
            variant="caption"
            color={isDrumKit ? 'textSecondary' : 'onWhiteKey'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {getPitchName(pitch, isDrumKit)}
          </Text>
        )}
      </View>
    </View>
  );
});

interface PitchRowsProps extends PitchRange {
  viewport: Viewport;
}

export const PitchRows = memo(function PitchRows({
  viewport,
  lowestPitch,
  highestPitch,
}: PitchRowsProps): ReactElement {
  const pitches = Array.from(
    { length: highestPitch - lowestPitch + 1 },
    (_, row) => highestPitch - row,
  );
  return (
    <ScrollLayer viewport={viewport} axis="pitch">
      {pitches.map((pitch) => (
        <PitchRow key={pitch} pitch={pitch} frame={viewport.frame} />
      ))}
    </ScrollLayer>
  );
});
