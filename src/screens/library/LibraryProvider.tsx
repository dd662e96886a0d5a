import { useState, type ReactElement, type ReactNode } from 'react';

import { DeleteSongDialog } from './DeleteSongDialog';
import { createLibraryViewStore, LibraryViewContext, useLibraryView } from './libraryView';
import { NewSongDialog } from './NewSongDialog';
import { RenameSongDialog } from './RenameSongDialog';

function OpenDialog(): ReactElement | null {
  const dialog = useLibraryView((view) => view.dialog);
  const closeDialog = useLibraryView((view) => view.closeDialog);
  if (!dialog) return null;
  switch (dialog.type) {
    case 'newSong':
      return <NewSongDialog onClose={closeDialog} />;
    case 'rename':
      return <RenameSongDialog song={dialog.song} onClose={closeDialog} />;
    case 'delete':
      return <DeleteSongDialog song={dialog.song} onClose={closeDialog} />;
  }
}

/**
 * Holds the Library's search text and dialogs above the layout. The Library itself remounts when a
 * rotation moves it between a screen and a pane, and they must survive that.
 */
export function LibraryProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createLibraryViewStore);
  return (
    <LibraryViewContext value={store}>
      {children}
      <OpenDialog />
    </LibraryViewContext>
  );
}
