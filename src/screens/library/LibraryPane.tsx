import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LibraryToolbar, SearchButton } from './LibrarySearch';
import { SongList } from './SongList';

/** The Library's content: a whole screen on a phone, and the left pane in a wide window. */
export function LibraryPane(): ReactElement {
  const navigation = useNavigation();
  const actions = (
    <>
      <SearchButton />
      <IconButton
        variant="secondary"
        icon="midi-port"
        accessibilityLabel="MIDI devices"
        onPress={() => navigation.navigate('MidiDevices', undefined, { pop: true })}
      />
      <IconButton
        variant="secondary"
        icon="cog-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
      />
    </>
  );
  return (
    <Screen
      isEdgeToEdge
      header={<ScreenHeader leading="none" eyebrow="Barline" title="Songs" actions={actions} />}
    >
      <LibraryToolbar />
      <SongList />
    </Screen>
  );
}
