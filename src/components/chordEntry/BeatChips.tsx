import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import { getChordCapacity } from '../../song/barText';
import { joinClasses } from '../joinClasses';
import { QueuedMount } from '../QueuedMount';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { KEY_GAP } from './EntryKey';
import type { EntryTarget } from './entryTarget';

interface BeatChipProps {
  beat: number;
  hasChord: boolean;
  isSelected: boolean;
  isDisabled: boolean;
}

const BeatChip = memo(function BeatChip({
  beat,
  hasChord,
  isSelected,
  isDisabled,
}: BeatChipProps): ReactElement {
  const { editor } = useStores();
  const idleColor = hasChord ? 'textPrimary' : 'textSecondary';
  const idleClasses = hasChord ? 'border-outlineStrong bg-surfaceActive' : 'border-outline';
  return (
    <Touchable
      role="tab"
      accessibilityLabel={`Beat ${beat + 1}`}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      hitSlop={{ top: 4, bottom: 4 }}
      onPress={() => editor.getState().selectBeat(beat)}
      className={joinClasses(
        'h-9 flex-1 items-center justify-center rounded-chip border',
        isSelected ? 'border-primary bg-primary' : idleClasses,
      )}
    >
      <Text
        variant="label"
        color={isSelected ? 'onPrimary' : idleColor}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        className="text-[12px]"
      >
        {`${hasChord || isSelected ? '' : '+ '}Beat ${beat + 1}`}
      </Text>
    </Touchable>
  );
});

/** One chip for each beat on which a chord can start. A plus marks a beat that has none. */
export function BeatChips({ target }: { target: EntryTarget }): ReactElement {
  const isBarFull = target.chords.length >= getChordCapacity(target.timeSig);
  return (
    <View role="tablist" aria-label="Beat" className="h-9 flex-row" style={{ gap: KEY_GAP }}>
      <QueuedMount>
        {Array.from({ length: getMeter(target.timeSig).chordBeatCount }, (_, beat) => {
          const hasChord = target.chords.some((slot) => slot.beat === beat);
          return (
            <BeatChip
              key={beat}
              beat={beat}
              hasChord={hasChord}
              isSelected={beat === target.beat}
              isDisabled={isBarFull && !hasChord}
            />
          );
        })}
      </QueuedMount>
    </View>
  );
}
