import { sendControlChanges, setKeyboardConnected, tapPad } from '../../test/e2e/support/midi';
import { defineScene } from './defineScene';

defineScene('midi-devices', async (app, capture) => {
  await app.navigate('MidiDevices');
  await capture('none');
  for (const result of ['permissionDenied', 'bluetoothOff', 'finished'] as const) {
    await app.page.evaluate((value) => barline.services.midiPort.setScanResult(value), result);
    await app.tap('Scan for Bluetooth devices');
    await capture(result === 'finished' ? 'scanning' : result);
  }
  await app.tap('Connect Air Pedal Duo');
  await setKeyboardConnected(app, true);
  await app.page.evaluate(() =>
    barline.services.midiPort.connect({
      id: 'long-name',
      name: 'Concert Master 88 Hammer Action Workstation MIDI Port 2',
      connection: 'usb',
    }),
  );
  await setKeyboardConnected(app, false);
  await capture('disconnected');
});

defineScene('midi-learn', async (app, capture) => {
  await app.navigate('MidiLearn');
  await capture('none');
  await setKeyboardConnected(app, true);
  await app.tap('Learn Play or stop');
  await sendControlChanges(app, 80, [127, 0]);
  await app.tap('Learn Record');
  await tapPad(app, 36);
  await app.tap('Learn Loop');
  await capture('listening');
  await tapPad(app, 36);
  await capture('replace');
  await app.tap('Cancel');
  await app.getControl('Learn Track 1 solo, needs Pro').scrollIntoViewIfNeeded();
  await capture('locked');

  await app.setPro(true);
  await app.tap('Learn Track 1 volume');
  await sendControlChanges(app, 7, [60, 61, 62]);
  await app.tap('Options for Track 1 volume');
  await capture('modes');
});
