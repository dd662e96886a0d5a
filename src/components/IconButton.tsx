import type { ReactElement } from 'react';

import type { ColorName } from '../theme/presets';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: ButtonVariant;
  color?: ColorName;
  iconSize?: number;
  isRound?: boolean;
}

/** A 44 pt square button that shows only an icon. */
export function IconButton({
  icon,
  variant = 'ghost',
  color,
  iconSize = 22,
  isRound = false,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const { className: variantClassName, contentColor } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      className={joinClasses(
        'h-11 w-11 items-center justify-center border',
        isRound ? 'rounded-full' : 'rounded-control',
        variantClassName,
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color ?? contentColor} />
    </Touchable>
  );
}
