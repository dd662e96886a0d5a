import { createContext, useContext } from 'react';

import type { SongSummary } from '../../database/SongStore';

export type LibraryDialog = { type: 'newSong' } | { type: 'rename' | 'delete'; song: SongSummary };

/** What the user has typed or opened in the Library. */
export interface LibraryView {
  /** `null` while the search field is hidden. */
  query: string | null;
  setQuery(query: string | null): void;
  openDialog(dialog: LibraryDialog): void;
}

export const LibraryViewContext = createContext<LibraryView | null>(null);

export function useLibraryView(): LibraryView {
  const view = useContext(LibraryViewContext);
  if (!view) throw new Error('useLibraryView was called outside LibraryProvider');
  return view;
}
