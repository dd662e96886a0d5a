import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import { setStyleFeel } from '../../song/edits/styleEdits';
import { MAX_TEMPO, MIN_TEMPO } from '../../song/limits';
import type { Style } from '../../song/style';
import { MAX_SWING_RATIO, MAX_TIMING_JITTER_MS, MIN_SWING_RATIO } from '../../song/styleLimits';
import { getDragMergeOptions } from '../../store/mergeOptions';

export function FeelSettings({ style }: { style: Style }): ReactElement {
  const { editStyle } = useStores().styleEditor.getState();
  const { isCompound, denominator } = getMeter(style.timeSig);
  const tempoProps = {
    value: style.tempo,
    min: MIN_TEMPO,
    max: MAX_TEMPO,
    onChange: (tempo: number, dragId: number | null = null) =>
      editStyle(setStyleFeel({ tempo }), getDragMergeOptions('tempo', dragId)),
  };
  return (
    <>
      <SectionHeading title="Tempo" trailing={<Stepper label="tempo" {...tempoProps} />} />
      <Slider accessibilityLabel="Tempo" {...tempoProps} />
      <SectionHeading title="Swing" />
      {isCompound ? (
        <Text variant="meta">{style.timeSig} already divides each beat in three.</Text>
      ) : (
        <View className="gap-2">
          <Slider
            accessibilityLabel="Swing"
            value={Math.round(100 * style.swingRatio)}
            min={100 * MIN_SWING_RATIO}
            max={100 * MAX_SWING_RATIO}
            formatValue={(percent) => `${percent}%`}
            onChange={(percent, dragId) =>
              editStyle(
                setStyleFeel({ swingRatio: percent / 100 }),
                getDragMergeOptions('swing', dragId),
              )
            }
          />
          <ChipGroup<Style['swingUnit']>
            isSegmented
            accessibilityLabel="Swung notes"
            options={[
              { value: 8, label: denominator === 2 ? 'Quarters' : 'Eighths' },
              { value: 16, label: denominator === 2 ? 'Eighths' : 'Sixteenths' },
            ]}
            value={style.swingUnit}
            onChange={(swingUnit) => editStyle(setStyleFeel({ swingUnit }))}
          />
          <Text variant="meta">
            50% is straight and 66% is a full swing. Write patterns straight.
          </Text>
        </View>
      )}
      <SectionHeading title="Loose timing" />
      <Slider
        accessibilityLabel="Loose timing"
        value={style.timingJitterMs}
        min={0}
        max={MAX_TIMING_JITTER_MS}
        formatValue={(milliseconds) => `${milliseconds} ms`}
        onChange={(timingJitterMs, dragId) =>
          editStyle(setStyleFeel({ timingJitterMs }), getDragMergeOptions('jitter', dragId))
        }
      />
    </>
  );
}
