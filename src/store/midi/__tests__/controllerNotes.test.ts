import { createTestSong } from '../../../../test/createTestSong';
import { addTestTrack } from '../../../../test/editTestSong';
import { listSongNotes } from '../../../song/recordedNotes';
import { launchWithController } from './launchWithController';

beforeEach(() => jest.useFakeTimers());

async function launchWithArmedTrack() {
  const openSong = addTestTrack(createTestSong('C | Am | F | G'), 'melody', []);
  const app = await launchWithController({ openSong });
  app.stores.settings.getState().updateSettings({ countInBars: 0 });
  app.stores.performance.getState().armTrack('melody');
  await app.advanceTime(0);
  return {
    ...app,
    getHeldPitches: () => app.services.audioEngine.getHeldNotes('melody').map(({ pitch }) => pitch),
    getRecordedNotes: () => listSongNotes(app.stores.song.getState().song, 'melody'),
  };
}

test('a note is recorded with its velocity, at its timestamp and not at its delivery', async () => {
  const { stores, services, advanceTime, getRecordedNotes } = await launchWithArmedTrack();
  stores.commands.record();
  await advanceTime(0);
  await advanceTime(2000);
  const sendNote = (number, value, ageMs) =>
    services.midiPort.send({
      messageType: 'note',
      number,
      value,
      timestampMs: services.clock.now() - ageMs,
    });
  sendNote(60, 37, 750);
  sendNote(60, 0, 500);
  sendNote(62, 111, 250);
  sendNote(62, 0, 0);
  stores.commands.record();

  const [first, second] = getRecordedNotes();
  expect([first, second]).toMatchObject([
    { pitch: 60, velocity: 37, duration: 240 },
    { pitch: 62, velocity: 111, duration: 240 },
  ]);
  expect(second.tick - first.tick).toBe(480);
});

test('a bound note is neither sounded nor recorded', async () => {
  const { stores, services, controller, advanceTime, learn, getRecordedNotes } =
    await launchWithArmedTrack();
  await learn('metronome', () => controller.tapKeys(36));
  stores.commands.record();
  await advanceTime(0);
  await advanceTime(1000);
  controller.tapKeys(36, 60);
  stores.commands.record();

  expect(services.audioEngine.getSoundedNotes('melody')).toMatchObject([{ pitch: 60 }]);
  expect(getRecordedNotes()).toMatchObject([{ pitch: 60 }]);
});

test('a key that is held when Learn starts still ends', async () => {
  const { stores, controller, getHeldPitches } = await launchWithArmedTrack();
  controller.sendNote(60, 100);
  expect(getHeldPitches()).toEqual([60]);
  stores.midiBindings.getState().startLearning({ action: 'play', stripIndex: null });
  controller.sendNote(60, 0);
  expect(getHeldPitches()).toEqual([]);
});

test('a disconnection ends held and sustained notes, and the band plays on', async () => {
  const { stores, controller, advanceTime, getHeldPitches } = await launchWithArmedTrack();
  await stores.transport.getState().play();
  await advanceTime(500);
  controller.sendControlChanges(64, [127]);
  controller.tapKeys(64);
  controller.sendNote(60, 100);
  expect(getHeldPitches()).toEqual([64, 60]);

  controller.disconnect();
  await advanceTime(500);
  expect(getHeldPitches()).toEqual([]);
  expect(stores.transport.getState().status).toBe('playing');
  expect(stores.notices.getState().notice.title).toBe('Stage Keys 49 disconnected');
});
