import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Feature } from '../../store/accessStore';
import type { AccentColors } from '../../theme/accents';
import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';

interface Benefit {
  feature: Feature;
  icon: IconName;
  part: keyof AccentColors['partColors'];
  title: string;
  description: string;
}

const BENEFITS: Benefit[] = [
  {
    feature: 'proStyle',
    icon: 'guitar-electric',
    part: 'Drums',
    title: 'All 65 styles',
    description: 'Every band in all 10 genres',
  },
  {
    feature: 'newSong',
    icon: 'infinity',
    part: 'Piano',
    title: 'Unlimited songs',
    description: 'Room for your whole set list',
  },
  {
    feature: 'myStyles',
    icon: 'pencil-outline',
    part: 'Strings',
    title: 'My Styles',
    description: 'Copy any style and edit its parts',
  },
  {
    feature: 'midiExport',
    icon: 'export-variant',
    part: 'Guitar',
    title: 'MIDI export',
    description: 'One track per part, for any DAW',
  },
  {
    feature: 'mixerBindings',
    icon: 'tune-vertical',
    part: 'Bass',
    title: 'Mixer control',
    description: 'From MIDI knobs and faders',
  },
];

/** What Pro includes, beginning with the feature that led to the Paywall. */
export function BenefitList({ reason }: { reason: Feature | null }): ReactElement {
  const { partColors } = useTheme();
  const benefits = [
    ...BENEFITS.filter(({ feature }) => feature === reason),
    ...BENEFITS.filter(({ feature }) => feature !== reason),
  ];
  return (
    <Card className="gap-2.5">
      {benefits.map(({ feature, icon, part, title, description }) => (
        <View key={feature} accessible className="flex-row items-center gap-3">
          <View
            className="h-9 w-9 items-center justify-center rounded-control"
            style={{ backgroundColor: applyOpacity(partColors[part], 0.14) }}
          >
            <Icon name={icon} tint={partColors[part]} />
          </View>
          <View className="flex-1">
            <Text variant="label">{title}</Text>
            <Text variant="meta">{description}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
