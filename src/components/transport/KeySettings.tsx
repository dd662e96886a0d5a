import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useOpenSong, useStores } from '../../hooks/useStores';
import { createKey, describeKey } from '../../music/key';
import { toNearestShift } from '../../playback/trainers';
import { getSongKey } from '../../song/song';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { formatKey } from './transportLabels';

const PITCH_CLASS_ROWS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
  [8, 9, 10, 11],
];

/** Moves the song by semitones, or straight to a key. */
export function KeySettings(): ReactElement {
  const { commands, transport } = useStores();
  const songKey = useOpenSong(useShallow(getSongKey));

  function renderKeyChip(pitchClass: number): ReactElement {
    const isSelected = pitchClass === songKey.pitchClass;
    const key = isSelected ? songKey : createKey(pitchClass, songKey.mode);
    return (
      <Chip
        key={pitchClass}
        role="radio"
        label={formatKey(key)}
        accessibilityLabel={describeKey(key)}
        isSelected={isSelected}
        className="h-11 flex-1"
        onPress={() =>
          transport.getState().transposeBy(toNearestShift(pitchClass - songKey.pitchClass))
        }
      />
    );
  }

  return (
    <>
      <View className="flex-row items-center">
        <IconButton
          icon="minus"
          variant="secondary"
          accessibilityLabel="Down a semitone"
          onPress={commands.keyDown}
        />
        <Text variant="title" aria-live="polite" className="flex-1 text-center">
          {describeKey(songKey)}
        </Text>
        <IconButton
          icon="plus"
          variant="secondary"
          accessibilityLabel="Up a semitone"
          onPress={commands.keyUp}
        />
      </View>
      <View role="radiogroup" aria-label="Key" className="gap-2">
        {PITCH_CLASS_ROWS.map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {row.map(renderKeyChip)}
          </View>
        ))}
      </View>
      <Text variant="meta">The chords and your recorded melodies move together. Drums stay.</Text>
    </>
  );
}
