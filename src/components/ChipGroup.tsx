import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { joinClasses } from './joinClasses';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Stretches the chips to fill each row, as a segmented control. */
  isSegmented?: boolean;
  className?: string;
}

/** One choice out of several. The chips wrap when they do not fit. */
export function ChipGroup<Value extends string | number | boolean>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isSegmented = false,
  className,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={joinClasses('flex-row flex-wrap gap-2', className)}
    >
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          isDense={isSegmented}
          className={isSegmented ? 'grow' : undefined}
          {...option}
        />
      ))}
    </View>
  );
}
