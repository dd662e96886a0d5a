import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PadsToggle } from '../../components/recording/PadsToggle';
import { SongUndoButtons } from '../../components/SongUndoButtons';
import { PositionDisplay } from '../../components/transport/PositionDisplay';
import { usePane } from '../../hooks/usePane';
import { useAppStore } from '../../hooks/useStores';

/** In a short window, the header shares its row with the toolbar. Scaled by the font scale. */
const SHARED_ROW_POSITION_MIN_WIDTH = 760;

/**
 * What the compact transport bar leaves out. Without room for the position, a count-in is drawn in
 * the width of the undo buttons, so that nothing moves.
 */
export function HeaderActions(): ReactElement {
  const { width, isWide, isShort } = usePane();
  const { fontScale } = useWindowDimensions();
  const isCountingIn = useAppStore('transport', ({ status }) => status === 'countIn');
  const hasPosition = isShort ? width / fontScale >= SHARED_ROW_POSITION_MIN_WIDTH : isWide;
  return (
    <>
      {hasPosition && <PositionDisplay />}
      {isCountingIn && !hasPosition ? (
        <View className="w-[88px] items-center">
          <PositionDisplay />
        </View>
      ) : (
        <SongUndoButtons />
      )}
      <PadsToggle />
    </>
  );
}
