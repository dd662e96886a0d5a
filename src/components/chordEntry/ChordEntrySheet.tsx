import { memo, type ReactElement } from 'react';

import { usePane } from '../../hooks/usePane';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import type { EntrySlot } from '../../store/editor/editorState';
import { Sheet } from '../Sheet';
import { ChordPad } from './ChordPad';
import { ChordTyping } from './ChordTyping';
import { findEntryTarget } from './entryTarget';

const HORIZONTAL_PADDING = 12;

/** It takes its slot as props, so that it keeps its content while the sheet slides away. */
function EntryContent({
  entry,
  isTyping,
}: {
  entry: EntrySlot;
  isTyping: boolean;
}): ReactElement | null {
  const target = findEntryTarget(useOpenSong(), entry);
  const width = usePane().width - 2 * HORIZONTAL_PADDING;
  if (!target) return null;
  return isTyping ? (
    <ChordTyping target={target} width={width} />
  ) : (
    <ChordPad target={target} width={width} />
  );
}

interface ChordEntrySheetProps {
  /** Reports the sheet's height, so that the chart can stay clear of it. */
  onHeightChange: (height: number) => void;
}

/** Open while the editor has an entry slot. The chart above it stays usable. */
export const ChordEntrySheet = memo(function ChordEntrySheet({
  onHeightChange,
}: ChordEntrySheetProps): ReactElement {
  const { editor } = useStores();
  const entry = useAppStore('editor', (state) => state.entry);
  const isTyping = useAppStore('editor', (state) => state.isTyping);
  return (
    <Sheet
      isOpen={entry !== null}
      isModal={false}
      maxWidth={usePane().width}
      contentClassName="px-3 pb-3"
      onHeightChange={onHeightChange}
      onClose={() => editor.getState().closeEntry()}
    >
      {entry && <EntryContent entry={entry} isTyping={isTyping} />}
    </Sheet>
  );
});
