import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimeSignature } from '../../music/timeSignature';
import { DIVISIONS, isTriplet, type Division } from '../../song/grid';
import { ChipGroup } from '../ChipGroup';
import { describeDivision } from './divisionNames';

export interface DivisionChoice {
  timeSig: TimeSignature;
  division: Division;
  onChange(division: Division): void;
}

/** A row of plain note values over a row of triplets. */
export function DivisionChips({ timeSig, division, onChange }: DivisionChoice): ReactElement {
  return (
    <View className="gap-2">
      {[false, true].map((areTriplets) => (
        <ChipGroup
          key={String(areTriplets)}
          isSegmented
          accessibilityLabel={areTriplets ? 'Triplets' : 'Note values'}
          options={DIVISIONS.filter((value) => isTriplet(value) === areTriplets).map((value) => ({
            value,
            label: describeDivision(value, timeSig),
          }))}
          value={division}
          onChange={onChange}
        />
      ))}
    </View>
  );
}
