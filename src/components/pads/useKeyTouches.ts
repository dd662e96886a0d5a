import { useEffect, useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStores } from '../../hooks/useStores';
import { findZoneIndex, type KeyZone } from './keyZones';

const SOURCE_PREFIX = 'touch:';

/** Touch events carry no time of their own. */
function getTimestampMs(): number {
  'worklet';
  return Date.now();
}

interface KeyTouchOptions {
  /** Whether a finger that moves to another zone plays that one. */
  canSlide: boolean;
  /** `depth` is 0 at the zone's top edge and 1 at its bottom edge. Must be memoised. */
  onKeyDown(sourceId: string, zone: KeyZone, depth: number, timestampMs: number): void;
}

/**
 * Follows every finger on a set of keys. Touches are stamped on the UI thread, so a busy JS thread
 * delays a note's sound but not its recorded position.
 */
export function useKeyTouches(
  zones: readonly KeyZone[],
  { canSlide, onKeyDown }: KeyTouchOptions,
): ManualGesture {
  const { stopNote, releaseNotes } = useStores().performance.getState();
  // Indexes, not pitches: a finger that rests on a key during an octave shift keeps its note.
  const zoneIndexByTouchId = useSharedValue<Record<number, number>>({});

  useEffect(() => () => releaseNotes(SOURCE_PREFIX), [releaseNotes]);

  return useMemo(() => {
    function pressKeys({ changedTouches }: GestureTouchEvent): void {
      'worklet';
      const timestampMs = getTimestampMs();
      for (const { id, x, y } of changedTouches) {
        const zoneIndex = findZoneIndex(zones, x, y);
        const zone = zones[zoneIndex];
        if (!zone || zoneIndex === zoneIndexByTouchId.get()[id]) continue;
        const depth = (y - zone.top) / zone.height;
        scheduleOnRN(onKeyDown, `${SOURCE_PREFIX}${id}`, zone, depth, timestampMs);
        zoneIndexByTouchId.set({ ...zoneIndexByTouchId.get(), [id]: zoneIndex });
      }
    }

    function releaseKeys({ changedTouches }: GestureTouchEvent): void {
      'worklet';
      const timestampMs = getTimestampMs();
      for (const { id } of changedTouches) {
        scheduleOnRN(stopNote, `${SOURCE_PREFIX}${id}`, timestampMs);
        zoneIndexByTouchId.set({ ...zoneIndexByTouchId.get(), [id]: -1 });
      }
    }

    return Gesture.Manual()
      .onTouchesDown((event, manager) => {
        'worklet';
        manager.begin();
        manager.activate();
        pressKeys(event);
      })
      .onTouchesMove((event) => {
        'worklet';
        if (canSlide) pressKeys(event);
      })
      .onTouchesUp((event, manager) => {
        'worklet';
        releaseKeys(event);
        if (event.numberOfTouches === 0) manager.end();
      })
      .onTouchesCancelled(releaseKeys)
      .onFinalize(() => {
        'worklet';
        zoneIndexByTouchId.set({});
        scheduleOnRN(releaseNotes, SOURCE_PREFIX);
      });
  }, [zones, canSlide, onKeyDown, stopNote, releaseNotes, zoneIndexByTouchId]);
}
