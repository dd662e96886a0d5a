import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { LEVEL_SLIDER_PROPS } from '../../components/mixer/levelSliderProps';
import { SectionHeading } from '../../components/SectionHeading';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { getInstrumentName } from '../../music/instruments';
import { removePart, updatePart } from '../../song/edits/styleEdits';
import { FOLLOW_MODES, VOICINGS, type StylePart } from '../../song/style';
import { getDragMergeOptions } from '../../store/mergeOptions';
import { getTrackColor } from '../../theme/accents';
import { useTheme } from '../../theme/ThemeProvider';

const LABELS = {
  chord: 'Chord',
  bass: 'Bass',
  drum: 'Drum',
  close: 'Keys',
  guitar: 'Guitar',
  line: 'Single line',
};

const DESCRIPTIONS = {
  bass: 'Plays degrees of each chord in the bass, and its root or slash note at every change.',
  drum: 'Plays as written on a drum kit, whatever the chord.',
  close: 'C, E, G and B become the nearest voicing of each chord.',
  guitar: 'The notes of an open C chord become a guitar shape of each chord.',
  line: 'Notes move with each chord’s root and keep their degree: riffs and power chords.',
};

const LEVELS = ['volume', 'pan', 'reverb', 'chorus'] as const;

interface PartSettingsProps {
  part: StylePart;
  canRemove: boolean;
  onChooseInstrument(): void;
  onRemoved(): void;
}

export function PartSettings({
  part,
  canRemove,
  onChooseInstrument,
  onRemoved,
}: PartSettingsProps): ReactElement {
  const { editStyle } = useStores().styleEditor.getState();
  const { part: partName, followMode, voicing } = part;
  const tint = getTrackColor(useTheme(), { kind: 'style', part: partName });
  return (
    <>
      <Card isList>
        <ListRow
          title="Instrument"
          description={getInstrumentName({
            program: part.instrument,
            isDrumKit: followMode === 'drum',
          })}
          onPress={onChooseInstrument}
        />
      </Card>
      <View>
        {LEVELS.map((level) => (
          <Slider
            key={level}
            {...LEVEL_SLIDER_PROPS[level]}
            accessibilityLabel={`${partName} ${level}`}
            value={part[level]}
            tint={tint}
            onChange={(value, dragId) =>
              editStyle(
                updatePart(partName, { [level]: value }),
                getDragMergeOptions(`${partName} ${level}`, dragId),
              )
            }
          />
        ))}
      </View>
      <SectionHeading title="Follows chords as" />
      <ChipGroup
        isSegmented
        accessibilityLabel="Follow mode"
        options={FOLLOW_MODES.map((value) => ({
          value,
          label: LABELS[value],
          accessibilityLabel: `Follow as ${value}`,
        }))}
        value={followMode}
        onChange={(value) => editStyle(updatePart(partName, { followMode: value }))}
      />
      {followMode === 'chord' && (
        <>
          <SectionHeading title="Voicing" />
          <ChipGroup
            isSegmented
            accessibilityLabel="Voicing"
            options={VOICINGS.map((value) => ({
              value,
              label: LABELS[value],
              accessibilityLabel: `${LABELS[value]} voicing`,
            }))}
            value={voicing}
            onChange={(value) => editStyle(updatePart(partName, { voicing: value }))}
          />
        </>
      )}
      <Text variant="meta">{DESCRIPTIONS[followMode === 'chord' ? voicing : followMode]}</Text>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={`Remove ${partName}`}
        isDisabled={!canRemove}
        onPress={() => {
          onRemoved();
          editStyle(removePart(partName));
        }}
      />
    </>
  );
}
