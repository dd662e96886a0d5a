import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../hooks/useStores';
import type { ListedDevice } from '../../store/midi/midiDeviceStore';
import { ActivityLight } from './ActivityLight';

const CONNECTIONS: Record<ListedDevice['connection'], { icon: IconName; label: string }> = {
  usb: { icon: 'usb', label: 'USB' },
  bluetooth: { icon: 'bluetooth', label: 'Bluetooth' },
  network: { icon: 'lan', label: 'Network' },
  virtual: { icon: 'apps', label: 'Another app' },
};

export function DeviceRow({ device }: { device: ListedDevice }): ReactElement {
  const isActive = useAppStore('midiDevices', ({ activity }) => activity[device.id] !== undefined);
  const { icon, label } = CONNECTIONS[device.connection];
  return (
    <ListRow
      icon={icon}
      title={device.name}
      description={label}
      trailing={
        device.isConnected ? (
          <>
            <ActivityLight isOn={isActive} />
            <Badge label="Connected" color="success" />
          </>
        ) : (
          <Badge label="Disconnected" />
        )
      }
    />
  );
}
