import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { DrumPatternArtwork } from '../../components/DrumPatternArtwork';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { joinClasses } from '../../components/joinClasses';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getDefaultStyle } from '../../formats/style/builtInStyles';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';
import { formatModifiedDate } from './formatModifiedDate';
import type { ListedSong } from './listLibraryItems';

const TILE_SIZE = 52;

interface SongRowProps extends ListedSong {
  onOpenMenu: (item: ListedSong) => void;
}

export const SongRow = memo(function SongRow({
  song,
  isDemo,
  onOpenMenu,
}: SongRowProps): ReactElement {
  const stores = useStores();
  const { hasLibraryPane } = usePane();
  const isShown = useAppStore('song', ({ songId }) => hasLibraryPane && songId === song.id);
  const style =
    useAppStore('styles', (state) => state.findStyle(song.styleId)) ??
    getDefaultStyle(song.timeSig);
  const date = isDemo ? '' : formatModifiedDate(song.updatedAt, new Date());
  const openMenu = (): void => {
    Keyboard.dismiss();
    onOpenMenu({ song, isDemo });
  };
  return (
    <View
      className={joinClasses(
        'mb-2 flex-row items-center rounded-card border',
        isShown ? 'border-primary bg-surfaceRaised' : 'border-outline bg-surface',
      )}
    >
      <Touchable
        accessibilityLabel={`Open ${song.title}`}
        accessibilityHint={`${style.name}, ${song.tempo} bpm. ${date}`}
        aria-selected={isShown}
        className="flex-1 flex-row items-center gap-3 py-2 pl-2"
        onPress={() => {
          Keyboard.dismiss();
          void stores.library.getState().showSong(song.id);
        }}
        onLongPress={openMenu}
      >
        <DrumPatternArtwork style={style} width={TILE_SIZE} height={TILE_SIZE} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {song.title}
          </Text>
          <View className={hasLibraryPane ? undefined : 'flex-row flex-wrap gap-x-2'}>
            <Text variant="meta" numberOfLines={2}>{`${style.name} · ${song.tempo}\u00a0bpm`}</Text>
            {date !== '' && (
              <View className="flex-row items-center gap-1">
                <Icon name="clock-outline" size={11} color="textSecondary" />
                <Text variant="meta">{date}</Text>
              </View>
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        accessibilityLabel={`Actions for ${song.title}`}
        onPress={openMenu}
      />
    </View>
  );
});
