import { useEffect, useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStores } from '../../hooks/useStores';
import { SCREEN_SOURCE_PREFIX } from '../../store/performance/performanceState';
import { findZoneIndex, type KeyZone } from './keyZones';

const SOURCE_PREFIX = `${SCREEN_SOURCE_PREFIX}touch:`;

/** Touch events carry no time of their own. */
function getTimestampMs(): number {
  'worklet';
  return Date.now();
}

interface KeyTouchOptions {
  /** Whether a finger that moves to another zone plays that one. */
  canSlide: boolean;
  /** The velocities at a zone's top and bottom edges. */
  topVelocity: number;
  bottomVelocity: number;
}

/**
 * Follows every finger on a set of keys. Touches are stamped on the UI thread, so a busy JS thread
 * delays a note's sound but not its recorded position.
 */
export function useKeyTouches(
  zones: readonly KeyZone[],
  { canSlide, topVelocity, bottomVelocity }: KeyTouchOptions,
): ManualGesture {
  const { startNote, stopNote, releaseNotes } = useStores().performance.getState();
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
        const velocity = Math.round(topVelocity + depth * (bottomVelocity - topVelocity));
        scheduleOnRN(startNote, `${SOURCE_PREFIX}${id}`, zone.pitch, velocity, timestampMs);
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

    // The gesture never activates: an active one would keep other fingers from pressing buttons.
    return Gesture.Manual()
      .onTouchesDown((event, manager) => {
        'worklet';
        manager.begin();
        pressKeys(event);
      })
      .onTouchesMove((event) => {
        'worklet';
        if (canSlide) pressKeys(event);
      })
      .onTouchesUp((event, manager) => {
        'worklet';
        releaseKeys(event);
        if (event.numberOfTouches === 0) manager.fail();
      })
      .onTouchesCancelled(releaseKeys)
      .onFinalize(() => {
        'worklet';
        zoneIndexByTouchId.set({});
        scheduleOnRN(releaseNotes, SOURCE_PREFIX);
      });
  }, [
    zones,
    canSlide,
    topVelocity,
    bottomVelocity,
    startNote,
    stopNote,
    releaseNotes,
    zoneIndexByTouchId,
  ]);
}
