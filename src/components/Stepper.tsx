import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the value for screen readers: the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="minus"
        variant="secondary"
        accessibilityLabel={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="rowTitle" isTabular aria-live="polite" className="min-w-11 px-1 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        variant="secondary"
        accessibilityLabel={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
