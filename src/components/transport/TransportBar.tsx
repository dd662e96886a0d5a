import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePane } from '../../hooks/usePane';
import { PadsPanel } from '../pads/PadsPanel';
import { Sheet } from '../Sheet';
import { ChordReadout } from './ChordReadout';
import { KeySettings } from './KeySettings';
import { PositionDisplay } from './PositionDisplay';
import { PracticeSettings } from './PracticeSettings';
import { ProgressLine } from './ProgressLine';
import { StatusRow } from './StatusRow';
import { TempoSettings } from './TempoSettings';
import { TransportControls, type TransportSheetName } from './TransportControls';
import { TransportTools } from './TransportTools';

interface TransportBarProps {
  /** Only the row of tiles, for a screen that needs the height and shows the position itself. */
  isCompact?: boolean;
}

/** The controls at the bottom of every song screen, under the keyboard and pads. */
export function TransportBar({ isCompact = false }: TransportBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, isShort, isWide } = usePane();
  const isFocused = useIsFocused();
  const [sheetName, setSheetName] = useState<TransportSheetName | null>(null);
  const safeWidth = width - insets.left - insets.right;
  const gutter = safeWidth < 380 ? 8 : 12;

  const closeSheet = (): void => setSheetName(null);
  const openPractice = (): void => setSheetName('practice');
  const tools = <TransportTools onOpenPractice={openPractice} />;

  function renderRows(): ReactElement {
    if (isCompact) {
      return (
        <>
          <StatusRow />
          <TransportControls isSpacious={isWide} className="pt-1" onOpenSheet={setSheetName} />
        </>
      );
    }
    if (isShort) {
      return (
        <>
          <View className="flex-row items-center gap-3 pl-1">
            <View className="w-[132px] flex-row">
              <ChordReadout />
            </View>
            <View className="min-w-[120px] flex-1">
              <ProgressLine />
            </View>
            <StatusRow className="max-w-[52%] shrink" />
            <PositionDisplay />
          </View>
          <View className="flex-row items-center gap-2">
            <TransportControls isSpacious={isWide} className="flex-1" onOpenSheet={setSheetName} />
            {tools}
          </View>
        </>
      );
    }
    return (
      <>
        <StatusRow />
        <View className="flex-row items-center gap-1 pl-1">
          <ChordReadout />
          <PositionDisplay />
          {tools}
        </View>
        <ProgressLine />
        <TransportControls isSpacious={isWide} onOpenSheet={setSheetName} />
      </>
    );
  }

  return (
    <>
      {isFocused && <PadsPanel />}
      <View
        role="toolbar"
        aria-label="Transport"
        className="rounded-t-transport border border-b-0 border-outline bg-surface"
        style={{
          paddingTop: isShort ? 2 : 8,
          paddingLeft: insets.left + gutter,
          paddingRight: insets.right + gutter,
          paddingBottom: Math.max(insets.bottom, isShort ? 6 : 12),
        }}
      >
        {renderRows()}
      </View>
      <Sheet isOpen={sheetName === 'tempo'} title="Tempo" maxWidth={480} onClose={closeSheet}>
        <TempoSettings />
      </Sheet>
      <Sheet isOpen={sheetName === 'key'} title="Transpose" maxWidth={480} onClose={closeSheet}>
        <KeySettings />
      </Sheet>
      <Sheet isOpen={sheetName === 'practice'} title="Practice" onClose={closeSheet}>
        <PracticeSettings />
      </Sheet>
    </>
  );
}
