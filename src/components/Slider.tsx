import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

interface SliderProps {
  /** Drawn at the left. Without it, the slider takes the row's whole width. */
  label?: string;
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The colour of the filled track. Defaults to the theme's primary colour. */
  tint?: string;
  formatValue?: (value: number) => string;
  isDisabled?: boolean;
  onChange: (value: number) => void;
  onSlidingStart?: () => void;
  onSlidingComplete?: (value: number) => void;
}

/** A row with a label, a horizontal slider and its value. */
export function Slider({
  label,
  accessibilityLabel,
  value,
  min,
  max,
  step = 1,
  tint,
  formatValue = String,
  isDisabled,
  onChange,
  onSlidingStart,
  onSlidingComplete,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2">
      {label && (
        <Text variant="meta" aria-hidden className="min-w-[60px]">
          {label}
        </Text>
      )}
      <NativeSlider
        accessibilityLabel={accessibilityLabel}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        tapToSeek
        minimumTrackTintColor={tint ?? colors.primary}
        maximumTrackTintColor={colors.outlineStrong}
        thumbTintColor={colors.primary}
        onValueChange={onChange}
        onSlidingStart={onSlidingStart}
        onSlidingComplete={onSlidingComplete}
        style={{ flex: 1, height: 44 }}
      />
      <Text variant="label" isTabular aria-hidden className="min-w-9 text-right text-[13px]">
        {formatValue(value)}
      </Text>
    </View>
  );
}
