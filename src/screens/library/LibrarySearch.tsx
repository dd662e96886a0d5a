import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { usePane } from '../../hooks/usePane';
import { useQueuedValue } from '../../hooks/useQueuedValue';
import { LibraryActions } from './LibraryActions';
import { useLibraryView } from './libraryView';

function useIsSearching(): boolean {
  return useQueuedValue(useLibraryView(({ query }) => query !== null));
}

export function SearchButton(): ReactElement {
  const { hasLibraryPane } = usePane();
  const isSearching = useIsSearching();
  const setQuery = useLibraryView((view) => view.setQuery);
  useAndroidBack(isSearching && !hasLibraryPane, () => setQuery(null));
  return (
    <IconButton
      variant={isSearching ? 'primary' : 'secondary'}
      icon={isSearching ? 'close' : 'magnify'}
      accessibilityLabel={isSearching ? 'Close search' : 'Search'}
      onPress={() => setQuery(isSearching ? null : '')}
    />
  );
}

function QueryField(): ReactElement {
  const query = useLibraryView((view) => view.query ?? '');
  const setQuery = useLibraryView((view) => view.setQuery);
  return (
    <SearchField
      label="Search songs"
      autoFocus={query === ''}
      value={query}
      onChangeText={setQuery}
    />
  );
}

/** The row above the songs: the search field, or else the actions unless the window is short. */
export function LibraryToolbar(): ReactElement | null {
  const { isShort } = usePane();
  const isSearching = useIsSearching();
  if (isShort && !isSearching) return null;
  return (
    <View className="min-h-14 justify-center px-4">
      {isSearching ? <QueryField /> : <LibraryActions />}
    </View>
  );
}

/** In a short window the actions scroll with the songs. */
export function ScrollingActions(): ReactElement | null {
  const { isShort } = usePane();
  const isSearching = useIsSearching();
  return isShort && !isSearching ? <LibraryActions className="pt-1.5" /> : null;
}
