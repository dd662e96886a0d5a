import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import type { SpeedTrainer } from '../../playback/trainers';
import { MAX_TEMPO, MIN_TEMPO } from '../../song/limits';
import { Card } from '../Card';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';

const TEMPO_RANGE = { min: MIN_TEMPO, max: MAX_TEMPO, step: 5 };
const FIELDS = [
  { name: 'startTempo', label: 'Start tempo', range: TEMPO_RANGE },
  { name: 'targetTempo', label: 'Target tempo', range: TEMPO_RANGE },
  { name: 'step', label: 'Tempo step', range: { min: 1, max: 20 } },
  { name: 'passesPerStep', label: 'Passes per step', range: { min: 1, max: 16 } },
] as const;

/** Works up to the song's tempo from about three quarters of it. */
function createDefaultTrainer(tempo: number): SpeedTrainer {
  const startTempo = Math.max(MIN_TEMPO, tempo - 5 * Math.round(tempo / 20));
  return { startTempo, targetTempo: tempo, step: 5, passesPerStep: 1 };
}

export function SpeedTrainerCard(): ReactElement {
  const { setSpeedTrainer } = useStores().transport.getState();
  const trainer = useAppStore('transport', ({ speedTrainer }) => speedTrainer);
  const songTempo = useOpenSong((song) => song.tempo);
  return (
    <Card isList>
      <SwitchRow
        title="Speed trainer"
        description="Steps the tempo as you repeat"
        value={trainer !== null}
        onChange={(isOn) => setSpeedTrainer(isOn ? createDefaultTrainer(songTempo) : null)}
      />
      {trainer && (
        <View className="gap-1.5 px-4 py-3">
          {FIELDS.map(({ name, label, range }) => (
            <View key={name} className="flex-row items-center gap-2">
              <Text className="flex-1">{label}</Text>
              <Stepper
                label={label.toLowerCase()}
                value={trainer[name]}
                {...range}
                onChange={(value) => setSpeedTrainer({ ...trainer, [name]: value })}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
