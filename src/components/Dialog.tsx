import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePane } from '../hooks/usePane';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { Button, type ButtonProps } from './Button';
import { joinClasses } from './joinClasses';
import { useDialogRegistration } from './overlays';
import { Text } from './Text';
import { ToastHost } from './Toasts';

const TWO_COLUMN_MAX_WIDTH = 680;

export interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** The buttons under the content, the main one last. */
  actions: ButtonProps[];
  /** Called by Android's back button and by a tap outside. */
  onClose: () => void;
  /** Ignores a tap outside, so that typed text is not lost by accident. */
  hasUnsavedInput?: boolean;
  maxWidth?: number;
  /** Drawn under the children, or beside them on a phone in landscape. */
  secondColumn?: ReactNode;
  children?: ReactNode;
}

/** A centred dialog. It is hidden while another screen covers the one that opened it. */
export function Dialog({ isOpen, ...props }: DialogProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <OpenDialog {...props} /> : null;
}

function OpenDialog({
  title,
  message,
  actions,
  onClose,
  hasUnsavedInput = false,
  maxWidth = 400,
  secondColumn,
  children,
}: Omit<DialogProps, 'isOpen'>): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { isShort } = usePane();
  const hasTwoColumns = isShort && secondColumn !== undefined;
  const columnClasses = joinClasses('gap-3', hasTwoColumns && 'flex-1');
  useDialogRegistration();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal has its own view hierarchy, so the theme's variables are set again. */}
      <ThemeProvider themeId={theme.id}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className="flex-1 items-center justify-center bg-scrim/60 px-4"
            style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={hasUnsavedInput ? undefined : onClose}
            />
            <View
              className="max-h-full w-full rounded-sheet border border-outlineStrong/60 bg-surface"
              style={{ maxWidth: hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : maxWidth }}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={joinClasses(
                  'px-5',
                  isShort ? 'gap-2 pb-1 pt-3' : 'gap-3 pb-3 pt-5',
                )}
              >
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                {message && <Text color="textSecondary">{message}</Text>}
                {children && (
                  <View className={joinClasses('gap-4', hasTwoColumns && 'flex-row')}>
                    <View className={columnClasses}>{children}</View>
                    {secondColumn && <View className={columnClasses}>{secondColumn}</View>}
                  </View>
                )}
              </ScrollView>
              <View
                className={joinClasses(
                  'flex-row flex-wrap gap-2 px-5 pt-2',
                  isShort ? 'pb-3' : 'pb-5',
                )}
              >
                {actions.map((action) => (
                  <Button key={action.label} className="min-w-[120px] grow" {...action} />
                ))}
              </View>
            </View>
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </ThemeProvider>
    </Modal>
  );
}
