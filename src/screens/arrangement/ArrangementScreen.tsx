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

export function ArrangementScreen(): ReactElement {
  const { editor } = useStores();
  const { isShort } = usePane();
  const insets = useSafeAreaInsets();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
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
      {/* The sheet floats over the screen. This keeps the chart above it, and above the keyboard. */}
      {isEntryOpen && <View style={{ height: Math.max(0, sheetHeight - insets.bottom) }} />}
      <ChordEntrySheet onHeightChange={setSheetHeight} />
      {overlay && <ArrangementOverlay overlay={overlay} onChange={setOverlay} />}
    </Screen>
  );
}
