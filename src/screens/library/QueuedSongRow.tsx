import { useFlashListContext } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useQueuedValue } from '../../hooks/useQueuedValue';
import type { ListedSong } from './listLibraryItems';
import { SongRow } from './SongRow';

/** The height of a row with a one-line title, and the gap below it. */
const USUAL_ROW_HEIGHT = 78;

interface QueuedSongRowProps {
  item: ListedSong;
  index: number;
  onOpenMenu: (item: ListedSong) => void;
}

/** Drawn in its turn. Until then it keeps the height that the list has for `index`. */
export function QueuedSongRow({ item, index, onOpenMenu }: QueuedSongRowProps): ReactElement {
  const { song, isDemo } = item;
  const drawnItem = useQueuedValue<ListedSong | null>(
    useMemo(() => ({ song, isDemo }), [song, isDemo]),
    null,
  );
  const layout = useFlashListContext()?.getRef()?.getLayout(index);
  const reservedHeight = layout?.isHeightMeasured ? layout.height : USUAL_ROW_HEIGHT;
  const isDrawn = drawnItem?.song.id === song.id;
  return (
    <View cssInterop={false} style={isDrawn ? undefined : { height: reservedHeight }}>
      {drawnItem && (
        <SongRow song={drawnItem.song} isDemo={drawnItem.isDemo} onOpenMenu={onOpenMenu} />
      )}
    </View>
  );
}
