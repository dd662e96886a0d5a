import { createFakeNativeModule } from '../../../../test/createFakeNativeModule';
import { createMidiInput } from '../createMidiInput';

const KEYBOARD = { connectionId: '1', hardwareId: 'Acme/Keys', name: 'Keys', transport: 'usb' };

async function startInput(devices = [KEYBOARD]) {
  const module = createFakeNativeModule({
    startInput: async () => devices,
    getHostTimeMs: () => 5000,
  });
  const input = createMidiInput(module, { now: () => 1_000_000 });
  const messages = [];
  input.onMessage((message) => messages.push(message));
  await input.listDevices();
  const sendPacket = (packet) =>
    module.emit('onMidiPacket', { connectionId: '1', timestampMs: 0, ...packet });
  return { module, input, messages, sendPacket };
}

test.each([
  ['a packet that waited 40 ms', 4960, 999_960],
  ['a packet without a timestamp', 0, 1_000_000],
  ['a packet stamped in the future', 5010, 1_000_000],
])('converts the host time of %s to epoch time', async (_name, timestampMs, expectedMs) => {
  const { messages, sendPacket } = await startInput();
  sendPacket({ timestampMs, words: [0x20903c64] });
  expect(messages).toMatchObject([{ deviceId: 'Acme/Keys', number: 60, timestampMs: expectedMs }]);
});

test('keeps separate decoder state for each port', async () => {
  const { messages, sendPacket } = await startInput();
  sendPacket({ portIndex: 0, bytes: [0x90, 60] });
  sendPacket({ portIndex: 1, bytes: [0xb0, 7, 1] });
  sendPacket({ portIndex: 0, bytes: [100] });
  expect(messages).toMatchObject([
    { messageType: 'cc', number: 7, value: 1 },
    { messageType: 'note', number: 60, value: 100 },
  ]);
});

test('a device keeps its id when it reconnects with a new connection id', async () => {
  const { module, input } = await startInput();
  const events = [];
  input.onDisconnect(({ id }) => events.push(`disconnected ${id}`));
  input.onConnect(({ id }) => events.push(`connected ${id}`));
  module.emit('onMidiDevicesChanged', { devices: [] });
  module.emit('onMidiDevicesChanged', { devices: [{ ...KEYBOARD, connectionId: '2' }] });
  expect(events).toEqual(['disconnected Acme/Keys', 'connected Acme/Keys']);
});

test('ignores a packet that arrives after its device disconnected', async () => {
  const { module, messages, sendPacket } = await startInput();
  module.emit('onMidiDevicesChanged', { devices: [] });
  sendPacket({ words: [0x20903c64] });
  expect(messages).toEqual([]);
});

test('numbers identical devices', async () => {
  const { input } = await startInput([KEYBOARD, { ...KEYBOARD, connectionId: '2' }]);
  expect(await input.listDevices()).toMatchObject([
    { id: 'Acme/Keys', name: 'Keys' },
    { id: 'Acme/Keys (2)', name: 'Keys (2)' },
  ]);
});

test.each([
  ['com.apple.AppleMIDIUSBDriver', 'usb'],
  ['com.apple.AppleMIDIBluetoothDriver', 'bluetooth'],
  ['com.apple.AppleMIDIRTPDriver', 'network'],
  ['', 'virtual'],
])('reads the transport "%s" as %s', async (transport, connection) => {
  const { input } = await startInput([{ ...KEYBOARD, transport }]);
  expect(await input.listDevices()).toMatchObject([{ connection }]);
});
