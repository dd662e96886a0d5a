import type { Unsubscribe } from '../../audio/AudioEngine';
import type { MidiControl } from '../../song/midiBinding';

export interface MidiMessage extends MidiControl {
  /** Controller value or note velocity, 0-127. It is 0 for note-off and 127 for Program Change. */
  value: number;
  /** When the operating system received the message, in epoch milliseconds. */
  timestampMs: number;
}

export interface MidiDevice {
  /** Stable across reconnections. */
  id: string;
  name: string;
  connection: 'usb' | 'bluetooth' | 'network' | 'virtual';
}

/** A Bluetooth MIDI device that is advertising and not yet connected. */
export interface BluetoothPeripheral {
  address: string;
  name: string;
}

export type BluetoothScanResult =
  'finished' | 'permissionDenied' | 'bluetoothOff' | 'locationOff' | 'unsupported';

/** USB and Bluetooth MIDI input. */
export interface MidiPort {
  /** Opens every input on the first call. From then on, inputs are opened as they connect. */
  listDevices(): Promise<MidiDevice[]>;
  onMessage(listener: (message: MidiMessage) => void): Unsubscribe;
  onConnect(listener: (device: MidiDevice) => void): Unsubscribe;
  onDisconnect(listener: (device: MidiDevice) => void): Unsubscribe;
  /**
   * Requests the Bluetooth permission if needed, and resolves when the scan ends. On iOS the
   * system's own picker scans and connects, so `onFound` is never called.
   */
  scanBluetooth(onFound: (peripheral: BluetoothPeripheral) => void): Promise<BluetoothScanResult>;
  stopBluetoothScan(): void;
  /** Rejects if the peripheral cannot be opened. `onConnect` reports the new device. */
  connectBluetooth(address: string): Promise<void>;
}
