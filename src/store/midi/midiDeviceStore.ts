import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  BluetoothPeripheral,
  BluetoothScanResult,
  MidiDevice,
  MidiMessage,
} from '../../services/midi/MidiPort';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../createCoreStores';

const ACTIVITY_DURATION_MS = 150;

export interface ListedDevice extends MidiDevice {
  isConnected: boolean;
}

export type ScanStatus = 'idle' | 'scanning' | 'failed' | BluetoothScanResult;

export interface MidiDeviceState {
  status: 'loading' | 'ready' | 'error';
  /** Every device that has been connected since launch. */
  devices: ListedDevice[];
  /** A message of the last `ACTIVITY_DURATION_MS` by device id. */
  activity: Record<string, MidiMessage | undefined>;
  scanStatus: ScanStatus;
  peripherals: BluetoothPeripheral[];
  connectingAddress: string | null;
  loadDevices(): Promise<void>;
  startScan(): Promise<void>;
  stopScan(): void;
  connectPeripheral(peripheral: BluetoothPeripheral): Promise<void>;
}

export type MidiDeviceStore = StoreApi<MidiDeviceState>;

export function createMidiDeviceStore(
  { midiPort, appLifecycle }: Pick<Services, 'midiPort' | 'appLifecycle'>,
  { navigation, notices }: Pick<CoreStores, 'navigation' | 'notices'>,
): MidiDeviceStore {
  const { showNotice } = notices.getState();

  const store = createStore<MidiDeviceState>((set, get) => ({
    status: 'loading',
    devices: [],
    activity: {},
    scanStatus: 'idle',
    peripherals: [],
    connectingAddress: null,

    async loadDevices() {
      try {
        (await midiPort.listDevices()).forEach((device) => putDevice(device, true));
        set({ status: 'ready' });
      } catch {
        set({ status: 'error' });
      }
    },

    async startScan() {
      if (get().scanStatus === 'scanning') return;
      set({ scanStatus: 'scanning', peripherals: [] });
      const scanStatus = await midiPort.scanBluetooth(addPeripheral).catch(() => 'failed' as const);
      set({ scanStatus });
    },

    stopScan: () => midiPort.stopBluetoothScan(),

    async connectPeripheral({ address, name }) {
      if (get().connectingAddress) return;
      get().stopScan();
      set({ connectingAddress: address });
      try {
        await midiPort.connectBluetooth(address);
        set({ peripherals: get().peripherals.filter((other) => other.address !== address) });
      } catch {
        const message = 'Check that it is on, nearby and not connected to something else.';
        showNotice({ kind: 'error', title: `Could not connect to ${name}`, message });
      }
      set({ connectingAddress: null });
    },
  }));

  function putDevice(device: MidiDevice, isConnected: boolean): void {
    const devicesById = new Map(store.getState().devices.map((listed) => [listed.id, listed]));
    devicesById.set(device.id, { ...device, isConnected });
    store.setState({ devices: [...devicesById.values()] });
  }

  /** A peripheral is reported again with each of its advertisements. */
  function addPeripheral(peripheral: BluetoothPeripheral): void {
    const { peripherals } = store.getState();
    if (peripherals.some(({ address }) => address === peripheral.address)) return;
    store.setState({ peripherals: [...peripherals, peripheral] });
  }

  function setActivity(deviceId: string, message: MidiMessage | undefined): void {
    store.setState(({ activity }) => ({ activity: { ...activity, [deviceId]: message } }));
  }

  function showScan(): void {
    navigation.getState().requestScreen('MidiDevices');
    void store.getState().startScan();
  }

  midiPort.onMessage((message) => {
    if (store.getState().activity[message.deviceId]) return;
    setActivity(message.deviceId, message);
    setTimeout(() => setActivity(message.deviceId, undefined), ACTIVITY_DURATION_MS);
  });

  midiPort.onConnect((device) => {
    putDevice(device, true);
    if (store.getState().status === 'loading') return;
    showNotice({ kind: 'success', title: `${device.name} connected` });
  });

  midiPort.onDisconnect((device) => {
    putDevice(device, false);
    const advice =
      device.connection === 'bluetooth'
        ? { action: { label: 'Reconnect', run: showScan } }
        : { message: 'Its controls work again when it is back.' };
    showNotice({ kind: 'info', title: `${device.name} disconnected`, ...advice });
  });

  // The user may have changed a permission or turned Bluetooth on in the system's settings.
  appLifecycle.subscribe((isForeground) => {
    const isScanning = store.getState().scanStatus === 'scanning';
    if (!isForeground && !isScanning) store.setState({ scanStatus: 'idle' });
  });

  return store;
}
