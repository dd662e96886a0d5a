import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getSectionName, type Section } from '../../song/song';
import { useTheme } from '../../theme/ThemeProvider';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { formatBarCount } from './chartRows';

interface SectionTitleProps {
  section: Section;
  /** Replaces the badge that a repeated section shows. */
  repeatBadge?: ReactNode;
}

/** A section's name in its colour, its length and its repeats, followed by a rule. */
export function SectionTitle({ section, repeatBadge }: SectionTitleProps): ReactElement {
  const { sectionColors } = useTheme();
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <Text
        variant="eyebrow"
        numberOfLines={1}
        className="shrink"
        style={{ color: sectionColors[section.type] }}
      >
        {getSectionName(section)}
      </Text>
      <Text variant="meta" className="shrink-0">
        {formatBarCount(section.barIds.length)}
      </Text>
      {section.repeatCount > 1 && (repeatBadge ?? <Badge label={`×${section.repeatCount}`} />)}
      <View className="h-px flex-1 bg-outline" />
    </View>
  );
}
