import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ChordEntrySheet } from '../../components/chordEntry/ChordEntrySheet';
import { QueuedMount } from '../../components/QueuedMount';
import { Screen } from '../../components/Screen';
import { TransportBar } from '../../components/transport/TransportBar';
import { usePane } from '../../hooks/usePane';
import { useQueuedValue } from '../../hooks/useQueuedValue';
import { useAppStore, useStores } from '../../hooks/useStores';
import { ArrangementHeader } from './ArrangementHeader';
import { ChartList } from './chart/ChartList';
import { ArrangementOverlay } from './overlays/ArrangementOverlay';
import type { Overlay } from './overlays/Overlay';
import { SelectionToolbar } from './SelectionToolbar';

const ArrangementLayout = memo(function ArrangementLayout({
  isEntryOpen,
}: {
  isEntryOpen: boolean;
}): ReactElement {
  const { isShort } = usePane();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const selection = useAppStore('transport', (transport) => transport.selection);
  const hasHeader = !isShort || (!isEntryOpen && !selection);

  return (
    <Screen
      isFullWidth
      isEdgeToEdge
      header={
        hasHeader && (
          <QueuedMount>
            <ArrangementHeader openOverlay={setOverlay} isCompact={isEntryOpen} />
          </QueuedMount>
        )
      }
      bottomBar={
        isEntryOpen ? undefined : (
          <QueuedMount>
            <TransportBar />
          </QueuedMount>
        )
      }
    >
      <QueuedMount>
        <ChartList openOverlay={setOverlay} />
      </QueuedMount>
      {selection && <SelectionToolbar selection={selection} />}
      <QueuedMount>
        <ChordEntrySheet isOpen={isEntryOpen} />
      </QueuedMount>
      {overlay && <ArrangementOverlay overlay={overlay} onChange={setOverlay} />}
    </Screen>
  );
});

export function ArrangementScreen(): ReactElement {
  const { editor } = useStores();
  const hasEntry = useAppStore('editor', ({ entry }) => entry !== null);
  const isEntryOpen = useQueuedValue(hasEntry);
  // Dismisses another field's keyboard on opening, and the sheet's own on closing.
  useEffect(() => Keyboard.dismiss(), [hasEntry]);
  useFocusEffect(
    useCallback(() => {
      editor.getState().setChartVisible(true);
      return () => editor.getState().setChartVisible(false);
    }, [editor]),
  );
  return <ArrangementLayout isEntryOpen={isEntryOpen} />;
}
