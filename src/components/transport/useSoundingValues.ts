import { useShallow } from 'zustand/react/shallow';

import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { transposeKey, type Key } from '../../music/key';
import { getSongKey } from '../../song/song';

/** The speed trainer's tempo while it is on, and otherwise the song's. */
export function useSoundingTempo(): number {
  const songTempo = useOpenSong((song) => song.tempo);
  return useAppStore('transport', ({ trainerTempo }) => trainerTempo) ?? songTempo;
}

/** The song's key, moved by the key cycle. */
export function useSoundingKey(): Key {
  const keyShift = useAppStore('transport', (state) => state.keyShift);
  return transposeKey(useOpenSong(useShallow(getSongKey)), keyShift);
}
