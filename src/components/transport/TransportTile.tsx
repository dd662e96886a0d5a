import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

/** Seven tiles share a phone's width, so their text grows less than the rest. */
const MAX_FONT_SCALE = 1.1;

interface TransportTileProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  icon?: IconName;
  /** Drawn after the icon, which is then smaller. */
  value?: string;
  /** Makes the tile a switch. */
  isOn?: boolean;
  /** Colours the icon red, and fills the tile with red while it is on. */
  isRecordTile?: boolean;
}

/** A button of the transport bar: an icon or a value over a label. */
export function TransportTile({
  label,
  icon,
  value,
  isOn,
  isRecordTile = false,
  className,
  ...props
}: TransportTileProps): ReactElement {
  const onClasses = isRecordTile
    ? 'border-recording bg-recording'
    : 'border-primary bg-surfaceActive';
  const onColor = isRecordTile ? 'onAccent' : 'textPrimary';
  const offIconColor = isRecordTile ? 'recording' : 'textPrimary';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      hitSlop={{ left: 2, right: 2 }}
      className={joinClasses(
        'h-[50px] items-center justify-center rounded-control border',
        isOn ? onClasses : 'border-outline bg-surfaceRaised',
        className,
      )}
      {...props}
    >
      <View className="h-6 flex-row items-center">
        {icon && (
          <View className={value ? '-mx-1' : undefined}>
            <Icon name={icon} size={value ? 16 : 20} color={isOn ? onColor : offIconColor} />
          </View>
        )}
        {value && (
          <Text
            variant="rowTitle"
            isTabular
            className={icon && 'text-[14px]'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {value}
          </Text>
        )}
      </View>
      <Text
        variant="caption"
        color={isOn ? onColor : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-[10px]"
      >
        {label}
      </Text>
    </Touchable>
  );
}
