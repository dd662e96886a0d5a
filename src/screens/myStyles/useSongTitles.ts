import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../../hooks/useStores';
import type { SongIndexState } from '../../store/songIndexStore';

/** The titles of the own songs that use a style. */
export function useSongTitles(styleId: string): string[] {
  return useAppStore(
    'songIndex',
    useShallow(({ songs }: SongIndexState) =>
      songs.filter((song) => song.styleId === styleId).map(({ title }) => title),
    ),
  );
}
