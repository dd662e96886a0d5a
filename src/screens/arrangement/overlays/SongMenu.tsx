import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../../components/ActionMenu';
import { useAppStore, useOpenSong, useStores } from '../../../hooks/useStores';
import { describeChordDisplay } from '../../../music/chordDisplay';
import type { OpenOverlay } from './Overlay';

interface SongMenuProps {
  openOverlay: OpenOverlay;
  onClose: () => void;
}

export function SongMenu({ openOverlay, onClose }: SongMenuProps): ReactElement {
  const navigation = useNavigation();
  const { editor, exporter } = useStores();
  const { id, title } = useOpenSong();
  const display = useAppStore('chordDisplay', (state) => state.value);
  return (
    <ActionMenu
      isOpen
      title={title}
      onClose={onClose}
      actions={[
        {
          label: 'Song details',
          icon: 'pencil-outline',
          onPress: () => openOverlay({ kind: 'details' }),
        },
        {
          label: 'Type chords',
          icon: 'keyboard-outline',
          onPress: () => editor.getState().startTyping(),
        },
        { label: 'Add section', icon: 'plus', onPress: () => openOverlay({ kind: 'addSection' }) },
        {
          label: 'Chord display',
          description: describeChordDisplay(display),
          icon: 'music-accidental-flat',
          onPress: () => openOverlay({ kind: 'chordDisplay' }),
        },
        {
          label: 'Reading view',
          icon: 'fullscreen',
          onPress: () => navigation.navigate('ReadingView'),
        },
        {
          label: 'MIDI devices',
          icon: 'midi-port',
          onPress: () => navigation.navigate('MidiDevices'),
        },
        {
          label: 'Export MIDI',
          icon: 'export-variant',
          onPress: () => navigation.navigate('Export'),
        },
        {
          label: 'Share as JSON',
          icon: 'code-json',
          onPress: () => void exporter.getState().shareSongJson(id),
        },
      ]}
    />
  );
}
