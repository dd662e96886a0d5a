import type { FlashListRef } from '@shopify/flash-list';

import { clamp } from '../../../music/units';
import type { ChartItem } from './chartItems';

export type ChartListRef = FlashListRef<ChartItem>;

/** The vertical extent of an item, measured from the top of the list's viewport. */
export interface ItemBounds {
  top: number;
  bottom: number;
}

export function getItemBounds(list: ChartListRef, index: number): ItemBounds | null {
  const layout = list.getLayout(index);
  if (!layout) return null;
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return { top, bottom: top + layout.height };
}

/** The index of the visible item at `y`, or of the nearest one, up to `lastIndex`. */
export function findItemIndex(list: ChartListRef, y: number, lastIndex: number): number {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  let index = Math.max(0, startIndex);
  while (index < endIndex && (getItemBounds(list, index)?.bottom ?? Infinity) <= y) index++;
  return clamp(index, 0, lastIndex);
}

export function scrollListBy(list: ChartListRef, distance: number, animated: boolean): void {
  list.scrollToOffset({
    offset: Math.max(0, list.getAbsoluteLastScrollOffset() + distance),
    animated,
  });
}
