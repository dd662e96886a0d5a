import { useState, type ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RenameDialog } from '../../components/RenameDialog';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { Style } from '../../song/style';
import { MAX_STYLE_NAME_LENGTH } from '../../song/styleLimits';
import { getBaseStyle } from '../../store/styleStore';
import { useSongTitles } from './useSongTitles';

interface DeleteStyleDialogProps {
  style: Style;
  onClose(): void;
}

function DeleteStyleDialog({ style, onClose }: DeleteStyleDialogProps): ReactElement {
  const { deleteUserStyle } = useStores().styles.getState();
  const songTitles = useSongTitles(style.id);
  const baseStyle = getBaseStyle(style);
  const users =
    songTitles.length === 1 ? `“${songTitles[0]}” uses` : `${songTitles.length} songs use`;
  const usage =
    songTitles.length === 0
      ? 'No song uses it.'
      : `${users} it, and will play ${baseStyle.name} instead.`;
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={`Delete “${style.name}”?`}
      message={`${usage} This cannot be undone.`}
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void deleteUserStyle(style.id);
      }}
    />
  );
}

interface StyleMenuProps {
  /** `null` while the menu is closed. */
  style: Style | null;
  onEdit(styleId: string): void;
  onClose(): void;
}

/** A user style's menu, and the dialogs that its entries lead to. */
export function StyleMenu({ style, onEdit, onClose }: StyleMenuProps): ReactElement {
  const { myStyles, band, access } = useStores();
  const songTitle = useAppStore('song', ({ song }) =>
    song?.styleId === style?.id ? undefined : song?.title,
  );
  const [renamedStyle, setRenamedStyle] = useState<Style | null>(null);
  const [deletedStyle, setDeletedStyle] = useState<Style | null>(null);

  function listActions(menuStyle: Style): MenuAction[] {
    const { id } = menuStyle;
    const applyAction: MenuAction = {
      label: `Use in “${songTitle}”`,
      icon: 'music',
      onPress: () => band.getState().selectStyle(id),
    };
    return [
      { label: 'Edit', icon: 'pencil-outline', onPress: () => onEdit(id) },
      ...(songTitle === undefined ? [] : [applyAction]),
      {
        label: 'Rename',
        icon: 'form-textbox',
        onPress: () =>
          access.getState().requireFeature('myStyles', () => setRenamedStyle(menuStyle)),
      },
      {
        label: 'Duplicate',
        icon: 'content-copy',
        onPress: () => myStyles.getState().copyStyle(id),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setDeletedStyle(menuStyle),
      },
    ];
  }

  return (
    <>
      {style && (
        <ActionMenu isOpen title={style.name} actions={listActions(style)} onClose={onClose} />
      )}
      {renamedStyle && (
        <RenameDialog
          title="Rename style"
          label="Name"
          name={renamedStyle.name}
          maxLength={MAX_STYLE_NAME_LENGTH}
          onRename={(name) => myStyles.getState().renameStyle(renamedStyle.id, name)}
          onClose={() => setRenamedStyle(null)}
        />
      )}
      {deletedStyle && (
        <DeleteStyleDialog style={deletedStyle} onClose={() => setDeletedStyle(null)} />
      )}
    </>
  );
}
