import {
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import { usePane } from '../../hooks/usePane';
import { measureText } from '../chart/symbolLayout';
import { Icon, type IconName } from '../Icon';
import { joinClasses } from '../joinClasses';
import { QueuedMount } from '../QueuedMount';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const KEY_GAP = 4;

const LABEL_SIZE = 16;
const LABEL_PADDING = 10;
const MAX_FONT_SCALE = 1.3;

interface EntryKeyProps {
  label?: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  caption?: string;
  icon?: IconName;
  /** The label shrinks to fit this width. */
  width: number;
  labelSize?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The width of each of `keyCount` keys that fill a row of `rowWidth`. */
export function getKeyWidth(rowWidth: number, keyCount: number): number {
  return (rowWidth - KEY_GAP * (keyCount - 1)) / keyCount;
}

export function KeyRow({ children }: { children: ReactNode }): ReactElement {
  const { isShort } = usePane();
  return (
    <View className={joinClasses('flex-row', isShort ? 'h-10' : 'h-11')} style={{ gap: KEY_GAP }}>
      <QueuedMount>{children}</QueuedMount>
    </View>
  );
}

const KeyButton = memo(function KeyButton({
  label = '',
  accessibilityLabel = label,
  caption,
  icon,
  width,
  labelSize = LABEL_SIZE,
  isSelected,
  ...props
}: EntryKeyProps): ReactElement {
  const fontScale = Math.min(caption ? 1 : MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const fontSize = Math.min(labelSize * fontScale, (width - LABEL_PADDING) / measureText(label));
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={KEY_GAP / 2}
      className={joinClasses(
        'flex-1 items-center justify-center rounded-chip border',
        isSelected ? 'border-primary bg-primary' : 'border-outline bg-surfaceActive',
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      {label !== '' && (
        <Text variant="label" color={color} allowFontScaling={false} style={{ fontSize }}>
          {label}
        </Text>
      )}
      {caption && (
        <Text
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          allowFontScaling={false}
          className="text-[10px] leading-3"
        >
          {caption}
        </Text>
      )}
    </Touchable>
  );
});

/** A key of the chord pad. It keeps one press handler, so a tap redraws only the keys that change. */
export function EntryKey({ onPress, ...props }: EntryKeyProps): ReactElement {
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });
  const handlePress = useCallback(() => onPressRef.current(), []);
  return <KeyButton {...props} onPress={handlePress} />;
}
