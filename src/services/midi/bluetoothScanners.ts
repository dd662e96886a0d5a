import type { Permission } from 'react-native';
import type { MidiInputModule } from '../../../modules/midi-input';
import type { MidiPort } from './MidiPort';

type BluetoothScanner = Pick<MidiPort, 'scanBluetooth' | 'stopBluetoothScan' | 'connectBluetooth'>;

export const SCAN_DURATION_MS = 20_000;

/** Android 12 replaced the location permission with dedicated Bluetooth permissions. */
const ANDROID_12_API_LEVEL = 31;

/** The system's picker requests the permission, scans, connects and dismisses itself. */
export function createIosScanner(module: MidiInputModule): BluetoothScanner {
  return {
    async scanBluetooth() {
      if (!module.isBluetoothDenied()) await module.presentBluetoothPicker();
      return module.isBluetoothDenied() ? 'permissionDenied' : 'finished';
    },
    stopBluetoothScan: () => undefined,
    connectBluetooth: (address) =>
      Promise.reject(new Error(`Only the system picker can connect address=${address} on iOS`)),
  };
}

interface AndroidSystem {
  apiLevel: number;
  requestPermissions(permissions: Permission[]): Promise<Record<string, string>>;
}

export function createAndroidScanner(
  module: MidiInputModule,
  { apiLevel, requestPermissions }: AndroidSystem,
): BluetoothScanner {
  const needsLocation = apiLevel < ANDROID_12_API_LEVEL;
  const permissions: Permission[] = needsLocation
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  const stopBluetoothScan = (): void => void module.stopBluetoothScan();

  return {
    async scanBluetooth(onFound) {
      if (!module.getBluetoothStatus().isSupported) return 'unsupported';
      const grants = await requestPermissions(permissions);
      if (permissions.some((name) => grants[name] !== 'granted')) return 'permissionDenied';
      const { isEnabled, isLocationEnabled } = module.getBluetoothStatus();
      if (!isEnabled) return 'bluetoothOff';
      if (needsLocation && !isLocationEnabled) return 'locationOff';

      const subscription = module.addListener('onMidiPeripheralFound', ({ address, name }) =>
        onFound({ address, name: name ?? `MIDI device ${address}` }),
      );
      const timer = setTimeout(stopBluetoothScan, SCAN_DURATION_MS);
      try {
        await module.runBluetoothScan();
        return 'finished';
      } finally {
        clearTimeout(timer);
        subscription.remove();
      }
    },
    stopBluetoothScan,
    connectBluetooth: (address) => module.connectBluetoothDevice(address),
  };
}
