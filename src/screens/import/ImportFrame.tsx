import type { ReactElement, ReactNode } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePane } from '../../hooks/usePane';

interface ImportFrameProps {
  eyebrow?: string;
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

/** On a phone in landscape the main action is in the header, which leaves room for the keyboard. */
export function ImportFrame({
  eyebrow = 'Import',
  title,
  action,
  children,
}: ImportFrameProps): ReactElement {
  const { isShort } = usePane();
  const button = action && (
    <Button variant="primary" size={isShort ? 'medium' : 'large'} {...action} />
  );
  return (
    <Screen
      isScrollable
      header={<ScreenHeader eyebrow={eyebrow} title={title} actions={isShort && button} />}
      footer={!isShort && button}
    >
      {children}
    </Screen>
  );
}
