import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { useStores } from '../../hooks/useStores';
import { useLibraryView } from './libraryView';
import type { ListedSong } from './listLibraryItems';

interface SongMenuProps {
  item: ListedSong;
  onClose: () => void;
}

export function SongMenu({ item: { song, isDemo }, onClose }: SongMenuProps): ReactElement {
  const stores = useStores();
  const openDialog = useLibraryView((view) => view.openDialog);
  const copyActions: MenuAction[] = [
    {
      label: isDemo ? 'Copy to my songs' : 'Duplicate',
      icon: 'content-copy',
      onPress: () => stores.library.getState().duplicateSong(song.id),
    },
    {
      label: 'Share as JSON',
      icon: 'export-variant',
      onPress: () => stores.exporter.getState().shareSongJson(song.id),
    },
  ];
  const ownActions: MenuAction[] = [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => openDialog({ type: 'rename', song }),
    },
    ...copyActions,
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => openDialog({ type: 'delete', song }),
    },
  ];
  return (
    <ActionMenu
      isOpen
      title={song.title}
      actions={isDemo ? copyActions : ownActions}
      onClose={onClose}
    />
  );
}
