import type { ReactElement } from 'react';

import { BUTTON_VARIANTS } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children' | 'role'> {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Defaults to `switch` when `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'switch' | 'radio' | 'tab';
  isSelected?: boolean;
  icon?: IconName;
  isPill?: boolean;
  /** Reduces the side padding, for a chip whose width its parent sets. */
  isDense?: boolean;
  /** Limits the system text size, for a chip in a row that cannot wrap. */
  maxFontScale?: number;
}

/** A 36 pt choice or toggle whose touch target is 44 pt. */
export function Chip({
  label,
  accessibilityLabel = label,
  isSelected,
  role = isSelected === undefined ? 'button' : 'switch',
  icon,
  isPill = false,
  isDense = false,
  maxFontScale,
  className,
  ...props
}: ChipProps): ReactElement {
  const variant = BUTTON_VARIANTS[isSelected ? 'primary' : 'secondary'];
  const paddingClass = isPill ? 'px-4' : 'px-3';
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      hitSlop={4}
      className={joinClasses(
        'min-h-9 min-w-9 flex-row items-center justify-center gap-1.5 border',
        isPill ? 'rounded-full' : 'rounded-chip',
        isDense ? 'px-1' : paddingClass,
        variant.className,
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={variant.contentColor} />}
      <Text
        variant="label"
        color={variant.contentColor}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        className="shrink text-[13px]"
      >
        {label}
      </Text>
    </Touchable>
  );
}
