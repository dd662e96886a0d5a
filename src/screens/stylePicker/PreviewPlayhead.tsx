import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePlayheadTick } from '../../hooks/usePlayheadTick';
import { useTheme } from '../../theme/ThemeProvider';

const INSET = 6;

interface PreviewPlayheadProps {
  barTicks: number;
  artworkWidth: number;
}

/** A line that crosses the artwork once in each bar of the preview. */
export function PreviewPlayhead({ barTicks, artworkWidth }: PreviewPlayheadProps): ReactElement {
  const { colors } = useTheme();
  const tick = usePlayheadTick('preview');
  const maxOffset = artworkWidth - 2 * INSET;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((tick.get() % barTicks) / barTicks) * maxOffset }],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', top: 3, bottom: 3, left: INSET, width: 2, borderRadius: 1 },
        { backgroundColor: colors.textPrimary },
        animatedStyle,
      ]}
    />
  );
}
