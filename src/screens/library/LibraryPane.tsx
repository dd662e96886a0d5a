import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { usePane } from '../../hooks/usePane';
import { LibraryActions } from './LibraryActions';
import { useLibraryView } from './libraryView';
import { SongList } from './SongList';

/** The Library's content: a whole screen on a phone, and the left pane in a wide window. */
export function LibraryPane(): ReactElement {
  const navigation = useNavigation();
  const { isShort, hasLibraryPane } = usePane();
  const { query, setQuery } = useLibraryView();
  const isSearching = query !== null;
  useAndroidBack(isSearching && !hasLibraryPane, () => setQuery(null));

  const actions = (
    <>
      <IconButton
        variant={isSearching ? 'primary' : 'secondary'}
        icon={isSearching ? 'close' : 'magnify'}
        accessibilityLabel={isSearching ? 'Close search' : 'Search'}
        onPress={() => setQuery(isSearching ? null : '')}
      />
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
      {(isSearching || !isShort) && (
        <View className="min-h-14 justify-center px-4">
          {isSearching ? (
            <SearchField
              label="Search songs"
              autoFocus={query === ''}
              value={query}
              onChangeText={setQuery}
            />
          ) : (
            <LibraryActions />
          )}
        </View>
      )}
      <SongList
        query={query ?? ''}
        header={isShort && !isSearching ? <LibraryActions className="pt-1.5" /> : undefined}
      />
    </Screen>
  );
}
