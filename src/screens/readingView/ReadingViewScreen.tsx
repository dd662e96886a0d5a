import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChordDisplaySheet } from '../../components/chart/ChordDisplaySheet';
import { Screen } from '../../components/Screen';
import { TransportBar } from '../../components/transport/TransportBar';
import { usePane } from '../../hooks/usePane';
import { useAppStore } from '../../hooks/useStores';
import { clamp } from '../../music/units';
import { DiagramPanel } from './DiagramPanel';
import { ReadingChart } from './ReadingChart';
import { ReadingHeader } from './ReadingHeader';
import { useAutoHidingControls } from './useAutoHidingControls';

/** The chart alone, for a music stand. The transport floats over it and hides while the band plays. */
export function ReadingViewScreen(): ReactElement {
  const pane = usePane();
  const insets = useSafeAreaInsets();
  const controls = useAutoHidingControls();
  const [isDisplayOpen, setIsDisplayOpen] = useState(false);
  const [{ width, height }, setSize] = useState({
    width: pane.width - insets.left - insets.right,
    height: pane.height,
  });
  const instrument = useAppStore('chordDisplay', ({ value }) => value.diagramInstrument);
  const hasDiagrams = instrument !== 'none';
  const isLandscape = width > height;
  const panelWidth = hasDiagrams && isLandscape ? clamp(width * 0.24, 180, 280) : 0;
  const panelHeight = hasDiagrams && !isLandscape ? clamp(width * 0.26, 128, 200) : 0;

  return (
    <View className="flex-1">
      <Screen
        isFullWidth
        header={
          <ReadingHeader
            hasControls={controls.isVisible}
            onToggleControls={controls.toggle}
            onOpenDisplay={() => setIsDisplayOpen(true)}
          />
        }
      >
        <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          <View className={isLandscape ? 'absolute flex-row-reverse' : 'absolute'}>
            {hasDiagrams && (
              <DiagramPanel
                instrument={instrument}
                width={panelWidth || width}
                height={panelHeight || height}
              />
            )}
            <ReadingChart
              width={width - panelWidth}
              height={height - panelHeight}
              onPress={controls.toggle}
            />
          </View>
        </View>
      </Screen>
      {controls.isVisible && (
        <View
          className="absolute inset-x-0 bottom-0"
          onTouchStart={controls.keepVisible}
          onTouchEnd={controls.keepVisible}
        >
          <TransportBar isCompact={pane.isShort} />
        </View>
      )}
      <ChordDisplaySheet isOpen={isDisplayOpen} onClose={() => setIsDisplayOpen(false)} />
    </View>
  );
}
