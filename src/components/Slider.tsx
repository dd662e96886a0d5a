import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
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
  /** Fills the track from its middle, as for pan. */
  isCentered?: boolean;
  formatValue?: (value: number) => string;
  isDisabled?: boolean;
  /** `dragId` is constant during one drag, and `null` for a step from a screen reader. */
  onChange: (value: number, dragId: number | null) => void;
}

/** The platform's slider fills only from the left, so this is drawn under a transparent track. */
function CenteredTrack({ fraction, color }: { fraction: number; color: string }): ReactElement {
  return (
    <View className="absolute inset-x-0 h-1 rounded-full bg-outlineStrong px-2.5">
      <View
        className="h-1"
        style={{
          left: `${Math.min(fraction, 0.5) * 100}%`,
          width: `${Math.abs(fraction - 0.5) * 100}%`,
          backgroundColor: color,
        }}
      />
    </View>
  );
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
  isCentered = false,
  formatValue = String,
  isDisabled,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const dragIdRef = useRef<number | null>(null);
  const fillColor = tint ?? colors.primary;
  return (
    <View className="flex-row items-center gap-2">
      {label && (
        <Text variant="meta" aria-hidden className="min-w-[60px]">
          {label}
        </Text>
      )}
      <View className="flex-1 justify-center">
        {isCentered && <CenteredTrack fraction={(value - min) / (max - min)} color={fillColor} />}
        <NativeSlider
          accessibilityLabel={accessibilityLabel}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={formatValue(value)}
          // Only `View` translates the `aria-value` props on a phone, and the slider is not one.
          accessibilityValue={{ text: formatValue(value) }}
          // The library reads a value of 0 as none, so its scale starts at 0 whatever `min` is.
          value={value - min}
          minimumValue={0}
          maximumValue={max - min}
          step={step}
          disabled={isDisabled}
          tapToSeek
          minimumTrackTintColor={isCentered ? 'transparent' : fillColor}
          maximumTrackTintColor={isCentered ? 'transparent' : colors.outlineStrong}
          thumbTintColor={colors.primary}
          onValueChange={(offset) => onChange(min + offset, dragIdRef.current)}
          onSlidingStart={() => (dragIdRef.current = Date.now())}
          onSlidingComplete={() => (dragIdRef.current = null)}
          style={{ height: 44 }}
        />
      </View>
      <Text variant="label" isTabular aria-hidden className="min-w-9 text-right text-[13px]">
        {formatValue(value)}
      </Text>
    </View>
  );
}
