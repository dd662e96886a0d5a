import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { SongSummary } from '../../database/SongStore';
import { useStores } from '../../hooks/useStores';

interface DeleteSongDialogProps {
  song: SongSummary;
  onClose: () => void;
}

export function DeleteSongDialog({ song, onClose }: DeleteSongDialogProps): ReactElement {
  const stores = useStores();
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={`Delete “${song.title}”?`}
      message="This can’t be undone, and this device holds the only copy. Share it as a file first if you may want it back."
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void stores.library.getState().deleteSong(song.id);
      }}
    >
      <Button
        icon="export-variant"
        label="Share as JSON"
        onPress={() => stores.exporter.getState().shareSongJson(song.id)}
      />
    </ConfirmDialog>
  );
}
