import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-busy className="grow items-center justify-center gap-3 px-6 py-8">
      <ActivityIndicator aria-label={label} color={colors.textSecondary} />
      <Text color="textSecondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}
