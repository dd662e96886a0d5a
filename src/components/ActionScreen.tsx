import type { ReactElement, ReactNode } from 'react';

import { usePane } from '../hooks/usePane';
import { Banner, type BannerProps } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ActionScreenProps {
  eyebrow: string;
  title: string;
  action?: ButtonProps;
  /** Reports the action's result, and stays in view under the content. */
  banner?: BannerProps;
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A screen with one main action, pinned under the content. On a phone in landscape the action is in
 * the header, which leaves the height to the content and the keyboard.
 */
export function ActionScreen({
  eyebrow,
  title,
  action,
  banner,
  isScrollable = true,
  children,
}: ActionScreenProps): ReactElement {
  const { isShort } = usePane();
  const button = action && (
    <Button variant="primary" size={isShort ? 'medium' : 'large'} {...action} />
  );
  const footerButton = !isShort && button;
  return (
    <Screen
      isScrollable={isScrollable}
      header={<ScreenHeader eyebrow={eyebrow} title={title} actions={isShort && button} />}
      footer={
        (banner || footerButton) && (
          <>
            {banner && <Banner {...banner} />}
            {footerButton}
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}
