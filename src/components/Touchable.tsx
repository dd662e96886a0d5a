import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { joinClasses } from './joinClasses';

export interface TouchableProps extends Omit<PressableProps, 'disabled'> {
  accessibilityLabel: string;
  isDisabled?: boolean;
}

/** The base of every tappable control: a button role, a required label, pressed and disabled looks. */
export function Touchable({
  accessibilityLabel,
  isDisabled = false,
  role = 'button',
  className,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={joinClasses('active:opacity-60', isDisabled && 'opacity-40', className)}
      {...props}
    />
  );
}
