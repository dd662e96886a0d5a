import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useQueuedValue } from '../../hooks/useQueuedValue';
import type { ListedSong } from './listLibraryItems';
import { SongRow } from './SongRow';

/** The height of a row with a one-line title, and the gap below it. */
const ESTIMATED_ROW_HEIGHT = 78;

interface QueuedSongRowProps {
  item: ListedSong;
  index: number;
  onOpenMenu: (item: ListedSong) => void;
}

/** Renders `item` through the queue. Until then it has the list's stored height for `index`. */
export function QueuedSongRow({ item, index, onOpenMenu }: QueuedSongRowProps): ReactElement {
  const renderedItem = useQueuedValue<ListedSong | null>(item, null);
  const layout = useFlashListContext()?.getRef()?.getLayout(index);
  const reservedHeight = layout?.isHeightMeasured ? layout.height : ESTIMATED_ROW_HEIGHT;
  const isRendered = renderedItem?.song.id === item.song.id;
  return (
    <View cssInterop={false} style={isRendered ? undefined : { height: reservedHeight }}>
      {renderedItem && (
        <SongRow song={renderedItem.song} isDemo={renderedItem.isDemo} onOpenMenu={onOpenMenu} />
      )}
    </View>
  );
}
