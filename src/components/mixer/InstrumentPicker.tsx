import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '../../hooks/useStores';
import {
  DRUM_KITS,
  getInstrumentName,
  INSTRUMENT_FAMILIES,
  type Instrument,
} from '../../music/instruments';
import { isSameInstrument } from '../../playback/createTrackSync';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { SectionHeading } from '../SectionHeading';
import { Sheet } from '../Sheet';

interface Family {
  name: string;
  instruments: Instrument[];
}

const PITCHED_FAMILIES: Family[] = INSTRUMENT_FAMILIES.map(
  ({ name, programNames }, familyIndex) => ({
    name,
    instruments: programNames.map((_, index) => ({
      program: familyIndex * programNames.length + index,
      isDrumKit: false,
    })),
  }),
);
const DRUM_FAMILY: Family = {
  name: 'Drum Kits',
  instruments: DRUM_KITS.map(({ program }) => ({ program, isDrumKit: true })),
};

interface InstrumentPickerProps {
  isOpen: boolean;
  title: string;
  instrument: Instrument;
  /** Offers drum kits and pitched instruments, not only the kind of `instrument`. */
  canChangeKind?: boolean;
  /** Called for each tap. The sheet stays open, so that instruments can be compared. */
  onChange(instrument: Instrument): void;
  onClose(): void;
}

function InstrumentChoices({
  instrument,
  canChangeKind,
  onChange,
}: Pick<InstrumentPickerProps, 'instrument' | 'canChangeKind' | 'onChange'>): ReactElement {
  const { auditionInstrument } = useStores().transport.getState();
  const families = [...PITCHED_FAMILIES, DRUM_FAMILY].filter(
    (family) => canChangeKind || (family === DRUM_FAMILY) === instrument.isDrumKit,
  );
  const [shownFamily, setShownFamily] = useState(
    () =>
      families.find(({ instruments }) =>
        instruments.some((other) => isSameInstrument(other, instrument)),
      ) ?? DRUM_FAMILY,
  );
  return (
    <>
      {families.length > 1 && (
        <View role="tablist" className="flex-row flex-wrap gap-2">
          {families.map((family) => (
            <Chip
              key={family.name}
              role="tab"
              label={family.name}
              isSelected={family === shownFamily}
              className="grow"
              onPress={() => setShownFamily(family)}
            />
          ))}
        </View>
      )}
      <SectionHeading title={`${shownFamily.name} · tap to hear`} />
      <View role="radiogroup" aria-label={shownFamily.name} className="flex-row flex-wrap gap-2">
        {shownFamily.instruments.map((choice) => (
          <Button
            key={choice.program}
            role="radio"
            aria-checked={isSameInstrument(choice, instrument)}
            label={getInstrumentName(choice)}
            variant={isSameInstrument(choice, instrument) ? 'primary' : 'secondary'}
            className="grow basis-[45%]"
            onPress={() => {
              onChange(choice);
              auditionInstrument(choice);
            }}
          />
        ))}
      </View>
    </>
  );
}

/** A sheet of the 128 programs by family, and the drum kits. Each sounds when it is chosen. */
export function InstrumentPicker({
  isOpen,
  title,
  onClose,
  ...choices
}: InstrumentPickerProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <InstrumentChoices {...choices} />
    </Sheet>
  );
}
