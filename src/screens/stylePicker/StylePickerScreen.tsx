import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SongScreen } from '../../components/SongScreen';
import { listBuiltInStyles } from '../../formats/style/builtInStyles';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { GENRES } from '../../song/style';
import { GenreRail } from './GenreRail';
import { getStyleTab, listPickerStyles, MY_STYLES_TAB } from './listPickerStyles';
import { CARD_GAP, StyleCard } from './StyleCard';
import { StyleTimingOffer } from './StyleTimingOffer';

const MIN_COLUMN_WIDTH = 180;
const LIST_PADDING = 16 - CARD_GAP / 2;

function useCardGrid(): { columnCount: number; cardWidth: number } {
  const insets = useSafeAreaInsets();
  const listWidth = usePane().width - insets.left - insets.right - 2 * LIST_PADDING;
  const columnCount = Math.max(2, Math.floor(listWidth / MIN_COLUMN_WIDTH));
  return { columnCount, cardWidth: Math.floor(listWidth / columnCount) - CARD_GAP };
}

export function StylePickerScreen({ navigation }: ScreenProps<'StylePicker'>): ReactElement {
  const { band, transport } = useStores();
  const { isShort } = usePane();
  const { columnCount, cardWidth } = useCardGrid();
  const userStyles = useAppStore('styles', (state) => state.userStyles);
  const [initialStyle] = useState(() => band.getState().style);
  const hasSwitched = useAppStore('band', ({ style }) => style?.id !== initialStyle?.id);
  // The order is fixed for the visit, so that no card moves from under the finger.
  const [timeSig] = useState(useOpenSong((song) => song.timeSig));
  const [tab, setTab] = useState(initialStyle ? getStyleTab(initialStyle) : GENRES[0]);
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  useAndroidBack(isSearching, () => setQuery(null));
  const styles = useMemo(
    () => listPickerStyles([...listBuiltInStyles(), ...userStyles], { tab, query, timeSig }),
    [userStyles, tab, query, timeSig],
  );
  useFocusEffect(useCallback(() => transport.getState().stopPreview, [transport]));

  const selectStyle = useCallback(
    (styleId: string) => {
      Keyboard.dismiss();
      transport.getState().stopPreview();
      band.getState().selectStyle(styleId);
    },
    [band, transport],
  );

  const myStylesAction = {
    label: 'Open My Styles',
    onPress: () => navigation.navigate('MyStyles'),
  };
  const header = (
    <ScreenHeader
      eyebrow={`${listBuiltInStyles().length} styles · ${GENRES.length} genres`}
      title="Choose a style"
      actions={
        <>
          {isShort && hasSwitched && <StyleTimingOffer isCompact />}
          <IconButton
            variant={isSearching ? 'primary' : 'secondary'}
            icon={isSearching ? 'close' : 'magnify'}
            accessibilityLabel={isSearching ? 'Close style search' : 'Search styles'}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        </>
      }
    />
  );
  const emptyState = isSearching ? (
    <EmptyState
      icon="magnify"
      title="No styles found"
      message="Try a name, a genre, “3/4” or “free”."
    />
  ) : (
    <EmptyState
      icon="playlist-music-outline"
      title="No styles of your own yet"
      message="With Pro you can copy any style and change what each part plays."
      action={myStylesAction}
    />
  );
  const hasMyStylesFooter = !isSearching && tab === MY_STYLES_TAB && styles.length > 0;

  return (
    <SongScreen isFullWidth isCompact={isShort} header={header}>
      {isSearching ? (
        <View className="min-h-[52px] justify-center px-4">
          <SearchField
            label="Style, genre or time signature"
            autoFocus
            value={query}
            onChangeText={setQuery}
          />
        </View>
      ) : (
        <GenreRail value={tab} onChange={setTab} />
      )}
      <FlashList
        key={`${tab}:${query}:${columnCount}`}
        data={styles}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        extraData={cardWidth}
        renderItem={({ item }) => (
          <StyleCard styleId={item.id} width={cardWidth} onSelect={selectStyle} />
        )}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          hasMyStylesFooter ? <Button className="m-1" {...myStylesAction} /> : null
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingVertical: 4 }}
      />
      {!isShort && hasSwitched && <StyleTimingOffer isCompact={false} />}
    </SongScreen>
  );
}
