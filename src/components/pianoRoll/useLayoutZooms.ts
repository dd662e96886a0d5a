import { useState } from 'react';
import {
  makeMutable,
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { Viewport } from './viewport';

/** Also the greatest number of frames for which a bar's layout lags behind the viewport. */
export const BAR_GROUP_COUNT = 6;

export interface Zoom {
  tickWidth: number;
  rowHeight: number;
}

/** The zoom at which bars are laid out, indexed by `barIndex % BAR_GROUP_COUNT`. */
export type LayoutZooms = readonly SharedValue<Zoom>[];

function isSameZoom(first: Zoom, second: Zoom): boolean {
  'worklet';
  return first.tickWidth === second.tickWidth && first.rowHeight === second.rowHeight;
}

/** Follows the viewport's zoom with one group of bars per frame, which bounds a frame's layout. */
export function useLayoutZooms({ tickWidth, rowHeight }: Viewport, initialZoom: Zoom): LayoutZooms {
  const [layoutZooms] = useState(() =>
    Array.from({ length: BAR_GROUP_COUNT }, () => makeMutable(initialZoom)),
  );
  const isUpdating = useSharedValue(false);

  function updateGroups(groupIndex: number): void {
    'worklet';
    const zoom = { tickWidth: tickWidth.get(), rowHeight: rowHeight.get() };
    layoutZooms[groupIndex]?.set(zoom);
    if (layoutZooms.every((layoutZoom) => isSameZoom(layoutZoom.get(), zoom)))
      isUpdating.set(false);
    else requestAnimationFrame(() => updateGroups((groupIndex + 1) % BAR_GROUP_COUNT));
  }

  useAnimatedReaction(
    () => [tickWidth.get(), rowHeight.get()],
    () => {
      if (isUpdating.get()) return;
      isUpdating.set(true);
      requestAnimationFrame(() => updateGroups(0));
    },
    [],
  );
  return layoutZooms;
}
