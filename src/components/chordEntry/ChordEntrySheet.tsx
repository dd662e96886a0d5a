import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { usePane } from '../../hooks/usePane';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import type { Song } from '../../song/song';
import type { EditorState, EntrySlot } from '../../store/editor/editorState';
import { DockedSheet } from '../DockedSheet';
import { ChordFormProvider } from './ChordFormProvider';
import { ChordPad } from './ChordPad';
import { ChordTyping } from './ChordTyping';
import { findEntryTarget } from './entryTarget';

const PADDING = 12;

interface EntryContentProps {
  song: Song;
  entry: EntrySlot;
  isTyping: boolean;
}

const EntryContent = memo(function EntryContent({
  song,
  entry,
  isTyping,
}: EntryContentProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const width = usePane().width - insets.left - insets.right - 2 * PADDING;
  const target = findEntryTarget(song, entry);
  if (!target) return null;
  return (
    <View style={{ paddingHorizontal: PADDING, paddingBottom: PADDING }}>
      {isTyping ? (
        <ChordTyping target={target} width={width} />
      ) : (
        <ChordPad target={target} width={width} />
      )}
    </View>
  );
});

/** The editor's slot and mode. Once entry has closed, the last ones, for the sheet to slide away. */
function useLastEntry(): Pick<EditorState, 'entry' | 'isTyping'> {
  const current = useAppStore(
    'editor',
    useShallow(({ entry, isTyping }) => ({ entry, isTyping })),
  );
  const [last, setLast] = useState(current);
  if (current.entry && current !== last) setLast(current);
  return last;
}

/** A tap changes the chart and sounds its chord first. The keys follow in a deferred render. */
function DeferredContent(): ReactElement | null {
  const song = useDeferredValue(useOpenSong());
  const { entry, isTyping } = useDeferredValue(useLastEntry());
  return entry && <EntryContent song={song} entry={entry} isTyping={isTyping} />;
}

/** The keys for the editor's entry slot. The chart above them stays usable. */
export const ChordEntrySheet = memo(function ChordEntrySheet({
  isOpen,
}: {
  isOpen: boolean;
}): ReactElement {
  const { closeEntry } = useStores().editor.getState();
  return (
    <ChordFormProvider>
      <DockedSheet isOpen={isOpen} onClose={closeEntry}>
        <DeferredContent />
      </DockedSheet>
    </ChordFormProvider>
  );
});
