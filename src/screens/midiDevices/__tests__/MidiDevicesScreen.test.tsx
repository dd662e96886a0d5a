import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { BLUETOOTH_PEDAL } from '../../../../dev/midi/createScriptedMidiPort';
import { createMidiController } from '../../../../test/createMidiController';
import { press, renderApp, runAndSettle } from '../../../../test/renderApp';

async function showDevices() {
  const app = await renderApp();
  await app.navigate('MidiDevices');
  return { ...app, midiPort: app.services.midiPort };
}

test("shows a device's connection, activity and disconnection", async () => {
  const controller = createMidiController((await showDevices()).midiPort);
  expect(screen.getByText('No controller connected')).toBeOnTheScreen();

  await runAndSettle(controller.connect);
  expect(screen.getByText('USB')).toBeOnTheScreen();
  await runAndSettle(() => controller.tapKeys(60));
  expect(screen.getByLabelText('Receiving MIDI')).toBeOnTheScreen();
  await runAndSettle(undefined, 200);
  expect(screen.getByLabelText('No MIDI activity')).toBeOnTheScreen();

  await runAndSettle(controller.disconnect);
  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
});

test('a scan finds a Bluetooth device, which moves to the inputs once connected', async () => {
  await showDevices();
  await press('Scan for Bluetooth devices');
  await press('Connect Air Pedal Duo');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.queryByText('Nearby')).toBeNull();
});

test("Reconnect on a Bluetooth disconnection's toast opens this screen and scans", async () => {
  const { midiPort } = (await renderApp()).services;
  await runAndSettle(() => midiPort.connect(BLUETOOTH_PEDAL));
  await runAndSettle(() => midiPort.disconnect(BLUETOOTH_PEDAL));
  await press('Reconnect');
  await press('Connect Air Pedal Duo');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('a failed connection is reported and can be tried again', async () => {
  const { midiPort } = await showDevices();
  jest.spyOn(midiPort, 'connectBluetooth').mockRejectedValueOnce(new Error('openFailed'));
  await press('Scan for Bluetooth devices');
  await press('Connect Air Pedal Duo');
  expect(screen.getByText('Could not connect to Air Pedal Duo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Connect Air Pedal Duo')).toBeEnabled();
});

test('a refused permission is explained, with a link to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  (await showDevices()).midiPort.setScanResult('permissionDenied');
  await press('Scan for Bluetooth devices');
  expect(screen.getByText('Bluetooth is not allowed')).toBeOnTheScreen();
  await press('Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('leaving the screen stops the scan', async () => {
  const { stores } = await showDevices();
  await press('Scan for Bluetooth devices');
  await press('Back');
  expect(stores.midiDevices.getState().scanStatus).toBe('finished');
});
