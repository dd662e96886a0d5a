import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Slider } from '../../components/Slider';
import { SwitchRow } from '../../components/SwitchRow';
import { useStores } from '../../hooks/useStores';
import { METRONOME_KIT, METRONOME_SOUNDS, type MetronomeSound } from '../../music/instruments';
import { COUNT_IN_OPTIONS, MAX_LATENCY_MS, type Settings } from '../../song/settings';

const LATENCY_STEP_MS = 5;
const COUNT_IN_CHIPS = COUNT_IN_OPTIONS.map((value) => ({
  value,
  label: ['None', '1 bar', '2 bars'][value] ?? '',
}));
const SOUND_CHIPS = Object.entries(METRONOME_SOUNDS).map(([value, { name }]) => ({
  value: value as MetronomeSound,
  label: name,
}));

interface FieldRowProps {
  title: string;
  description: string;
  children: ReactNode;
}

function FieldRow({ title, description, children }: FieldRowProps): ReactElement {
  return (
    <View className="pb-3.5 pt-1">
      <ListRow title={title} description={description} />
      <View className="px-4">{children}</View>
    </View>
  );
}

/** Every change is saved at once. */
export function PlaybackForm(): ReactElement {
  const { transport, settings: settingsStore } = useStores();
  const { settings, updateSettings } = settingsStore.getState();
  const { control, setValues, reset, handleSubmit } = useForm<Settings>({
    defaultValues: settings,
  });
  const values = { ...settings, ...useWatch({ control }) };
  // The store goes back to the saved settings when a write fails.
  useEffect(
    () => settingsStore.subscribe((state) => reset(state.settings)),
    [settingsStore, reset],
  );

  function saveChanges(changes: Partial<Settings>): void {
    setValues(changes);
    void handleSubmit((submitted) => updateSettings(submitted))();
  }

  function selectSound(metronomeSound: MetronomeSound): void {
    saveChanges({ metronomeSound });
    transport
      .getState()
      .auditionInstrument(METRONOME_KIT, [METRONOME_SOUNDS[metronomeSound].accentPitch]);
  }

  return (
    <>
      <SectionHeading title="Playing" className="mt-3" />
      <Card isList>
        <FieldRow title="Count-in" description="Clicks before the band starts.">
          <ChipGroup
            isSegmented
            accessibilityLabel="Count-in"
            options={COUNT_IN_CHIPS}
            value={values.countInBars}
            onChange={(countInBars) => saveChanges({ countInBars })}
          />
        </FieldRow>
        <FieldRow title="Metronome sound" description="Also used for the count-in.">
          <ChipGroup
            isSegmented
            accessibilityLabel="Metronome sound"
            options={SOUND_CHIPS}
            value={values.metronomeSound}
            onChange={selectSound}
          />
        </FieldRow>
      </Card>
      <SectionHeading title="Recording" className="mt-3" />
      <Card isList>
        <FieldRow
          title="Latency offset"
          description="Raise this if recorded notes land late. Bluetooth headphones often need 150 to 250 ms."
        >
          <Slider
            accessibilityLabel="Latency offset"
            value={values.latencyMs}
            min={0}
            max={MAX_LATENCY_MS}
            step={LATENCY_STEP_MS}
            formatValue={(value) => `${String(value).padStart(3, '\u2007')} ms`}
            onChange={(latencyMs) => saveChanges({ latencyMs })}
          />
        </FieldRow>
        <SwitchRow
          title="Big keys"
          description="Fewer, wider keys on the on-screen keyboard."
          value={values.bigKeys}
          onChange={(bigKeys) => saveChanges({ bigKeys })}
        />
      </Card>
    </>
  );
}
