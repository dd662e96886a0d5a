import type { ReactElement } from 'react';

import { ActionMenu } from '../../../components/ActionMenu';
import { useOpenSong, useStores } from '../../../hooks/useStores';
import { getMeter } from '../../../music/timeSignature';
import { deleteSection, moveSection } from '../../../song/edits/sectionEdits';
import { getSectionName } from '../../../song/song';
import type { SectionSpan } from '../../../song/timeline';
import type { OpenOverlay } from './Overlay';

interface SectionMenuProps {
  span: SectionSpan;
  openOverlay: OpenOverlay;
  onClose: () => void;
}

export function SectionMenu({ span, openOverlay, onClose }: SectionMenuProps): ReactElement {
  const { editor, song, transport } = useStores();
  const { sectionOrder, timeSig } = useOpenSong();
  const { section, sectionIndex, startBar, endBar } = span;
  const { editSong } = song.getState();
  return (
    <ActionMenu
      isOpen
      title={getSectionName(section)}
      onClose={onClose}
      actions={[
        {
          label: 'Play from here',
          icon: 'play',
          onPress: () => void transport.getState().playFrom(startBar * getMeter(timeSig).barTicks),
        },
        {
          label: 'Loop section',
          icon: 'repeat',
          onPress: () => transport.getState().setLoop({ startBar, endBar }),
        },
        {
          label: 'Select section',
          icon: 'selection-drag',
          onPress: () => editor.getState().selectSection(section.id),
        },
        {
          label: 'Edit section',
          description: 'Type, label, bars and repeats',
          icon: 'pencil-outline',
          onPress: () => openOverlay({ kind: 'sectionForm', sectionId: section.id }),
        },
        {
          label: 'Duplicate',
          icon: 'content-duplicate',
          onPress: () => editor.getState().duplicateSection(section.id),
        },
        {
          label: 'Move up',
          icon: 'arrow-up',
          isDisabled: sectionIndex === 0,
          onPress: () => editSong(moveSection(section.id, sectionIndex - 1)),
        },
        {
          label: 'Move down',
          icon: 'arrow-down',
          isDisabled: sectionIndex === sectionOrder.length - 1,
          onPress: () => editSong(moveSection(section.id, sectionIndex + 1)),
        },
        {
          label: 'Delete section',
          icon: 'trash-can-outline',
          isDestructive: true,
          isDisabled: sectionOrder.length === 1,
          onPress: () => editSong(deleteSection(section.id)),
        },
      ]}
    />
  );
}
