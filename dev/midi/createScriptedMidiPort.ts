import { createEmitter } from '../../src/services/createEmitter';
import type {
  BluetoothPeripheral,
  BluetoothScanResult,
  MidiDevice,
  MidiMessage,
  MidiPort,
} from '../../src/services/midi/MidiPort';

export const USB_KEYBOARD: MidiDevice = {
  id: 'usb-keys',
  name: 'Stage Keys 49',
  connection: 'usb',
};

export const BLUETOOTH_PEDAL: MidiDevice = {
  id: 'bluetooth-pedal',
  name: 'Air Pedal Duo',
  connection: 'bluetooth',
};

/** The defaults are `USB_KEYBOARD`, channel 0 and the current time. */
export type ScriptedMessage = Pick<MidiMessage, 'messageType' | 'number' | 'value'> &
  Partial<MidiMessage>;

export interface ScriptedMidiPort extends MidiPort {
  connect(device: MidiDevice): void;
  disconnect(device: MidiDevice): void;
  send(message: ScriptedMessage): void;
  /** Sends the messages `intervalMs` apart. */
  replay(messages: ScriptedMessage[], intervalMs: number): void;
  getScanResult(): BluetoothScanResult;
  /** With `finished`, a scan finds `BLUETOOTH_PEDAL` and lasts until `stopBluetoothScan`. */
  setScanResult(result: BluetoothScanResult): void;
}

export function createScriptedMidiPort(clock: { now(): number } = Date): ScriptedMidiPort {
  const messages = createEmitter<MidiMessage>();
  const connections = createEmitter<MidiDevice>();
  const disconnections = createEmitter<MidiDevice>();
  const devices = new Map<string, MidiDevice>();
  const peripheral: BluetoothPeripheral = {
    address: '00:11:22:33:44:55',
    name: BLUETOOTH_PEDAL.name,
  };
  let scanResult: BluetoothScanResult = 'finished';
  let finishScan: (() => void) | undefined;

  function connect(device: MidiDevice): void {
    if (devices.has(device.id)) return;
    devices.set(device.id, device);
    connections.emit(device);
  }

  function send(message: ScriptedMessage): void {
    messages.emit({ deviceId: USB_KEYBOARD.id, channel: 0, timestampMs: clock.now(), ...message });
  }

  return {
    listDevices: async () => [...devices.values()],
    onMessage: messages.subscribe,
    onConnect: connections.subscribe,
    onDisconnect: disconnections.subscribe,
    async scanBluetooth(onFound) {
      if (scanResult !== 'finished') return scanResult;
      if (!devices.has(BLUETOOTH_PEDAL.id)) onFound(peripheral);
      return new Promise((resolve) => {
        finishScan = () => resolve('finished');
      });
    },
    stopBluetoothScan: () => finishScan?.(),
    connectBluetooth: async () => connect(BLUETOOTH_PEDAL),

    connect,
    disconnect(device) {
      if (devices.delete(device.id)) disconnections.emit(device);
    },
    send,
    replay(script, intervalMs) {
      script.forEach((message, index) => setTimeout(() => send(message), index * intervalMs));
    },
    getScanResult: () => scanResult,
    setScanResult(result) {
      scanResult = result;
    },
  };
}
