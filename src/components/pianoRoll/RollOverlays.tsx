import type { ReactElement } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';
import type { PanAction } from './useRollPan';
import { countRows, isTickVisible, revealTick, toPercent, type Viewport } from './viewport';

interface OverlayProps {
  viewport: Viewport;
  panAction: SharedValue<PanAction>;
}

interface PlayheadProps extends OverlayProps {
  tick: SharedValue<number>;
  /** Turns the page when the playhead leaves the view, unless a finger is down. */
  isFollowed: boolean;
}

export function Playhead({ viewport, panAction, tick, isFollowed }: PlayheadProps): ReactElement {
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
}

/** The rectangle that a finger draws around notes. It goes in the layer of the notes. */
export function MarqueeView({ viewport: { frame }, panAction }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const style = useAnimatedStyle(() => {
    const action = panAction.get();
    if (action?.kind !== 'marquee') return { opacity: 0 };
    return {
      opacity: 1,
      left: toPercent(Math.min(action.tick, action.endTick), frame.endTick),
      width: toPercent(Math.abs(action.tick - action.endTick), frame.endTick),
      top: toPercent(Math.min(action.row, action.endRow), countRows(frame)),
      height: toPercent(Math.abs(action.row - action.endRow), countRows(frame)),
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
}
