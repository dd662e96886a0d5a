import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFocusedTransport } from '../../hooks/useFocusedTransport';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import { modulo } from '../../music/units';
import { findPlayedBar, getTimeline } from '../../song/timeline';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';

/** The position as bar.beat over one dot for each beat. During a count-in, the count. */
export function PositionDisplay(): ReactElement {
  const timeline = useOpenSong(getTimeline);
  const { barTicks, beatTicks, beatCount } = getMeter(useOpenSong((song) => song.timeSig));
  const tick = useFocusedTransport(({ positionTick }) => positionTick);
  const countInBeatsLeft = useFocusedTransport((state) => state.countInBeatsLeft);
  const isRecording = useAppStore('performance', (state) => state.isRecording);

  const bar = findPlayedBar(timeline, Math.floor(tick / barTicks));
  const barNumber = (bar?.writtenIndex ?? 0) + 1;
  const beatIndex = modulo(Math.ceil(tick / beatTicks) - countInBeatsLeft, beatCount);
  const beatNumber =
    1 + (countInBeatsLeft > 0 ? beatIndex : Math.floor((tick % barTicks) / beatTicks));
  const repeatCount = bar?.span.section.repeatCount ?? 1;
  const repeatNumber = (bar?.repeatIndex ?? 0) + 1;
  // The repeat counter's width is reserved, so that its neighbours stay still when it appears.
  const hasRepeats = timeline.spans.some(({ section }) => section.repeatCount > 1);
  const isRepeatShown = repeatCount > 1 && countInBeatsLeft === 0;
  const repeatLabel = isRepeatShown ? `, time ${repeatNumber} of ${repeatCount}` : '';
  const barLabel = countInBeatsLeft > 0 ? 'Count-in' : `Bar ${barNumber}`;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${barLabel}, beat ${beatNumber}${repeatLabel}`}
      className={joinClasses('items-end gap-0.5', hasRepeats ? 'min-w-14' : 'min-w-11')}
    >
      <Text
        variant="rowTitle"
        color={isRecording ? 'recording' : undefined}
        isTabular
        maxFontSizeMultiplier={1.15}
      >
        {countInBeatsLeft > 0 ? beatNumber : `${barNumber}.${beatNumber}`}
      </Text>
      <View className="h-3 flex-row items-center gap-[3px]">
        {isRepeatShown && (
          <Text variant="caption" isTabular maxFontSizeMultiplier={1} className="text-[10px]">
            {`${repeatNumber}/${repeatCount}`}
          </Text>
        )}
        {Array.from({ length: beatCount }, (_, index) => (
          <View
            key={index}
            className={joinClasses(
              'h-1.5 w-1.5 rounded-full',
              index + 1 === beatNumber ? 'bg-primary' : 'bg-outlineStrong',
            )}
          />
        ))}
      </View>
    </View>
  );
}
