import { useState, type ReactElement } from 'react';

import type { TimeSignature } from '../../music/timeSignature';
import type { Division } from '../../song/grid';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import type { IconName } from '../Icon';
import { Sheet } from '../Sheet';
import { describeDivision, formatDivision, listDivisionOptions } from './divisionOptions';

interface DivisionChipProps {
  /** What the note value is for, such as "Grid". */
  name: string;
  icon: IconName;
  timeSig: TimeSignature;
  division: Division;
  onChange(division: Division): void;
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
        <ChipGroup
          isSegmented
          accessibilityLabel={name}
          options={listDivisionOptions(timeSig)}
          value={division}
          onChange={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
