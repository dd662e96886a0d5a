import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { SongSummary } from '../../database/SongStore';

export type LibraryDialog = { type: 'newSong' } | { type: 'rename' | 'delete'; song: SongSummary };

/** What the user has typed or opened in the Library. */
export interface LibraryView {
  /** `null` while the search field is hidden. */
  query: string | null;
  dialog: LibraryDialog | null;
  setQuery(query: string | null): void;
  openDialog(dialog: LibraryDialog): void;
  closeDialog(): void;
}

export function createLibraryViewStore(): StoreApi<LibraryView> {
  return createStore((set) => ({
    query: null,
    dialog: null,
    setQuery: (query) => set({ query }),
    openDialog: (dialog) => set({ dialog }),
    closeDialog: () => set({ dialog: null }),
  }));
}

export const LibraryViewContext = createContext<StoreApi<LibraryView> | null>(null);

export function useLibraryView<Value>(selectValue: (view: LibraryView) => Value): Value {
  const store = useContext(LibraryViewContext);
  if (!store) throw new Error('useLibraryView was called outside LibraryProvider');
  return useStore(store, selectValue);
}
