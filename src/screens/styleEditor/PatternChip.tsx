import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatBarCount } from '../../components/chart/chartRows';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { copyPattern, setPatternLength, type PatternAddress } from '../../song/edits/styleEdits';
import { SECTION_TYPE_NAMES, SECTION_TYPES, type SectionType } from '../../song/song';
import { MAX_PATTERN_BAR_COUNT } from '../../song/style';

const BAR_COUNTS = [1, 2, 4, MAX_PATTERN_BAR_COUNT];

/** Shows the pattern's length, and opens a sheet to change it or to copy the pattern. */
export function PatternChip({
  address,
  barCount,
}: {
  address: PatternAddress;
  barCount: number;
}): ReactElement {
  const { editStyle, setView } = useStores().styleEditor.getState();
  const [isOpen, setIsOpen] = useState(false);

  function copyTo(sectionType: SectionType): void {
    setIsOpen(false);
    if (editStyle(copyPattern(address, sectionType))) setView({ sectionType });
  }

  return (
    <>
      <Chip
        icon="arrow-expand-horizontal"
        label={formatBarCount(barCount)}
        accessibilityLabel={`Pattern: ${formatBarCount(barCount)}`}
        className="shrink"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={`${address.partName} · ${SECTION_TYPE_NAMES[address.sectionType]}`}
        maxWidth={480}
        onClose={() => setIsOpen(false)}
      >
        <SectionHeading title="Length" />
        <ChipGroup
          isSegmented
          accessibilityLabel="Pattern length"
          options={BAR_COUNTS.map((value) => ({ value, label: formatBarCount(value) }))}
          value={barCount}
          onChange={(value) => editStyle(setPatternLength(address, value))}
        />
        <Text variant="meta">A longer pattern repeats its bars. A shorter one drops the last.</Text>
        <SectionHeading title="Copy this pattern to" />
        <View className="flex-row flex-wrap gap-2">
          {SECTION_TYPES.filter((type) => type !== address.sectionType).map((type) => (
            <Chip
              key={type}
              label={SECTION_TYPE_NAMES[type]}
              accessibilityLabel={`Copy to ${SECTION_TYPE_NAMES[type]}`}
              className="grow"
              onPress={() => copyTo(type)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
