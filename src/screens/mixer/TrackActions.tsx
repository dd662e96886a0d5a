import { useState, type ReactElement } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RenameDialog } from '../../components/RenameDialog';
import { useOpenSong, useStores } from '../../hooks/useStores';
import { deleteTrack, moveTrack, renameTrack } from '../../song/edits/trackEdits';
import { MAX_TRACK_NAME_LENGTH } from '../../song/limits';
import { countTrackNotes } from '../../song/noteSummary';
import type { Track } from '../../song/tracks';

interface TrackActionsProps {
  /** A recorded track. */
  track: Track;
  onClose(): void;
}

/** The menu of a recorded track, and the dialogs that it leads to. */
export function TrackActions({ track, onClose }: TrackActionsProps): ReactElement {
  const { editSong } = useStores().song.getState();
  const trackOrder = useOpenSong((song) => song.trackOrder);
  const noteCount = useOpenSong((song) => countTrackNotes(song, track.id));
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const index = trackOrder.indexOf(track.id);
  const [isMenuOpen, setIsMenuOpen] = useState(true);

  function confirmDelete(): void {
    onClose();
    editSong(deleteTrack(track.id));
  }

  return (
    <>
      <ActionMenu
        isOpen={isMenuOpen}
        title={track.part}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setDialog('rename') },
          {
            label: 'Move up',
            icon: 'arrow-up',
            isDisabled: index === 0,
            onPress: () => editSong(moveTrack(track.id, index - 1)),
          },
          {
            label: 'Move down',
            icon: 'arrow-down',
            isDisabled: index === trackOrder.length - 1,
            onPress: () => editSong(moveTrack(track.id, index + 1)),
          },
          {
            label: 'Delete track',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => (noteCount === 0 ? confirmDelete() : setDialog('delete')),
          },
        ]}
      />
      {dialog === 'rename' && (
        <RenameDialog
          title="Rename track"
          label="Track name"
          name={track.part}
          maxLength={MAX_TRACK_NAME_LENGTH}
          onRename={(name) => editSong(renameTrack(track.id, name))}
          onClose={onClose}
        />
      )}
      <ConfirmDialog
        isOpen={dialog === 'delete'}
        title={`Delete “${track.part}”?`}
        message={`Its ${noteCount === 1 ? 'note goes' : `${noteCount} notes go`} with it. Undo brings the track back.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={onClose}
      />
    </>
  );
}
