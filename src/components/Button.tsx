import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const SIZE_CLASSES = { small: 'min-h-9 px-3', medium: 'min-h-11 px-4', large: 'min-h-12 px-4' };

export interface ButtonProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'secondary',
  size = 'medium',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className: variantClassName, contentColor } = BUTTON_VARIANTS[variant];
  const iconSize = size === 'small' ? 16 : 20;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      hitSlop={size === 'small' ? 4 : undefined}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 rounded-control border py-1',
        SIZE_CLASSES[size],
        variantClassName,
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={contentColor} />}
      <Text
        variant="label"
        color={contentColor}
        numberOfLines={2}
        className={joinClasses('shrink text-center', size === 'large' && 'text-[15px]')}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={contentColor} />}
    </Touchable>
  );
}
