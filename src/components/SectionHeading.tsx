import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from './joinClasses';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** Drawn after the rule, such as a badge or a button. */
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeading({ title, trailing, className }: SectionHeadingProps): ReactElement {
  return (
    <View className={joinClasses('min-h-6 flex-row items-center gap-2.5', className)}>
      <Text variant="eyebrow" role="heading" className="shrink">
        {title}
      </Text>
      <View className="h-px flex-1 bg-outline" />
      {trailing}
    </View>
  );
}
