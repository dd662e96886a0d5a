import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useOpenSong, useStores } from '../../hooks/useStores';
import { describeKey } from '../../music/key';
import { toNearestShift } from '../../playback/trainers';
import { getSongKey } from '../../song/song';
import { IconButton } from '../IconButton';
import { KeyPicker } from '../KeyPicker';
import { Text } from '../Text';

/** Moves the song by semitones, or straight to a key. */
export function KeySettings(): ReactElement {
  const { commands, transport } = useStores();
  const songKey = useOpenSong(useShallow(getSongKey));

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
      <KeyPicker
        value={songKey}
        hasModeChoice={false}
        onChange={({ pitchClass }) =>
          transport.getState().transposeBy(toNearestShift(pitchClass - songKey.pitchClass))
        }
      />
      <Text variant="meta">The chords and your recorded melodies move together. Drums stay.</Text>
    </>
  );
}
