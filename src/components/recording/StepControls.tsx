import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { Chip } from '../Chip';
import { IconChip } from '../IconChip';
import { DivisionChip } from './DivisionChip';

/** Rest, tie and step back. The compact form leaves the step's length to the recording options. */
export function StepControls({ isCompact }: { isCompact: boolean }): ReactElement {
  const { enterRest, enterTie, stepBack, setOptions } = useStores().performance.getState();
  const division = useAppStore('performance', (state) => state.division);
  const timeSig = useOpenSong((song) => song.timeSig);
  return (
    <View className="flex-row gap-2">
      {!isCompact && (
        <DivisionChip
          name="Step"
          icon="music-note-eighth"
          timeSig={timeSig}
          division={division}
          onChange={(value) => setOptions({ division: value })}
        />
      )}
      <Chip label="Rest" isDense className="grow" onPress={enterRest} />
      <Chip label="Tie" isDense className="grow" onPress={enterTie} />
      <IconChip
        icon="backspace-outline"
        accessibilityLabel="Step back"
        className="grow"
        onPress={stepBack}
      />
    </View>
  );
}
