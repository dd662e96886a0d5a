import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useId, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { releaseTextInputFocus, textInputFocusStore } from './textInputFocus';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The app's only text input. It suspends hardware shortcuts, and keeps a sheet above the keyboard. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const id = useId();
  const isFocused = useStore(textInputFocusStore, (state) => state.focusedId === id);
  const sheet = useBottomSheetInternal(true);
  useEffect(() => () => releaseTextInputFocus(id), [id]);

  const idleBorderClass = isFocused ? 'border-primary' : 'border-outlineStrong';
  return (
    <View className={joinClasses('gap-1.5', className)}>
      {!isLabelHidden && <Text variant="eyebrow">{label}</Text>}
      <View
        className={joinClasses(
          'flex-row items-center gap-2 rounded-control border bg-surfaceRaised pl-3',
          !trailing && 'pr-3',
          error ? 'border-recording' : idleBorderClass,
        )}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          disableFullscreenUI
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            textInputFocusStore.setState({ focusedId: id });
            // A sheet rises with the keyboard only while one of its inputs is the keyboard's target.
            sheet?.animatedKeyboardState.set({
              ...sheet.animatedKeyboardState.get(),
              target: event.nativeEvent.target,
            });
            onFocus?.(event);
          }}
          onBlur={(event) => {
            releaseTextInputFocus(id);
            onBlur?.(event);
          }}
          style={[
            { flex: 1, minWidth: 0, minHeight: 44, paddingVertical: 10, paddingHorizontal: 0 },
            {
              color: colors.textPrimary,
              fontFamily: FONT_FAMILIES.medium,
              fontSize: 16,
              includeFontPadding: false,
            },
            style,
          ]}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="meta" color="recording" role="alert">
          {error}
        </Text>
      ) : (
        hint && <Text variant="meta">{hint}</Text>
      )}
    </View>
  );
}
