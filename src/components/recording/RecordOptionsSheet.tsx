import type { ReactElement } from 'react';

import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { SectionHeading } from '../SectionHeading';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { DivisionChips } from './DivisionChips';
import { RecordModeChips } from './RecordModeChips';

const MODE_DESCRIPTIONS = {
  live: 'Record plays the count-in and the band, and you play along.',
  step: 'Record waits. Each note or chord that you play moves the cursor one step.',
};

function RecordOptions(): ReactElement {
  const { settings } = useStores();
  const { recordMode, division, shouldQuantizeTakes, armedTrackId, setOptions, armTrack } =
    useAppStore('performance', (state) => state);
  const hasBigKeys = useAppStore('settings', (state) => state.settings.bigKeys);
  const timeSig = useOpenSong((song) => song.timeSig);
  const trackOptions = useAppStore('band', ({ tracks }) => tracks)
    .filter(({ kind }) => kind === 'recorded')
    .map(({ id, part }) => ({ value: id, label: part }));
  return (
    <>
      <RecordModeChips isSegmented />
      <Text variant="meta">{MODE_DESCRIPTIONS[recordMode]}</Text>
      <SectionHeading title={recordMode === 'live' ? 'Quantize to' : 'Step'} />
      <DivisionChips
        timeSig={timeSig}
        division={division}
        onChange={(value) => setOptions({ division: value })}
      />
      {trackOptions.length > 0 && (
        <>
          <SectionHeading title="Armed track" />
          <ChipGroup
            accessibilityLabel="Armed track"
            options={[{ value: '', label: 'None' }, ...trackOptions]}
            value={armedTrackId ?? ''}
            onChange={(trackId) => armTrack(trackId || null)}
          />
        </>
      )}
      <Card isList>
        <SwitchRow
          title="Quantize after each take"
          description="Follows the style’s swing"
          value={shouldQuantizeTakes}
          onChange={(value) => setOptions({ shouldQuantizeTakes: value })}
        />
        <SwitchRow
          title="Big keys"
          value={hasBigKeys}
          onChange={(bigKeys) => settings.getState().updateSettings({ bigKeys })}
        />
      </Card>
    </>
  );
}

export function RecordOptionsSheet(props: { isOpen: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet title="Recording" {...props}>
      <RecordOptions />
    </Sheet>
  );
}
