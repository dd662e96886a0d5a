import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const BORDER_CLASSES: Record<Tone, string> = {
  info: 'border-outlineStrong',
  success: 'border-success/40',
  warning: 'border-warning/40',
  error: 'border-recording/50',
};

export interface BannerProps {
  tone?: Tone;
  /** Replaces the tone's icon. */
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  className,
}: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={joinClasses(
        'min-h-12 flex-row items-center gap-3 rounded-card border bg-surfaceRaised px-3 py-2.5',
        BORDER_CLASSES[tone],
        className,
      )}
    >
      <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="min-w-32 shrink grow basis-32 gap-0.5">
          {title && <Text variant="label">{title}</Text>}
          {message && (
            <Text
              color={title ? 'textSecondary' : 'textPrimary'}
              className="text-[13px] leading-[18px]"
            >
              {message}
            </Text>
          )}
        </View>
        {action && <Button variant="outline" size="small" {...action} />}
      </View>
    </View>
  );
}
