import { createTestSong } from '../../../../test/createTestSong';
import { launchWithController } from './launchWithController';

beforeEach(() => jest.useFakeTimers());

async function launchWithFader(options = {}) {
  const app = await launchWithController({ isPro: true, ...options });
  await app.learn('volume', () => app.controller.sendControlChanges(7, [10, 11, 12]), 1);
  return { ...app, getTrack: () => app.stores.band.getState().tracks[1] };
}

test('a fader sets the volume of the same strip in every song', async () => {
  const otherSong = createTestSong('C', { styleId: 'medium-swing' });
  const { stores, controller, advanceTime, getTrack } = await launchWithFader({
    songs: [otherSong],
  });
  controller.sendControlChanges(7, [50, 40]);
  await advanceTime(100);
  expect(getTrack().volume).toBe(40);

  await stores.song.getState().openSong(otherSong.id);
  controller.sendControlChanges(7, [33]);
  await advanceTime(100);
  expect(getTrack().volume).toBe(33);
});

test('a knob covers the whole pan range', async () => {
  const { controller, advanceTime, learn, getTrack } = await launchWithFader();
  await learn('pan', () => controller.sendControlChanges(10, [60, 61]), 1);
  const pans = [];
  for (const value of [0, 64, 127]) {
    controller.sendControlChanges(10, [value]);
    await advanceTime(100);
    pans.push(getTrack().pan);
  }
  expect(pans).toEqual([-64, 0, 63]);
});

test('every step of a quickly turned encoder counts', async () => {
  const { controller, advanceTime, learn, getTrack } = await launchWithFader();
  await learn('volume', () => controller.sendControlChanges(16, [1, 1, 1]), 1);
  const { volume } = getTrack();
  controller.sendControlChanges(16, [127, 127, 126, 127, 1]);
  await advanceTime(100);
  expect(getTrack().volume).toBe(volume - 4);
});

test.each(['mute', 'solo'])('a pad toggles %s', async (action) => {
  const { controller, learn, getTrack } = await launchWithFader();
  await learn(action, () => controller.tapKeys(36), 1);
  controller.tapKeys(36);
  expect(getTrack()[action]).toBe(true);
  controller.tapKeys(36);
  expect(getTrack()[action]).toBe(false);
});

test('a binding for a strip that the song lacks changes nothing', async () => {
  const { stores, controller, learn } = await launchWithFader();
  await learn('mute', () => controller.tapKeys(36), 31);
  const { song } = stores.song.getState();
  controller.tapKeys(36);
  expect(stores.song.getState().song).toBe(song);
});

test('after Pro lapses, the binding is kept but only shows a notice', async () => {
  const { stores, services, controller, advanceTime, getTrack } = await launchWithFader();
  services.billing.setOwnedPlan(null);
  await advanceTime(0);
  const { volume } = getTrack();
  controller.sendControlChanges(7, [1, 2]);
  await advanceTime(100);

  expect(getTrack().volume).toBe(volume);
  expect(stores.midiBindings.getState().bindings).toHaveLength(1);
  expect(stores.notices.getState().notice.title).toBe('Mixer control needs Pro');
});

test('1,000 messages a second leave playback on time, as one undo step and one save', async () => {
  async function playWithMessages(shouldSend) {
    const app = await launchWithFader();
    const initialVolume = app.getTrack().volume;
    await app.stores.transport.getState().play();
    const initialSaveCount = app.services.songStore.saveSongCount;
    for (let index = 0; index < 4000; index++) {
      if (shouldSend) app.controller.sendControlChanges(7, [1 + (index % 120)]);
      app.services.clock.advance(1);
      jest.advanceTimersByTime(1);
      if (index % 25 === 0) app.services.audioEngine.advance(0.025);
      await Promise.resolve();
    }
    await app.advanceTime(500);
    const saveCount = app.services.songStore.saveSongCount - initialSaveCount;
    const notes = app.services.audioEngine.getSoundedNotes();
    const onsets = notes.map(({ trackId, startTime }) => `${trackId} ${startTime}`);
    return { ...app, initialVolume, saveCount, onsets };
  }
  const quiet = await playWithMessages(false);
  const { stores, getTrack, initialVolume, saveCount, onsets } = await playWithMessages(true);

  expect(onsets.length).toBeGreaterThan(20);
  expect(onsets).toEqual(quiet.onsets);
  expect(getTrack().volume).toBe(1 + (3999 % 120));
  expect(saveCount).toBe(1);
  stores.song.getState().undo();
  expect(getTrack().volume).toBe(initialVolume);
  expect(stores.song.getState().canUndo).toBe(false);
});

test("a fader's last value is dropped if its track is deleted first", async () => {
  const { stores, controller, advanceTime, learn } = await launchWithController({ isPro: true });
  stores.band.getState().addRecordedTrack(false);
  const stripIndex = stores.band.getState().tracks.length - 1;
  await learn('volume', () => controller.sendControlChanges(7, [10, 11, 12]), stripIndex);
  controller.sendControlChanges(7, [50, 40]);
  stores.commands.undo();
  stores.commands.undo();
  await advanceTime(100);
  expect(stores.song.getState()).toMatchObject({ song: { trackOrder: [] }, canRedo: true });
  expect(stores.notices.getState().notice.kind).not.toBe('error');
});
