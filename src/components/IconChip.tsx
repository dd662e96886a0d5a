import type { ReactElement } from 'react';

import { BUTTON_VARIANTS } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Touchable, type TouchableProps } from './Touchable';

interface IconChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  icon: IconName;
  /** Makes the chip a switch. */
  isSelected?: boolean;
}

/** A chip that shows only an icon: 36 pt, with a 44 pt touch target. */
export function IconChip({ icon, isSelected, className, ...props }: IconChipProps): ReactElement {
  const variant = BUTTON_VARIANTS[isSelected ? 'primary' : 'secondary'];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-checked={isSelected}
      hitSlop={4}
      className={joinClasses(
        'h-9 min-w-9 items-center justify-center rounded-chip border',
        variant.className,
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={18} color={variant.contentColor} />
    </Touchable>
  );
}
