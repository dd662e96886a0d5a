import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createKey, describeKey, type Key } from '../music/key';
import { formatNoteName, toAccidentalGlyphs } from '../music/noteName';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

const TONIC_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];
const MODE_OPTIONS = [
  { value: 'major', label: 'Major' },
  { value: 'minor', label: 'Minor' },
] as const;

interface KeyPickerProps {
  value: Key;
  hasModeChoice?: boolean;
  onChange: (key: Key) => void;
}

/** Twelve tonics in two rows, above the mode. */
export function KeyPicker({ value, hasModeChoice = true, onChange }: KeyPickerProps): ReactElement {
  function renderTonic(pitchClass: number): ReactElement {
    const isSelected = pitchClass === value.pitchClass;
    const key = isSelected ? value : createKey(pitchClass, value.mode);
    return (
      <View key={pitchClass} className="flex-1">
        <Chip
          role="radio"
          label={toAccidentalGlyphs(formatNoteName(key))}
          accessibilityLabel={describeKey(key)}
          isSelected={isSelected}
          isDense
          onPress={() => onChange(key)}
        />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Key" className="gap-2">
        {TONIC_ROWS.map((row) => (
          <View key={row[0]} className="flex-row gap-2">
            {row.map(renderTonic)}
          </View>
        ))}
      </View>
      {hasModeChoice && (
        <ChipGroup
          isSegmented
          accessibilityLabel="Mode"
          options={MODE_OPTIONS}
          value={value.mode}
          onChange={(mode) => onChange(createKey(value.pitchClass, mode))}
        />
      )}
    </View>
  );
}
