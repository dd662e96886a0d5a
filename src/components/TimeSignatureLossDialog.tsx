import type { ReactElement } from 'react';

import type { TimeSignature } from '../music/timeSignature';
import { countTimeSignatureLosses } from '../song/edits/timeSignatureEdits';
import type { Song } from '../song/song';
import { ConfirmDialog } from './ConfirmDialog';

interface TimeSignatureLossDialogProps {
  song: Song;
  timeSig: TimeSignature;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeCount(count: number, noun: string): string[] {
  return count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`];
}

/** Asks before a change to `timeSig` drops the chords and notes that do not fit. */
export function TimeSignatureLossDialog({
  song,
  timeSig,
  ...handlers
}: TimeSignatureLossDialogProps): ReactElement {
  const { chordCount, noteCount } = countTimeSignatureLosses(song, timeSig);
  const losses = [
    ...describeCount(chordCount, 'chord'),
    ...describeCount(noteCount, 'recorded note'),
  ];
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={`Change to ${timeSig}?`}
      message={`${losses.join(' and ')} won’t fit and will be removed. You can undo this.`}
      confirmLabel="Change"
      {...handlers}
    />
  );
}
