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
  // A busy control shows its progress in its label, which must keep its contrast.
  const isDimmed = isDisabled && !props['aria-busy'];
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={joinClasses('active:opacity-60', isDimmed && 'opacity-40', className)}
      {...props}
    />
  );
}
