import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { describeKey } from '../../music/key';
import { COUNT_IN_OPTIONS } from '../../song/settings';
import { joinClasses } from '../joinClasses';
import { RecordButton } from '../recording/RecordButton';
import { PlayButton } from './PlayButton';
import { describeCountIn, formatKey, getBeatNote } from './transportLabels';
import { TransportTile } from './TransportTile';
import { useSoundingKey, useSoundingTempo } from './useSoundingValues';

export type TransportSheetName = 'tempo' | 'key' | 'practice';

interface TransportControlsProps {
  /** Leaves more room between the tiles. */
  isSpacious?: boolean;
  className?: string;
  onOpenSheet(name: TransportSheetName): void;
}

/** The row of tiles around Play. */
export function TransportControls({
  isSpacious,
  className,
  onOpenSheet,
}: TransportControlsProps): ReactElement {
  const { commands, settings } = useStores();
  const isLooping = useAppStore('transport', ({ loopRange }) => loopRange !== null);
  const { metronome, countInBars } = useAppStore('settings', (state) => state.settings);
  const beatNote = getBeatNote(useOpenSong((song) => song.timeSig));
  const tempo = useSoundingTempo();
  const key = useSoundingKey();

  function cycleCountIn(): void {
    settings.getState().updateSettings({ countInBars: COUNT_IN_OPTIONS[countInBars + 1] ?? 0 });
  }

  return (
    <View className={joinClasses('flex-row', isSpacious ? 'gap-1.5' : 'gap-1', className)}>
      <RecordButton className="flex-1" />
      <TransportTile
        label="Loop"
        accessibilityLabel="Loop"
        icon="repeat"
        isOn={isLooping}
        className="flex-1"
        onPress={commands.loop}
        onLongPress={() => onOpenSheet('practice')}
      />
      <TransportTile
        label="Click"
        accessibilityLabel="Metronome"
        icon="metronome"
        isOn={metronome}
        className="flex-1"
        onPress={commands.metronome}
        onLongPress={() => onOpenSheet('tempo')}
      />
      <PlayButton className="flex-[1.45]" />
      <TransportTile
        label="Tempo"
        accessibilityLabel={`Tempo: ${tempo}`}
        accessibilityHint={`${beatNote.name} a minute`}
        icon={beatNote.icon === 'music-note-quarter' ? undefined : beatNote.icon}
        value={String(tempo)}
        className="flex-1"
        onPress={() => onOpenSheet('tempo')}
      />
      <TransportTile
        label="Key"
        accessibilityLabel={`Key: ${describeKey(key)}`}
        value={formatKey(key)}
        className="flex-1"
        onPress={() => onOpenSheet('key')}
      />
      <TransportTile
        label="Count"
        accessibilityLabel={`Count-in: ${describeCountIn(countInBars)}`}
        value={countInBars === 0 ? 'Off' : String(countInBars)}
        className="flex-1"
        onPress={cycleCountIn}
      />
    </View>
  );
}
