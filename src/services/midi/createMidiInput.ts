import type {
  MidiInputModule,
  NativeMidiDevice,
  NativeMidiPacket,
} from '../../../modules/midi-input';
import { createEmitter } from '../createEmitter';
import { createByteStreamDecoder, type ByteStreamDecoder } from './createByteStreamDecoder';
import type { ChannelMessage } from './decodeChannelMessage';
import { decodeUniversalPackets } from './decodeUniversalPackets';
import type { MidiDevice, MidiMessage, MidiPort } from './MidiPort';

type MidiInput = Pick<MidiPort, 'listDevices' | 'onMessage' | 'onConnect' | 'onDisconnect'>;

interface Connection {
  device: MidiDevice;
  decodersByPort: ByteStreamDecoder[];
}

function getConnectionType(transport: string): MidiDevice['connection'] {
  if (/bluetooth/i.test(transport)) return 'bluetooth';
  if (/usb/i.test(transport)) return 'usb';
  return /rtp|network/i.test(transport) ? 'network' : 'virtual';
}

function decodePacket(packet: NativeMidiPacket, { decodersByPort }: Connection): ChannelMessage[] {
  if ('words' in packet) return decodeUniversalPackets(packet.words);
  const decodeBytes = (decodersByPort[packet.portIndex] ??= createByteStreamDecoder());
  return decodeBytes(packet.bytes);
}

/** Turns the native module's device lists and raw packets into devices and messages. */
export function createMidiInput(module: MidiInputModule, clock: { now(): number }): MidiInput {
  const messages = createEmitter<MidiMessage>();
  const connectedDevices = createEmitter<MidiDevice>();
  const disconnectedDevices = createEmitter<MidiDevice>();
  const connections = new Map<string, Connection>();

  const getDevices = (): MidiDevice[] => [...connections.values()].map(({ device }) => device);

  /** Identical devices are numbered in order of connection. */
  function createDevice({ hardwareId, name, transport }: NativeMidiDevice): MidiDevice {
    const usedIds = new Set(getDevices().map(({ id }) => id));
    let suffix = '';
    for (let number = 2; usedIds.has(hardwareId + suffix); number++) suffix = ` (${number})`;
    return {
      id: hardwareId + suffix,
      name: (name || 'MIDI device') + suffix,
      connection: getConnectionType(transport),
    };
  }

  function addDevices(nativeDevices: NativeMidiDevice[]): void {
    for (const nativeDevice of nativeDevices) {
      if (connections.has(nativeDevice.connectionId)) continue;
      const device = createDevice(nativeDevice);
      connections.set(nativeDevice.connectionId, { device, decodersByPort: [] });
      connectedDevices.emit(device);
    }
  }

  module.addListener('onMidiDevicesChanged', ({ devices }) => {
    connections.forEach(({ device }, connectionId) => {
      if (devices.some((nativeDevice) => nativeDevice.connectionId === connectionId)) return;
      connections.delete(connectionId);
      disconnectedDevices.emit(device);
    });
    addDevices(devices);
  });

  module.addListener('onMidiPacket', (packet) => {
    const connection = connections.get(packet.connectionId);
    if (!connection) return;
    // The host clock stops while the device sleeps, so its offset from the epoch is not cached.
    const ageMs = packet.timestampMs === 0 ? 0 : module.getHostTimeMs() - packet.timestampMs;
    const timestampMs = clock.now() - Math.max(0, ageMs);
    for (const message of decodePacket(packet, connection)) {
      messages.emit({ ...message, deviceId: connection.device.id, timestampMs });
    }
  });

  return {
    async listDevices() {
      addDevices(await module.startInput());
      return getDevices();
    },
    onMessage: messages.subscribe,
    onConnect: connectedDevices.subscribe,
    onDisconnect: disconnectedDevices.subscribe,
  };
}
