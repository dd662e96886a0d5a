import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useAppStore, useStores } from '../../hooks/useStores';
import { MAX_TRACK_COUNT } from '../../song/limits';
import type { MixerAction } from '../../song/midiBinding';
import { BindingRow } from './BindingRow';

const MIXER_ACTIONS: MixerAction[] = ['volume', 'pan', 'mute', 'solo'];
const STRIP_INDEXES = Array.from({ length: MAX_TRACK_COUNT }, (_, index) => index);

export function MixerSection(): ReactElement {
  const { cancelLearning } = useStores().midiBindings.getState();
  const isAllowed = useAppStore('access', ({ allowed }) => allowed.mixerBindings);
  const bindings = useAppStore('midiBindings', (state) => state.bindings);
  const [stripIndex, setStripIndex] = useState(0);
  const partName = useAppStore('band', ({ tracks }) => tracks[stripIndex]?.part);

  function selectStrip(index: number): void {
    cancelLearning();
    setStripIndex(index);
  }

  return (
    <>
      <SectionHeading
        title="Mixer"
        className="mt-2"
        trailing={!isAllowed && <Badge label="Pro" icon="lock" />}
      />
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -my-1 shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {STRIP_INDEXES.map((index) => (
          <Chip
            key={index}
            role="tab"
            isPill
            label={`Track ${index + 1}`}
            icon={
              bindings.some((binding) => binding.stripIndex === index) ? 'link-variant' : undefined
            }
            isSelected={index === stripIndex}
            onPress={() => selectStrip(index)}
          />
        ))}
      </ScrollView>
      <Card isList>
        {MIXER_ACTIONS.map((action) => (
          <BindingRow key={action} target={{ action, stripIndex }} isLocked={!isAllowed} />
        ))}
      </Card>
      <Text variant="meta">
        Tracks count from the top of the mixer, so your controls work in every song.
        {partName && ` In the open song, track ${stripIndex + 1} is ${partName}.`}
      </Text>
    </>
  );
}
