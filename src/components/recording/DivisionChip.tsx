import { useState, type ReactElement } from 'react';

import { Chip } from '../Chip';

import type { IconName } from '../Icon';
import { Sheet } from '../Sheet';
import { DivisionChips, type DivisionChoice } from './DivisionChips';
import { describeDivision, formatDivision } from './divisionNames';

interface DivisionChipProps extends DivisionChoice {
  /** What the note value is for, such as "Grid". */
  name: string;
  icon: IconName;
}

/** Shows a note value, and opens a sheet to choose another. */
export function DivisionChip({
  name,
  icon,
  timeSig,
  division,
  onChange,
}: DivisionChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        label={formatDivision(division, timeSig)}
        accessibilityLabel={`${name}: ${describeDivision(division, timeSig)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={name} maxWidth={480} onClose={() => setIsOpen(false)}>
        <DivisionChips
          timeSig={timeSig}
          division={division}
          onChange={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
