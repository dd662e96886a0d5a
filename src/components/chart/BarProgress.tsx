import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFocusedTransport } from '../../hooks/useFocusedTransport';
import { usePlayheadTick } from '../../hooks/usePlayheadTick';
import type { Ticks } from '../../music/units';
import { useTheme } from '../../theme/ThemeProvider';
import { getBarIndex } from './position';

interface BarProgressProps {
  barTicks: Ticks;
  width: number;
  height?: number;
}

/** A line along the bottom of the playing bar, which grows on the UI thread. */
export function BarProgress({ barTicks, width, height = 3 }: BarProgressProps): ReactElement {
  const { colors } = useTheme();
  const tick = usePlayheadTick('song');
  const barStartTick = useFocusedTransport(
    ({ positionTick }) => getBarIndex(positionTick, barTicks) * barTicks,
  );
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = Math.min(1, Math.max(0, (tick.get() - barStartTick) / barTicks));
    return { transform: [{ translateX: (fraction - 1) * width }] };
  });
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: 0,
          bottom: 0,
          width,
          height,
          backgroundColor: colors.primary,
        },
        animatedStyle,
      ]}
    />
  );
}
