import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { USB_KEYBOARD } from '../../dev/midi/createScriptedMidiPort';
import { createSourceFile } from '../createFakeFileService';
import { createMidiController } from '../createMidiController';
import { createTestServices } from '../createTestServices';
import { createTestSong } from '../createTestSong';
import { fakeKeyEventModule } from '../jest/fakeKeyEventModule';
import { enterText, press, renderApp, runAndSettle } from '../renderApp';

const R_KEY_CODE = Platform.select({ ios: '21', android: '46' });
const [RECORD_PAD, NEXT_BAR_PAD, MUTE_PAD] = [20, 21, 22];

const BINDINGS = [
  { action: 'record', stripIndex: null, number: RECORD_PAD },
  { action: 'cursorRight', stripIndex: null, number: NEXT_BAR_PAD },
  { action: 'mute', stripIndex: 0, number: MUTE_PAD },
].map((binding) => ({
  ...binding,
  id: binding.action,
  deviceId: USB_KEYBOARD.id,
  deviceName: USB_KEYBOARD.name,
  messageType: 'note',
  channel: 0,
  controlMode: 'momentary',
}));

/** A free user with three songs and a controller whose pads are bound. */
async function launchAtLimit() {
  const services = createTestServices();
  await services.songStore.saveBindings(BINDINGS);
  const songs = ['One', 'Two', 'Three'].map((title) => createTestSong('C | G', { title }));
  const app = await renderApp({ services, songs });
  const controller = createMidiController(services.midiPort);
  await runAndSettle(controller.connect);
  const { demos, showSong } = app.stores.library.getState();
  return {
    ...app,
    demo: demos[0],
    showDemo: () => runAndSettle(() => showSong(demos[0].id), 500),
    showOwnSong: () => runAndSettle(() => showSong(songs[0].id)),
    tapKeys: (...pitches) => runAndSettle(() => controller.tapKeys(...pitches), 200),
    getSong: () => app.stores.song.getState().song,
    getPaywallReason: () =>
      app.getRouteName() === 'Paywall' ? app.stores.access.getState().paywallReason : null,
  };
}

describe('a fourth song leads to the Paywall and is not stored', () => {
  test.each([
    ['Import', () => press('Import')],
    ['Duplicate', () => press('Actions for One').then(() => press('Duplicate'))],
    [
      'Copy to my songs',
      ({ demo }) => press(`Actions for ${demo.title}`).then(() => press('Copy to my songs')),
    ],
    [
      'an incoming share',
      async ({ services }) => {
        await runAndSettle(() =>
          services.files.receiveFile(createSourceFile('a.txt', '| C | F |')),
        );
        await press('Add to my songs');
      },
    ],
  ])('through %s', async (_, addSong) => {
    const app = await launchAtLimit();
    await addSong(app);
    expect(app.getPaywallReason()).toBe('newSong');
    expect(await app.services.songStore.listSongs()).toHaveLength(3);
  });
});

describe('changing a demo at the limit leads to the Paywall and leaves it silent and unchanged', () => {
  test.each([
    ['the Record button', () => press('Record')],
    [
      'the Record shortcut',
      () =>
        runAndSettle(() =>
          fakeKeyEventModule.emitKeyPress({ key: R_KEY_CODE, eventType: 'press' }),
        ),
    ],
    ['a pad bound to Record', (app) => app.tapKeys(RECORD_PAD)],
    ['a chord key', () => press(/^Bar 1:/).then(() => press('Root B'))],
    [
      'a chord played on a controller',
      (app) => press(/^Bar 1:/).then(() => app.tapKeys(61, 64, 67)),
    ],
    [
      "a pad that steps past a section's end",
      async (app) => {
        const { barIds } = app.demo.sections[app.demo.sectionOrder[0]];
        await runAndSettle(() => app.stores.editor.getState().openEntry(barIds.at(-1)));
        await app.tapKeys(NEXT_BAR_PAD);
      },
    ],
    [
      'typed chords',
      async (app) => {
        await runAndSettle(() => app.stores.editor.getState().startTyping());
        await enterText('Chords', 'Bb | Eb');
        await runAndSettle(() => fireEvent(screen.getByLabelText('Chords'), 'submitEditing'));
      },
    ],
  ])('through %s', async (_, changeDemo) => {
    const app = await launchAtLimit();
    await app.showDemo();
    await changeDemo(app);
    expect(app.getPaywallReason()).toBe('newSong');
    expect(app.getSong()).toBe(app.demo);
    expect(app.stores.transport.getState().status).toBe('stopped');
  });
});

test.each([
  ['StylePicker', 'Piano Pop', 'proStyle'],
  ['Export', 'Export MIDI', 'midiExport'],
  ['MyStyles', 'Unlock with Pro', 'myStyles'],
  ['MidiLearn', /^Learn .*volume, needs Pro$/i, 'mixerBindings'],
])('the Pro feature of %s leads to the Paywall', async (routeName, label, feature) => {
  const app = await launchAtLimit();
  await app.showOwnSong();
  const song = app.getSong();
  await app.navigate(routeName);
  await press(label);
  expect(app.getPaywallReason()).toBe(feature);
  expect([app.getSong(), app.services.files.sharedFiles]).toEqual([song, []]);
});

test('a mixer binding from a lapsed plan changes nothing', async () => {
  const app = await launchAtLimit();
  await app.showOwnSong();
  await app.tapKeys(MUTE_PAD);
  expect(app.getSong().mutedTrackIds).toEqual([]);
  expect(app.stores.notices.getState().notice.title).toBe('Mixer control needs Pro');
});

test('an incoming share in a Pro style plays the free style of its genre', async () => {
  const { services, stores } = await renderApp();
  const text = JSON.stringify({ styleId: 'power-ballad', sections: [{ bars: ['C'] }] });
  await runAndSettle(() => services.files.receiveFile(createSourceFile('a.json', text)));
  await press('Add to my songs');
  expect(stores.band.getState()).toMatchObject({
    style: { isPro: false, genre: 'Ballad' },
    lockedStyle: { id: 'power-ballad' },
  });
});
