import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { usePane } from '../../hooks/usePane';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { Chip } from '../Chip';
import { IconChip } from '../IconChip';
import { joinClasses } from '../joinClasses';
import { DivisionChip } from '../recording/DivisionChip';
import { describeDivision } from '../recording/divisionNames';
import type { PianoRollProps } from './PianoRollProps';
import type { NoteEditor } from './useNoteEditor';

const QUANTIZE_CHIP_MIN_WIDTH = 385;
const ALL_CHIPS_MIN_WIDTH = 600;
/** In a short window the toolbar also holds the screen's title and buttons. */
const HEADER_WIDTH = 260;

interface RollToolbarProps {
  roll: PianoRollProps;
  editor: NoteEditor;
  onAddNote(): void;
  onEditNotes(): void;
  onAdjustView(): void;
}

export function RollToolbar({
  roll,
  editor,
  onAddNote,
  onEditNotes,
  onAdjustView,
}: RollToolbarProps): ReactElement {
  const { width, isShort } = usePane();
  const usableWidth = (width - (isShort ? HEADER_WIDTH : 0)) / useWindowDimensions().fontScale;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isEmpty = roll.notes.length === 0;
  const hasNoSelection = editor.selectedNotes.length === 0;

  const listActions = (): MenuAction[] => [
    {
      label: 'Edit notes',
      description: 'Time, pitch, length and velocity',
      icon: 'pencil-outline',
      isDisabled: isEmpty,
      onPress: onEditNotes,
    },
    {
      label: 'Select all',
      icon: 'select-all',
      isDisabled: isEmpty,
      onPress: () => editor.select(roll.notes),
    },
    { label: 'Copy', icon: 'content-copy', isDisabled: hasNoSelection, onPress: editor.copy },
    {
      label: 'Paste at the cursor',
      description: 'Tap the ruler to move the cursor',
      icon: 'content-paste',
      isDisabled: !editor.canPaste,
      onPress: editor.paste,
    },
    {
      label: 'Duplicate',
      icon: 'content-duplicate',
      isDisabled: hasNoSelection,
      onPress: editor.duplicate,
    },
    {
      label: `Quantize ${hasNoSelection ? 'all' : 'selection'} to ${describeDivision(roll.division, roll.timeSig)}`,
      icon: 'format-horizontal-align-left',
      isDisabled: isEmpty,
      onPress: editor.quantize,
    },
    ...(roll.listMenuActions?.(editor) ?? []),
    { label: 'Add a note at the cursor', icon: 'music-note-plus', onPress: onAddNote },
    { label: 'Scroll and zoom', icon: 'magnify-plus-outline', onPress: onAdjustView },
  ];
  return (
    <View className={joinClasses('flex-row items-center gap-1.5 px-2', isShort ? 'py-1' : 'pb-2')}>
      <View className="flex-1 flex-row items-center gap-1.5">{roll.toolbarStart}</View>
      <DivisionChip
        name="Grid"
        icon="magnet"
        timeSig={roll.timeSig}
        division={roll.division}
        onChange={roll.onChangeDivision}
      />
      {usableWidth >= QUANTIZE_CHIP_MIN_WIDTH && (
        <Chip label="Quantize" isDisabled={isEmpty} onPress={editor.quantize} />
      )}
      {usableWidth >= ALL_CHIPS_MIN_WIDTH && (
        <>
          <IconChip
            icon="pencil-outline"
            accessibilityLabel="Edit notes"
            isDisabled={isEmpty}
            onPress={onEditNotes}
          />
          <IconChip
            icon="content-copy"
            accessibilityLabel="Copy"
            isDisabled={hasNoSelection}
            onPress={editor.copy}
          />
          <IconChip
            icon="content-paste"
            accessibilityLabel="Paste at the cursor"
            isDisabled={!editor.canPaste}
            onPress={editor.paste}
          />
        </>
      )}
      <IconChip
        icon="trash-can-outline"
        accessibilityLabel="Delete notes"
        isDisabled={hasNoSelection}
        onPress={editor.deleteSelection}
      />
      <IconChip
        icon="dots-horizontal"
        accessibilityLabel="Note actions"
        onPress={() => setIsMenuOpen(true)}
      />
      {roll.toolbarEnd}
      <ActionMenu
        isOpen={isMenuOpen}
        title={hasNoSelection ? 'Notes' : `${editor.selectedNotes.length} selected`}
        actions={isMenuOpen ? listActions() : []}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}
