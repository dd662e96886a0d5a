import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { ActivityIndicator, Linking } from 'react-native';

import { Banner, type BannerProps } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { ScanStatus } from '../../store/midi/midiDeviceStore';
import { useTheme } from '../../theme/ThemeProvider';

const SCAN_BANNERS: Partial<Record<ScanStatus, BannerProps>> = {
  permissionDenied: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is not allowed',
    message: 'Allow it in Settings to find wireless controllers. USB works without it.',
    action: { label: 'Settings', onPress: () => void Linking.openSettings() },
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message: 'Turn it on in your device’s settings, then scan again.',
  },
  locationOff: {
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    message:
      'This version of Android scans only while it is on. Barline never reads your location.',
  },
  unsupported: {
    icon: 'bluetooth-off',
    title: 'Bluetooth MIDI is not available',
    message: 'This phone or tablet does not support it.',
  },
  failed: { title: 'The scan stopped', message: 'Wait half a minute, then scan again.' },
};

export function BluetoothSection(): ReactElement {
  const { colors } = useTheme();
  const { midiDevices } = useStores();
  const { startScan, stopScan, connectPeripheral } = midiDevices.getState();
  const scanStatus = useAppStore('midiDevices', (state) => state.scanStatus);
  const peripherals = useAppStore('midiDevices', (state) => state.peripherals);
  const connectingAddress = useAppStore('midiDevices', (state) => state.connectingAddress);
  useFocusEffect(useCallback(() => midiDevices.getState().stopScan, [midiDevices]));

  const isScanning = scanStatus === 'scanning';
  const banner = SCAN_BANNERS[scanStatus];
  return (
    <>
      <SectionHeading title="Bluetooth" className="mt-2" />
      {banner && <Banner tone="warning" {...banner} />}
      {(isScanning || peripherals.length > 0) && (
        <Card isList>
          {peripherals.map((peripheral) => (
            <ListRow
              key={peripheral.address}
              icon="bluetooth"
              title={peripheral.name}
              description="Nearby"
              trailing={
                <Button
                  size="small"
                  label="Connect"
                  accessibilityLabel={`Connect ${peripheral.name}`}
                  isBusy={connectingAddress === peripheral.address}
                  isDisabled={connectingAddress !== null}
                  onPress={() => void connectPeripheral(peripheral)}
                />
              }
            />
          ))}
          {isScanning && (
            <ListRow
              icon="radar"
              title="Looking for devices…"
              trailing={<ActivityIndicator color={colors.textSecondary} />}
            />
          )}
        </Card>
      )}
      <Button
        size="large"
        variant={isScanning ? 'secondary' : 'primary'}
        icon={isScanning ? 'stop' : 'bluetooth'}
        label={isScanning ? 'Stop scanning' : 'Scan for Bluetooth devices'}
        onPress={isScanning ? stopScan : () => void startScan()}
      />
      <Text variant="meta">
        Not finding yours? Put it in pairing mode, and connect it here rather than in the system’s
        Bluetooth settings.
      </Text>
    </>
  );
}
