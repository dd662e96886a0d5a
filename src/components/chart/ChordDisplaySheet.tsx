import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import {
  CHORD_NOTATIONS,
  describeChordDisplay,
  getNotationName,
  MAX_CAPO_FRET,
} from '../../music/chordDisplay';
import { describeKey } from '../../music/key';
import type { ChordDisplayPreference, DiagramInstrument } from '../../store/chordDisplayStore';
import { ChipGroup, type ChipOption } from '../ChipGroup';
import { SectionHeading } from '../SectionHeading';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { useChordSpeller, type ChordSpeller } from './useChordSpeller';

const NOTATION_OPTIONS = CHORD_NOTATIONS.map((value) => ({ value, label: getNotationName(value) }));

const DIAGRAM_OPTIONS: ChipOption<DiagramInstrument>[] = [
  { value: 'none', label: 'None' },
  { value: 'guitar', label: 'Guitar', icon: 'guitar-acoustic' },
  { value: 'piano', label: 'Piano', icon: 'piano' },
];

/** The note that a header shows while chords are not written at concert pitch. */
export function getDisplayNote({ display }: ChordSpeller): string | undefined {
  return display.notation === 'concert' ? undefined : describeChordDisplay(display);
}

function ChordDisplayOptions(): ReactElement {
  const { chordDisplay } = useStores();
  const preference = useAppStore('chordDisplay', (state) => state.value);
  const { concertKey, writtenKey } = useChordSpeller();
  const updateDisplay = (changes: Partial<ChordDisplayPreference>): void =>
    chordDisplay.getState().setValue({ ...preference, ...changes });
  const reading =
    writtenKey === concertKey ? '' : ` You read and enter chords in ${describeKey(writtenKey)}.`;
  return (
    <>
      <ChipGroup
        accessibilityLabel="Write chords for"
        options={NOTATION_OPTIONS}
        value={preference.notation}
        onChange={(notation) => updateDisplay({ notation })}
      />
      {preference.notation === 'capo' && (
        <View className="flex-row items-center justify-between">
          <Text variant="label">Capo fret</Text>
          <Stepper
            label="capo fret"
            value={preference.capoFret}
            min={1}
            max={MAX_CAPO_FRET}
            onChange={(capoFret) => updateDisplay({ capoFret })}
          />
        </View>
      )}
      <Text color="textSecondary">{`The band plays in ${describeKey(concertKey)}.${reading}`}</Text>
      <SectionHeading title="Diagrams in the reading view" />
      <ChipGroup
        accessibilityLabel="Chord diagrams"
        isSegmented
        options={DIAGRAM_OPTIONS}
        value={preference.diagramInstrument}
        onChange={(diagramInstrument) => updateDisplay({ diagramInstrument })}
      />
    </>
  );
}

export function ChordDisplaySheet(props: { isOpen: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Chord display" {...props}>
      <ChordDisplayOptions />
    </Sheet>
  );
}
