import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { BarlineMark } from '../../components/BarlineMark';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';
import { LibraryPane } from './LibraryPane';

/** Fills the main pane of a wide window until a song is chosen in the Library pane. */
function NoSongPlaceholder(): ReactElement {
  const { demos, showSong } = useAppStore('library', (state) => state);
  const openSong = useAppStore(
    'song',
    useShallow(({ song }) => song && { id: song.id, title: song.title }),
  );
  const suggestedSong = openSong ?? demos[0];
  return (
    <Screen isScrollable>
      <View className="grow items-center justify-center gap-3">
        <BarlineMark size={56} />
        <Text variant="title" className="mt-3 text-center">
          Your band is ready
        </Text>
        <Text color="textSecondary" className="max-w-[340px] text-center">
          Pick a song on the left, or start a new one. You type the chords, and the band plays them.
        </Text>
        {suggestedSong && (
          <Button
            className="mt-2"
            trailingIcon="chevron-right"
            label={openSong ? `Back to ${openSong.title}` : 'Try a demo'}
            onPress={() => showSong(suggestedSong.id)}
          />
        )}
      </View>
    </Screen>
  );
}

export function LibraryScreen(): ReactElement {
  const { transport } = useStores();
  // This screen has no transport bar, so returning to it stops the band.
  useFocusEffect(useCallback(() => transport.getState().stop(), [transport]));
  return usePane().hasLibraryPane ? <NoSongPlaceholder /> : <LibraryPane />;
}
