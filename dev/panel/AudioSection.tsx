import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { SectionHeading } from '../../src/components/SectionHeading';
import type { SectionProps } from './DevPanel';

export function AudioSection({ services }: SectionProps): ReactElement | null {
  const { interrupt } = services.audioEngine;
  if (!interrupt) return null;
  return (
    <>
      <SectionHeading title="Audio" />
      <View className="flex-row flex-wrap gap-2">
        <Chip label="Call begins" onPress={() => interrupt({ type: 'began' })} />
        <Chip label="Call ends" onPress={() => interrupt({ type: 'ended' })} />
        <Chip label="Unplug headphones" onPress={() => interrupt({ type: 'outputLost' })} />
      </View>
    </>
  );
}
