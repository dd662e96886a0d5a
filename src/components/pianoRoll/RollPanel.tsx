import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { usePane } from '../../hooks/usePane';
import { IconButton } from '../IconButton';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';

interface RollPanelProps {
  title: string;
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function useIsPanelBeside(): boolean {
  const { width, height } = usePane();
  return width > height;
}

/** Controls under the notes, or beside them in landscape. It takes room and covers nothing. */
export function RollPanel({ title, actions, onClose, children }: RollPanelProps): ReactElement {
  const isBeside = useIsPanelBeside();
  useAndroidBack(true, onClose);
  return (
    <View
      className={joinClasses(
        'rounded-card border border-outline bg-surface',
        isBeside ? 'mx-2 mb-2 w-[340px]' : 'm-2 max-h-[60%]',
      )}
    >
      <View className="flex-row items-center gap-2 pl-3 pt-1">
        <Text
          variant="label"
          role="heading"
          aria-live="polite"
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel="Close"
          onPress={onClose}
        />
      </View>
      <ScrollView contentContainerClassName="gap-2 px-3 pb-2 pt-1">{children}</ScrollView>
    </View>
  );
}
