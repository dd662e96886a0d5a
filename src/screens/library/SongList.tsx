import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { listBuiltInStyles } from '../../formats/style/builtInStyles';
import { useDelayedValue } from '../../hooks/useDelayedValue';
import { useAppStore } from '../../hooks/useStores';
import { ScrollingActions } from './LibrarySearch';
import { useLibraryView } from './libraryView';
import { listLibraryItems, type LibraryItem, type ListedSong } from './listLibraryItems';
import { OwnSongsHeading } from './OwnSongsHeading';
import { QueuedSongRow } from './QueuedSongRow';
import { SongMenu } from './SongMenu';

/** Searching and sorting redraw every mounted row, so only about three are kept out of view. */
const DRAW_DISTANCE = 130;
/** Two frames, so that the chart shows an edit before this list shows its save. */
const LIST_DELAY_MS = 32;

interface SearchResult {
  query: string;
  items: LibraryItem[];
}

function useSearchResult(): SearchResult {
  const query = useDelayedValue(useLibraryView((view) => view.query ?? ''));
  const ownSongs = useAppStore('songIndex', ({ status, songs }) =>
    status === 'error' ? null : songs,
  );
  const demos = useAppStore('library', (state) => state.demos);
  const userStyles = useAppStore('styles', (state) => state.userStyles);
  const sortOrder = useAppStore('librarySortOrder', (state) => state.value);
  return useMemo(() => {
    const styleNames = new Map(
      [...listBuiltInStyles(), ...userStyles].map(({ id, name }) => [id, name]),
    );
    const getStyleName = (styleId: string): string => styleNames.get(styleId) ?? '';
    return { query, items: listLibraryItems({ ownSongs, demos, query, sortOrder, getStyleName }) };
  }, [ownSongs, demos, userStyles, query, sortOrder]);
}

function ReadErrorBanner(): ReactElement {
  const loadSongs = useAppStore('songIndex', (state) => state.loadSongs);
  return (
    <Banner
      tone="error"
      title="Your songs didn’t load"
      message="Nothing has been deleted."
      action={{ label: 'Try again', onPress: loadSongs }}
      className="mb-2"
    />
  );
}

function renderMarker(type: Exclude<LibraryItem['type'], 'song'>): ReactElement {
  switch (type) {
    case 'ownHeading':
      return <OwnSongsHeading />;
    case 'demoHeading':
      return <SectionHeading title="Demos" className="mb-2 mt-2" />;
    case 'readError':
      return <ReadErrorBanner />;
    case 'noSongs':
      return (
        <View className="mb-2 flex-row items-center gap-3 rounded-card border border-dashed border-outlineStrong p-2.5">
          <View className="h-12 w-12 items-center justify-center rounded-chip bg-surfaceActive">
            <Icon name="music-note-plus" size={22} color="textSecondary" />
          </View>
          <Text color="textSecondary" className="flex-1">
            No songs yet — create one or open a demo.
          </Text>
        </View>
      );
    case 'noResults':
      return (
        <EmptyState
          icon="magnify"
          title="No songs found"
          message="Try part of a title or a style’s name."
        />
      );
  }
}

const SongListRows = memo(function SongListRows({ items, query }: SearchResult): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const [menuSong, setMenuSong] = useState<ListedSong | null>(null);
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<LibraryItem>) =>
      item.type === 'song' ? (
        <QueuedSongRow item={item} index={index} onOpenMenu={setMenuSong} />
      ) : (
        renderMarker(item.type)
      ),
    [],
  );
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={ScrollingActions}
        // A new or edited song moves to the top, and the list must not scroll after a moved row.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 8 }}
      />
      {menuSong && <SongMenu item={menuSong} onClose={() => setMenuSong(null)} />}
    </>
  );
});

/** A key press, the search and the list's layout each take a task of their own. */
export function SongList(): ReactElement {
  return <SongListRows {...useDelayedValue(useSearchResult(), LIST_DELAY_MS)} />;
}
