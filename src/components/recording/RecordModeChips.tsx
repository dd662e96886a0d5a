import type { ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useStores';
import { ChipGroup } from '../ChipGroup';

const MODE_OPTIONS = [
  { value: 'live', label: 'Live' },
  { value: 'step', label: 'Step' },
] as const;

export function RecordModeChips({ isSegmented }: { isSegmented?: boolean }): ReactElement {
  const { setRecordMode } = useStores().performance.getState();
  return (
    <ChipGroup
      accessibilityLabel="Recording mode"
      options={MODE_OPTIONS}
      value={useAppStore('performance', ({ recordMode }) => recordMode)}
      isSegmented={isSegmented}
      onChange={setRecordMode}
    />
  );
}
