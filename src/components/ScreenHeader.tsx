import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePane } from '../hooks/usePane';
import { IconButton } from './IconButton';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

/** A header is already large type, and shares one line with its buttons. */
export const HEADER_MAX_FONT_SCALE = 1.1;

interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** `none` is for a screen that nothing precedes, and draws the title larger. */
  leading?: 'back' | 'close' | 'none';
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  leading = 'back',
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isShort } = usePane();
  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-1 pr-4',
        leading === 'none' ? 'pl-4' : 'pl-1',
        isShort ? 'min-h-[52px] py-1' : 'min-h-16 py-2',
      )}
    >
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'chevron-left' : 'close'}
          iconSize={leading === 'back' ? 28 : 24}
          accessibilityLabel={leading === 'back' ? 'Back' : 'Close'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View className="flex-1 pr-1">
        {eyebrow && (
          <Text variant="eyebrow" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {eyebrow}
          </Text>
        )}
        <Text
          variant={leading === 'none' && !isShort ? 'title' : 'heading'}
          role="heading"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {title}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">{actions}</View>
    </View>
  );
}
