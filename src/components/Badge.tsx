import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/presets';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({
  label,
  accessibilityLabel,
  icon,
  color = 'textSecondary',
}: BadgeProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1 rounded-md border border-outline bg-surfaceRaised px-2 py-0.5">
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" color={color} isTabular aria-label={accessibilityLabel}>
        {label}
      </Text>
    </View>
  );
}
