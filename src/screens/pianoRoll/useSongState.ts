import { useLayoutEffect, useState } from 'react';

import { useStores } from '../../hooks/useStores';
import type { Song } from '../../song/song';

/**
 * The open song as React state. Unlike with `useOpenSong`, whose renders are always synchronous,
 * an edit made inside `startTransition` renders in time slices.
 */
export function useSongState(): Song {
  const store = useStores().song;
  const [song, setSong] = useState(store.getState().song);

  useLayoutEffect(() => {
    function copySong(): void {
      const newSong = store.getState().song;
      if (newSong) setSong(newSong);
    }

    copySong();
    return store.subscribe(copySong);
  }, [store]);

  if (!song) throw new Error('useSongState was called while no song is open');
  return song;
}
