import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { formatQuantity } from '../../song/formatCount';
import { BluetoothSection } from './BluetoothSection';
import { DeviceRow } from './DeviceRow';

function DeviceList(): ReactElement {
  const status = useAppStore('midiDevices', (state) => state.status);
  const devices = useAppStore('midiDevices', (state) => state.devices);
  const loadDevices = useAppStore('midiDevices', (state) => state.loadDevices);

  if (devices.length > 0) {
    return (
      <Card isList>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </Card>
    );
  }
  return (
    <Card isList>
      {status === 'loading' && <LoadingState label="Looking for controllers…" />}
      {status === 'error' && (
        <EmptyState
          icon="alert-circle-outline"
          title="MIDI could not start"
          message="The on-screen keys and pads still work."
          action={{ label: 'Try again', onPress: () => void loadDevices() }}
        />
      )}
      {status === 'ready' && (
        <EmptyState
          icon="midi-port"
          title="No controller connected"
          message="Plug in a USB keyboard, pads or a pedal and it appears here, ready to play."
        />
      )}
    </Card>
  );
}

export function MidiDevicesScreen({ navigation }: ScreenProps<'MidiDevices'>): ReactElement {
  const bindingCount = useAppStore('midiBindings', ({ bindings }) => bindings.length);
  return (
    <Screen isScrollable header={<ScreenHeader eyebrow="Controllers" title="MIDI Devices" />}>
      <SectionHeading title="Inputs" />
      <DeviceList />
      <BluetoothSection />
      <SectionHeading title="Controls" className="mt-2" />
      <Card isList>
        <ListRow
          icon="knob"
          title="MIDI Learn"
          description={
            bindingCount === 0
              ? 'Run the band from pads, pedals and faders'
              : `${formatQuantity(bindingCount, 'control')} mapped`
          }
          onPress={() => navigation.navigate('MidiLearn', undefined, { pop: true })}
        />
      </Card>
    </Screen>
  );
}
