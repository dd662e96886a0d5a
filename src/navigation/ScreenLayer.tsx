import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { overlayStore } from '../components/overlays';

/**
 * Hides `children` from TalkBack while a modal sheet is the topmost overlay. Android has no
 * `accessibilityViewIsModal`, and a dialog's own window already confines TalkBack.
 */
export function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const isUnderSheet = useStore(
    overlayStore,
    ({ openCount, dialogCount }) => openCount > 0 && dialogCount === 0,
  );
  return (
    <View
      // A flattened view would be created when it is hidden, which re-parents the native screens.
      collapsable={false}
      importantForAccessibility={isUnderSheet ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
