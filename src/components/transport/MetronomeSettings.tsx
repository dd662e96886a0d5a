import type { ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useStores';
import { METRONOME_KIT, METRONOME_SOUNDS, type MetronomeSound } from '../../music/instruments';
import { isActiveStatus } from '../../store/transport/transportState';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { SwitchRow } from '../SwitchRow';

const SOUND_OPTIONS = (Object.keys(METRONOME_SOUNDS) as MetronomeSound[]).map((value) => ({
  value,
  label: METRONOME_SOUNDS[value].name,
}));

export function MetronomeSettings(): ReactElement {
  const { settings, transport, commands } = useStores();
  const { metronome, metronomeSound } = useAppStore('settings', (state) => state.settings);

  function selectSound(sound: MetronomeSound): void {
    settings.getState().updateSettings({ metronomeSound: sound });
    const { status, auditionInstrument } = transport.getState();
    if (metronome && isActiveStatus(status)) return;
    auditionInstrument(METRONOME_KIT, [METRONOME_SOUNDS[sound].accentPitch]);
  }

  return (
    <Card isList>
      <SwitchRow
        title="Click on every beat"
        description="The count-in uses this sound too"
        value={metronome}
        onChange={commands.metronome}
      />
      <ChipGroup
        isSegmented
        accessibilityLabel="Metronome sound"
        options={SOUND_OPTIONS}
        value={metronomeSound}
        className="p-3"
        onChange={selectSound}
      />
    </Card>
  );
}
