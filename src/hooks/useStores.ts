import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Song } from '../song/song';
import type { Stores } from '../store/createStores';

type StoreName = {
  [Name in keyof Stores]: Stores[Name] extends { getState(): unknown } ? Name : never;
}[keyof Stores];

export const StoresContext = createContext<Stores | null>(null);

/** Returns the stores without subscribing, for actions: `stores.song.getState().undo()`. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext');
  return stores;
}

/** Subscribes to part of one store. `selectValue` must return a stable value, or use `useShallow`. */
export function useAppStore<Name extends StoreName, Value>(
  name: Name,
  selectValue: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  const store = useStores()[name] as unknown as StoreApi<ExtractState<Stores[Name]>>;
  return useStore<typeof store, Value>(store, selectValue);
}

/** Subscribes to the open song, or to part of it. Only for song screens, which mount with a song. */
export function useOpenSong(): Song;
export function useOpenSong<Value>(selectValue: (song: Song) => Value): Value;
export function useOpenSong(selectValue = (song: Song): unknown => song): unknown {
  return useAppStore('song', ({ song }) => {
    if (!song) throw new Error('useOpenSong was called while no song is open');
    return selectValue(song);
  });
}
