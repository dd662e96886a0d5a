import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { PlayheadAnchor } from '../store/transport/transportState';
import { useStores } from './useStores';

/** The playhead in song ticks. It moves on the UI thread and causes no React commit. */
export function usePlayheadTick(source: 'song' | 'preview' = 'song'): SharedValue<number> {
  const { transport } = useStores();
  const field = source === 'song' ? 'anchor' : 'previewAnchor';
  const playheadTick = useSharedValue(transport.getState()[field].tick);

  useEffect(() => {
    function followAnchor({ tick, endTick, ticksPerMs }: PlayheadAnchor): void {
      playheadTick.set(tick);
      if (ticksPerMs === 0) return;
      const duration = (endTick - tick) / ticksPerMs;
      playheadTick.set(
        withTiming(endTick, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
      );
    }

    followAnchor(transport.getState()[field]);
    return transport.subscribe((state, previous) => {
      if (state[field] !== previous[field]) followAnchor(state[field]);
    });
  }, [transport, field, playheadTick]);

  return playheadTick;
}
