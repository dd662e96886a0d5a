import { memo, type ReactElement } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';
import type { PanAction } from './useRollPan';
import { isTickVisible, revealTick, type Viewport } from './viewport';

interface OverlayProps {
  viewport: Viewport;
  panAction: SharedValue<PanAction>;
}

interface PlayheadProps extends OverlayProps {
  tick: SharedValue<number>;
  /** Turns the page when the playhead leaves the view, unless a finger is down. */
  isFollowed: boolean;
}

export const Playhead = memo(function Playhead({
  viewport,
  panAction,
  tick,
  isFollowed,
}: PlayheadProps): ReactElement {
  const { colors } = useTheme();
  const { frame, scrollX, tickWidth } = viewport;
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: tick.get() * tickWidth.get() - scrollX.get() }],
  }));
  useAnimatedReaction(
    () => tick.get(),
    (newTick, previousTick) => {
      if (!isFollowed || previousTick === null || panAction.get() !== null) return;
      if (isTickVisible(viewport, previousTick)) revealTick(viewport, newTick);
    },
    [viewport, isFollowed],
  );
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: frame.top,
          bottom: 0,
          width: 2,
          backgroundColor: colors.recording,
        },
        style,
      ]}
    />
  );
});

/** The rectangle that a finger draws around notes. Its parent is the note area. */
export const MarqueeView = memo(function MarqueeView({
  viewport,
  panAction,
}: OverlayProps): ReactElement {
  const { scrollX, scrollY, tickWidth, rowHeight } = viewport;
  const { colors } = useTheme();
  const style = useAnimatedStyle(() => {
    const action = panAction.get();
    if (action?.kind !== 'marquee') return { opacity: 0 };
    return {
      opacity: 1,
      left: Math.min(action.tick, action.endTick) * tickWidth.get() - scrollX.get(),
      width: Math.abs(action.tick - action.endTick) * tickWidth.get(),
      top: Math.min(action.row, action.endRow) * rowHeight.get() - scrollY.get(),
      height: Math.abs(action.row - action.endRow) * rowHeight.get(),
    };
  });
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          borderWidth: 1,
          borderColor: colors.textPrimary,
          backgroundColor: applyOpacity(colors.textPrimary, 0.1),
        },
        style,
      ]}
    />
  );
});
