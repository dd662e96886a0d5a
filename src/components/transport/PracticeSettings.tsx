import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import type { KeyCycle } from '../../playback/trainers';
import { COMMAND_LABELS } from '../../store/commands';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { SpeedTrainerCard } from './SpeedTrainerCard';
import { describeRange, KEY_CYCLE_LABELS } from './transportLabels';

const KEY_CYCLE_OPTIONS = (Object.keys(KEY_CYCLE_LABELS) as KeyCycle[]).map((value) => ({
  value,
  label: KEY_CYCLE_LABELS[value],
}));

function LoopCard(): ReactElement {
  const { commands } = useStores();
  const song = useOpenSong();
  const isLooping = useAppStore('transport', ({ loopRange }) => loopRange !== null);
  const range = useAppStore('transport', ({ loopRange, selection }) => loopRange ?? selection);
  const isPlaying = useAppStore(
    'transport',
    ({ status }) => status === 'playing' || status === 'countIn',
  );
  const hasLeftLoop = useAppStore('transport', (state) => state.hasLeftLoop);
  const pendingCommand = useAppStore('transport', (state) => state.pendingCommand);
  return (
    <Card isList>
      <SwitchRow
        title="Loop"
        description={range ? describeRange(song, range) : 'The song without its intro and ending'}
        value={isLooping}
        onChange={commands.loop}
      />
      <View className="flex-row flex-wrap gap-2 p-3">
        <Chip
          label={COMMAND_LABELS.finishAfterPass}
          isSelected={pendingCommand === 'finish'}
          isDisabled={!isPlaying || !isLooping || hasLeftLoop}
          className="grow"
          onPress={commands.finishAfterPass}
        />
        <Chip
          label={COMMAND_LABELS.nextSection}
          isSelected={pendingCommand === 'nextSection'}
          isDisabled={!isPlaying}
          className="grow"
          onPress={commands.nextSection}
        />
      </View>
    </Card>
  );
}

function KeyCycleCard(): ReactElement {
  const { setKeyCycle } = useStores().transport.getState();
  const keyCycle = useAppStore('transport', (state) => state.keyCycle);
  return (
    <Card isList>
      <SwitchRow
        title="Key cycle"
        description="A new key on each pass"
        value={keyCycle !== null}
        onChange={(isOn) => setKeyCycle(isOn ? 'fourth' : null)}
      />
      {keyCycle && (
        <ChipGroup
          isSegmented
          accessibilityLabel="Move the key by"
          options={KEY_CYCLE_OPTIONS}
          value={keyCycle}
          className="p-3"
          onChange={setKeyCycle}
        />
      )}
    </Card>
  );
}

/** The loop, its commands and the trainers. */
export function PracticeSettings(): ReactElement {
  return (
    <>
      <LoopCard />
      <SpeedTrainerCard />
      <KeyCycleCard />
      <Text variant="meta">Practice settings never change your saved song.</Text>
    </>
  );
}
