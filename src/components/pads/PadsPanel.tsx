import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePane } from '../../hooks/usePane';
import { useAppStore } from '../../hooks/useStores';
import { joinClasses } from '../joinClasses';
import { StepControls } from '../recording/StepControls';
import { DrumPads } from './DrumPads';
import { Keyboard } from './Keyboard';
import { countWhiteKeys } from './keyZones';
import { PadsToolbar } from './PadsToolbar';

const GUTTER = 8;
const SIDE_TOOLBAR_WIDTH = 164;

function getKeysHeight(windowHeight: number, isShort: boolean, hasBigKeys: boolean): number {
  if (isShort) return 80;
  return Math.round(windowHeight * (hasBigKeys ? 0.18 : 0.14));
}

/** The on-screen keyboard or drum pads with their controls. Draws nothing while closed. */
export function PadsPanel(): ReactElement | null {
  return useAppStore('performance', ({ arePadsOpen }) => arePadsOpen) ? <OpenPanel /> : null;
}

function OpenPanel(): ReactElement {
  const pane = usePane();
  const insets = useSafeAreaInsets();
  const layout = useAppStore('performance', ({ padsLayout }) => padsLayout);
  const lowestPitch = useAppStore('performance', (state) => state.lowestKeyPitch);
  const hasBigKeys = useAppStore('settings', ({ settings }) => settings.bigKeys);
  const isStepping = useAppStore(
    'performance',
    ({ isRecording, recordMode }) => isRecording && recordMode === 'step',
  );
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);

  const width = measuredWidth ?? pane.width - 2 * GUTTER;
  const height = getKeysHeight(pane.height, pane.isShort, hasBigKeys);
  const whiteKeyCount = countWhiteKeys(width, hasBigKeys);
  return (
    <View
      className={joinClasses(
        'gap-2 border-t border-outline bg-background py-2',
        pane.isShort && 'flex-row',
      )}
      style={{ paddingLeft: insets.left + GUTTER, paddingRight: insets.right + GUTTER }}
    >
      <View className="gap-2" style={pane.isShort && { width: SIDE_TOOLBAR_WIDTH }}>
        {isStepping && <StepControls isCompact={pane.isShort} />}
        <PadsToolbar
          whiteKeyCount={whiteKeyCount}
          hasLayoutChoice={!(pane.isShort && isStepping)}
        />
      </View>
      <View
        className={pane.isShort ? 'flex-1' : undefined}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setMeasuredWidth(nativeEvent.layout.width)
        }
      >
        {layout === 'keys' ? (
          <Keyboard
            lowestPitch={lowestPitch}
            whiteKeyCount={whiteKeyCount}
            width={width}
            height={height}
          />
        ) : (
          <DrumPads width={width} height={height} />
        )}
      </View>
    </View>
  );
}
