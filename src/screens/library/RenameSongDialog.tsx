import type { ReactElement } from 'react';

import { RenameDialog } from '../../components/RenameDialog';
import type { SongSummary } from '../../database/SongStore';
import { useStores } from '../../hooks/useStores';
import { MAX_TITLE_LENGTH } from '../../song/limits';

interface RenameSongDialogProps {
  song: SongSummary;
  onClose: () => void;
}

export function RenameSongDialog({ song, onClose }: RenameSongDialogProps): ReactElement {
  const { renameSong } = useStores().library.getState();
  return (
    <RenameDialog
      title="Rename song"
      label="Title"
      name={song.title}
      maxLength={MAX_TITLE_LENGTH}
      onRename={(title) => void renameSong(song.id, title)}
      onClose={onClose}
    />
  );
}
