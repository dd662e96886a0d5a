import { createMidiController } from '../../../test/createMidiController';
import { createTestSong } from '../../../test/createTestSong';
import { press, renderApp, runAndSettle } from '../../../test/renderApp';
import { setTempo } from '../../song/edits/detailEdits';
import type { MidiTarget } from '../../song/midiBinding';

const PAD = 36;

async function launchWithBinding(target: MidiTarget) {
  const app = await renderApp({ isPro: true, openSong: createTestSong('C | G') });
  const { song, midiBindings } = app.stores;
  const controller = createMidiController(app.services.midiPort);
  const tapPad = () => runAndSettle(() => controller.tapKeys(PAD));
  await runAndSettle(controller.connect);
  await runAndSettle(() => song.getState().editSong(setTempo(77)));
  await runAndSettle(() => midiBindings.getState().startLearning(target));
  await tapPad();
  return { ...app, tapPad, getSong: () => song.getState().song };
}

test.each<MidiTarget>([
  { action: 'undo', stripIndex: null },
  { action: 'record', stripIndex: null },
  { action: 'mute', stripIndex: 0 },
])('a binding for $action edits the song only while a song screen shows', async (target) => {
  const { navigate, tapPad, getSong } = await launchWithBinding(target);
  const originalSong = getSong();
  await navigate('MidiDevices');
  await tapPad();
  expect(getSong()).toBe(originalSong);

  await press('Back');
  await tapPad();
  expect(getSong()).not.toBe(originalSong);
});

test.each(['MidiDevices', 'MidiLearn'] as const)(
  'a binding plays and stops on %s',
  async (name) => {
    const { stores, navigate, tapPad } = await launchWithBinding({
      action: 'play',
      stripIndex: null,
    });
    await navigate(name);
    await tapPad();
    expect(stores.transport.getState().status).toBe('countIn');
    await tapPad();
    expect(stores.transport.getState().status).toBe('stopped');
  },
);
