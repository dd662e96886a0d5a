import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayheadTick } from '../../hooks/usePlayheadTick';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import { getSectionName } from '../../song/song';
import { findPlayedBar, getTimeline } from '../../song/timeline';
import { useTheme } from '../../theme/ThemeProvider';

const THUMB_SIZE = 12;
/** With more sections than this, the gaps would be wider than the sections. */
const MAX_GAPPED_SECTION_COUNT = 32;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** The song's sections in their colours, with the playhead. A tap or a drag seeks to a bar. */
export function ProgressLine(): ReactElement {
  const { transport, commands } = useStores();
  const { colors, sectionColors } = useTheme();
  const timeline = useOpenSong(getTimeline);
  const { spans, barCount } = timeline;
  const { barTicks } = getMeter(useOpenSong((song) => song.timeSig));
  const currentSpan = useAppStore(
    'transport',
    ({ positionTick }) => findPlayedBar(timeline, Math.floor(positionTick / barTicks))?.span,
  );
  const loopRange = useAppStore('transport', (state) => state.loopRange);
  const playheadTick = usePlayheadTick();
  const width = useSharedValue(0);
  const draggedTick = useSharedValue<number | null>(null);

  const gesture = useMemo(() => {
    function seekToDraggedTick(tick: number): void {
      transport.getState().seek(tick);
      draggedTick.set(null);
    }
    function getBarTick(x: number): number {
      'worklet';
      const barIndex = Math.floor((x / Math.max(1, width.get())) * barCount);
      return Math.min(barCount - 1, Math.max(0, barIndex)) * barTicks;
    }
    const drag = Gesture.Pan()
      .minDistance(4)
      .onUpdate(({ x }) => draggedTick.set(getBarTick(x)))
      .onEnd(({ x }, isSuccess) => {
        if (isSuccess) scheduleOnRN(seekToDraggedTick, getBarTick(x));
        else draggedTick.set(null);
      });
    const tap = Gesture.Tap().onEnd(({ x }, isSuccess) => {
      if (isSuccess) scheduleOnRN(seekToDraggedTick, getBarTick(x));
    });
    return Gesture.Race(drag, tap);
  }, [transport, barCount, barTicks, width, draggedTick]);

  const thumbStyle = useAnimatedStyle(() => {
    const fraction = (draggedTick.get() ?? playheadTick.get()) / (barCount * barTicks);
    const translateX = Math.min(1, fraction) * width.get() - THUMB_SIZE / 2;
    return { transform: [{ translateX }, { scale: draggedTick.get() === null ? 1 : 1.5 }] };
  }, [barCount, barTicks]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Song position"
        aria-valuetext={currentSpan && getSectionName(currentSpan.section)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          actionName === 'increment' ? commands.cursorRight() : commands.cursorLeft()
        }
        collapsable={false}
        className="h-6 justify-center"
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      >
        {spans.map((span) => (
          <View
            key={span.section.id}
            className="absolute h-1"
            style={{
              left: toPercent(span.startBar / barCount),
              width: toPercent((span.endBar - span.startBar) / barCount),
              paddingHorizontal: spans.length > MAX_GAPPED_SECTION_COUNT ? 0 : 1,
            }}
          >
            <View
              className="flex-1 rounded-full"
              style={{
                backgroundColor: sectionColors[span.section.type],
                opacity: span === currentSpan ? 1 : 0.42,
              }}
            />
          </View>
        ))}
        {loopRange && (
          <View
            className="absolute h-2.5 min-w-1 rounded-full border border-primary/50"
            style={{
              left: toPercent(loopRange.startBar / barCount),
              width: toPercent((loopRange.endBar - loopRange.startBar) / barCount),
            }}
          />
        )}
        <Animated.View
          style={[
            { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
            { backgroundColor: colors.primary },
            thumbStyle,
          ]}
        />
      </View>
    </GestureDetector>
  );
}
