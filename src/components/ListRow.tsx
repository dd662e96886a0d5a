import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** A picture before the text, in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron that a row with `onPress` shows; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  /** Makes the row one of several choices, with a check mark on the chosen one. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

/** A row of a `Card` with `isList`, or of a menu. */
export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  onPress,
  accessibilityLabel = title,
  isSelected,
  isDisabled,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const isChoice = isSelected !== undefined;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'recording' : 'textSecondary'} />}
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          color={isDestructive ? 'recording' : 'textPrimary'}
          className="text-[15px]"
        >
          {title}
        </Text>
        {description && <Text variant="meta">{description}</Text>}
      </View>
      {trailing}
      {isSelected && <Icon name="check" />}
      {trailing === undefined && onPress && !isChoice && (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      {content}
    </Touchable>
  );
}
