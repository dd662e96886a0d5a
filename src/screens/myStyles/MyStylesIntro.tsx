import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { DrumPatternArtwork } from '../../components/DrumPatternArtwork';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getFallbackStyle } from '../../formats/style/builtInStyles';
import type { Genre } from '../../song/style';

const PICTURED_GENRES: Genre[] = ['Pop', 'Jazz', 'Latin'];

const STEPS: ListRowProps[] = [
  {
    icon: 'content-copy',
    title: 'Copy any style',
    description: 'Start from the one that is nearly right.',
  },
  {
    icon: 'pencil-outline',
    title: 'Change the kick or the strum',
    description: 'Edit each part while the band loops, and hear it from the next beat.',
  },
  {
    icon: 'music',
    title: 'Use it in any song',
    description: 'It follows your chords, exports to MIDI and travels with a shared song.',
  },
];

/** Stands in for the list until there is a style, and says what My Styles is for. */
export function MyStylesIntro({ isAllowed }: { isAllowed: boolean }): ReactElement {
  return (
    <View className="grow justify-center gap-4">
      <View className="flex-row justify-center gap-2">
        {PICTURED_GENRES.map((genre) => (
          <DrumPatternArtwork key={genre} style={getFallbackStyle(genre)} width={100} height={76} />
        ))}
      </View>
      <Text variant="heading" className="text-center">
        {isAllowed ? 'No styles of your own yet' : 'Make the band play it your way'}
      </Text>
      <Card isList>
        {STEPS.map((step) => (
          <ListRow key={step.title} {...step} />
        ))}
      </Card>
    </View>
  );
}
