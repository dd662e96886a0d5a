import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';
import { joinClasses } from './joinClasses';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row whose whole area is one switch. */
export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
    }),
    [value],
  );
  const track = (
    <View
      className={joinClasses(
        'h-7 w-[46px] rounded-full p-[3px]',
        value ? 'bg-primary' : 'bg-outlineStrong',
      )}
    >
      <Animated.View
        style={[
          { width: 22, height: 22, borderRadius: 11 },
          { backgroundColor: value ? colors.onPrimary : colors.whiteKey },
          thumbStyle,
        ]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={row.title}
      accessibilityHint={row.description}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}
