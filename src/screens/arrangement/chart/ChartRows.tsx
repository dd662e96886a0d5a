import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';

import { SongBanners } from '../SongBanners';
import type { ChartItem } from './chartItems';
import { ChartRow } from './ChartRow';
import type { ChartListRef } from './listGeometry';

const DRAW_DISTANCE = 130;
/** A section's header and a line of bars. */
const INITIAL_ITEM_COUNT = 2;
const CONTENT_STYLE = { paddingBottom: 16 };
/** Reordering must not move the viewport along with the row that happened to be first. */
const FIXED_SCROLL_POSITION = { disabled: true };

function renderItem({ item }: ListRenderItemInfo<ChartItem>): ReactElement {
  return <ChartRow item={item} />;
}

const getItemKey = (item: ChartItem): string => item.key;
const getItemType = (item: ChartItem): string => item.kind;

interface ChartRowsProps {
  listRef: Ref<ChartListRef>;
  items: ChartItem[];
  onUserScroll: () => void;
}

/**
 * The list first measures one row of each main kind. Without those estimates it would find the
 * visible rows by several layouts in one task.
 */
export function ChartRows({ listRef, items, onUserScroll }: ChartRowsProps): ReactElement {
  const [initialItems, setInitialItems] = useState<ChartItem[] | null>(() =>
    items.slice(0, INITIAL_ITEM_COUNT),
  );
  const clearInitialItems = useCallback(() => setInitialItems(null), []);
  return (
    <FlashList
      ref={listRef}
      data={initialItems ?? items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={SongBanners}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      onLoad={clearInitialItems}
      onScrollBeginDrag={onUserScroll}
    />
  );
}
