import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinClasses } from './joinClasses';

const COLUMN_CLASSES = 'w-full max-w-[720px] self-center';

export interface ScreenLayoutProps {
  header?: ReactNode;
  /** Stays under the content and above the software keyboard. */
  footer?: ReactNode;
  /** Spans the pane's bottom edge, behind the software keyboard, and pads its own safe areas. */
  bottomBar?: ReactNode;
  /** Scrolls the children inside the 16 pt gutter, 12 pt apart. Otherwise they fill the screen. */
  isScrollable?: boolean;
  /** Uses the pane's whole width instead of a centred column of 720 pt. */
  isFullWidth?: boolean;
  /** For a list that scrolls under the home indicator and pads its own end by `insets.bottom`. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

/** The frame of a screen: background, safe areas and keyboard avoidance. */
export function Screen({
  header,
  footer,
  bottomBar,
  isScrollable = false,
  isFullWidth = false,
  isEdgeToEdge = isScrollable && !footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = bottomBar ? 0 : insets.bottom;
  const columnClasses = isFullWidth ? undefined : COLUMN_CLASSES;
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1"
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: isEdgeToEdge ? 0 : bottomInset,
          }}
        >
          <View className={columnClasses}>{header}</View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={joinClasses('grow gap-3 px-4 pt-1', columnClasses)}
              contentContainerStyle={{ paddingBottom: 24 + (isEdgeToEdge ? bottomInset : 0) }}
            >
              {children}
            </ScrollView>
          ) : (
            <View className={joinClasses('flex-1', columnClasses)}>{children}</View>
          )}
          {footer && (
            <View className="border-t border-outline">
              <View className={joinClasses('gap-2 px-4 py-3', columnClasses)}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      {bottomBar}
    </View>
  );
}
