import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChordEntrySheet } from '../../components/chordEntry/ChordEntrySheet';
import { Screen } from '../../components/Screen';
import { TransportBar } from '../../components/transport/TransportBar';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';
import { ArrangementHeader } from './ArrangementHeader';
import { ChartList } from './chart/ChartList';
import { ArrangementOverlay } from './overlays/ArrangementOverlay';
import type { Overlay } from './overlays/Overlay';
import { SelectionToolbar } from './SelectionToolbar';

/**
 * Stands for the sheet's height until that is measured. It is about what the transport bar and the
 * header give up, so that the chart does not grow and mount rows that the sheet then covers.
 */
const INITIAL_SHEET_HEIGHT = 200;

/** The sheet floats over the screen. A spacer keeps the chart above it, and above the keyboard. */
function ChordEntryArea({ isOpen }: { isOpen: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(INITIAL_SHEET_HEIGHT + insets.bottom);
  return (
    <>
      {isOpen && <View style={{ height: Math.max(0, sheetHeight - insets.bottom) }} />}
      <ChordEntrySheet onHeightChange={setSheetHeight} />
    </>
  );
}

export function ArrangementScreen(): ReactElement {
  const { editor } = useStores();
  const { isShort } = usePane();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const isEntryOpen = useAppStore('editor', ({ entry }) => entry !== null);
  const selection = useAppStore('transport', (transport) => transport.selection);
  const hasHeader = !isShort || (!isEntryOpen && !selection);

  useFocusEffect(
    useCallback(() => {
      editor.getState().setChartVisible(true);
      return () => editor.getState().setChartVisible(false);
    }, [editor]),
  );

  return (
    <Screen
      isFullWidth
      header={hasHeader && <ArrangementHeader openOverlay={setOverlay} isCompact={isEntryOpen} />}
      bottomBar={isEntryOpen ? undefined : <TransportBar />}
    >
      <ChartList openOverlay={setOverlay} />
      {selection && <SelectionToolbar selection={selection} />}
      <ChordEntryArea isOpen={isEntryOpen} />
      {overlay && <ArrangementOverlay overlay={overlay} onChange={setOverlay} />}
    </Screen>
  );
}
