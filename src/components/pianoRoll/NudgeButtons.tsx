import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../Icon';
import { IconChip } from '../IconChip';
import { Text } from '../Text';

const ICONS = {
  horizontal: ['chevron-left', 'chevron-right'],
  vertical: ['chevron-down', 'chevron-up'],
  amount: ['minus', 'plus'],
} satisfies Record<string, [IconName, IconName]>;

export interface Nudge {
  name: string;
  kind: keyof typeof ICONS;
  /** The accessibility labels of the buttons for −1 and 1. */
  labels: [string, string];
  onNudge(direction: 1 | -1): void;
}

/** Pairs of buttons that do what drags do. */
export function NudgeButtons({ nudges }: { nudges: Nudge[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {nudges.map(({ name, kind, labels, onNudge }) => (
        <View key={name} className="grow basis-[136px] flex-row items-center gap-2">
          <Text variant="meta" aria-hidden className="flex-1 text-right">
            {name}
          </Text>
          <IconChip
            icon={ICONS[kind][0]}
            accessibilityLabel={labels[0]}
            onPress={() => onNudge(-1)}
          />
          <IconChip
            icon={ICONS[kind][1]}
            accessibilityLabel={labels[1]}
            onPress={() => onNudge(1)}
          />
        </View>
      ))}
    </View>
  );
}
