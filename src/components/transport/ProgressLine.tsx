import { memo, useMemo, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayheadTick } from '../../hooks/usePlayheadTick';
import { useQueuedValue } from '../../hooks/useQueuedValue';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import { getSectionName } from '../../song/song';
import { findPlayedBar, getTimeline, type BarRange, type Timeline } from '../../song/timeline';
import { useTheme } from '../../theme/ThemeProvider';
import { SectionSegment } from './SectionSegment';

const THUMB_SIZE = 12;
/** The mean advance of a character in a section's name, in points. */
const NAME_CHARACTER_WIDTH = 6.2;
/** A name is hidden, not truncated, where fewer of its characters than this would fit. */
const MIN_NAME_CHARACTER_COUNT = 7;
/** With more sections than this, the gaps would be wider than the sections. */
const MAX_GAPPED_SECTION_COUNT = 32;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function getRangeBounds({ startBar, endBar }: BarRange, barCount: number): ViewStyle {
  return {
    left: `${(100 * startBar) / barCount}%`,
    width: `${(100 * (endBar - startBar)) / barCount}%`,
  };
}

function fitsName(name: string, width: number): boolean {
  return width >= Math.min(name.length, MIN_NAME_CHARACTER_COUNT) * NAME_CHARACTER_WIDTH;
}

const TimelineSlider = memo(function TimelineSlider({
  timeline,
}: {
  timeline: Timeline;
}): ReactElement {
  const { transport, commands } = useStores();
  const { colors, sectionColors } = useTheme();
  const { spans, barCount } = timeline;
  const { barTicks } = getMeter(useOpenSong((song) => song.timeSig));
  const currentSpan = useAppStore(
    'transport',
    ({ positionTick }) => findPlayedBar(timeline, Math.floor(positionTick / barTicks))?.span,
  );
  const loopRange = useAppStore('transport', (state) => state.loopRange);
  const playheadTick = usePlayheadTick();
  const [width, setWidth] = useState(0);
  const draggedTick = useSharedValue<number | null>(null);

  const gesture = useMemo(() => {
    function seekToDraggedTick(tick: number): void {
      transport.getState().seek(tick);
      draggedTick.set(null);
    }
    function getBarTick(x: number): number {
      'worklet';
      const barIndex = Math.floor((x / Math.max(1, width)) * barCount);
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
    const translateX = Math.min(1, fraction) * width - THUMB_SIZE / 2;
    return { transform: [{ translateX }, { scale: draggedTick.get() === null ? 1 : 1.5 }] };
  }, [barCount, barTicks, width]);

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
        className="h-11 justify-center pt-2"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {spans.map((span) => {
          const name = getSectionName(span.section);
          const spanWidth = ((span.endBar - span.startBar) / barCount) * width - 2;
          return (
            <SectionSegment
              key={span.section.id}
              startFraction={span.startBar / barCount}
              endFraction={span.endBar / barCount}
              name={fitsName(name, spanWidth) ? name : null}
              color={sectionColors[span.section.type]}
              hasGap={spans.length <= MAX_GAPPED_SECTION_COUNT}
              isCurrent={span === currentSpan}
            />
          );
        })}
        {loopRange && (
          <View
            className="absolute top-[21px] h-2.5 min-w-1 rounded-full border border-primary/50"
            style={getRangeBounds(loopRange, barCount)}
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
});

/** The song's sections, named and in their colours, with the playhead. A tap or a drag seeks to a bar. */
export function ProgressLine(): ReactElement {
  const timeline = useQueuedValue<Timeline | null>(useOpenSong(getTimeline), null);
  return timeline ? <TimelineSlider timeline={timeline} /> : <View className="h-11" />;
}
