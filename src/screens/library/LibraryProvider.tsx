import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { DeleteSongDialog } from './DeleteSongDialog';
import { LibraryViewContext, type LibraryDialog } from './libraryView';
import { NewSongDialog } from './NewSongDialog';
import { RenameSongDialog } from './RenameSongDialog';

/**
 * Holds the Library's search text and dialogs above the layout. The Library itself remounts when a
 * rotation moves it between a screen and a pane, and they must survive that.
 */
export function LibraryProvider({ children }: { children: ReactNode }): ReactElement {
  const [query, setQuery] = useState<string | null>(null);
  const [dialog, setDialog] = useState<LibraryDialog | null>(null);
  const view = useMemo(() => ({ query, setQuery, openDialog: setDialog }), [query]);
  const closeDialog = (): void => setDialog(null);
  return (
    <LibraryViewContext value={view}>
      {children}
      {dialog?.type === 'newSong' && <NewSongDialog onClose={closeDialog} />}
      {dialog?.type === 'rename' && <RenameSongDialog song={dialog.song} onClose={closeDialog} />}
      {dialog?.type === 'delete' && <DeleteSongDialog song={dialog.song} onClose={closeDialog} />}
    </LibraryViewContext>
  );
}
