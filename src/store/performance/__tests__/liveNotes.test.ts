import { USB_KEYBOARD } from '../../../../dev/midi/createScriptedMidiPort';
import { createPerformer } from '../../../../test/createPerformer';
import { createTestSong } from '../../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../../test/createTestStores';
import { addTestTrack } from '../../../../test/editTestSong';
import { deleteTrack } from '../../../song/edits/trackEdits';
import type { Stores } from '../../createStores';

beforeEach(() => jest.useFakeTimers());

async function launchStores(armedTrackId: string | null = 'melody') {
  const song = addTestTrack(addTestTrack(createTestSong('C | F'), 'melody', []), 'solo', []);
  const app = await createTestStores({ openSong: song });
  app.stores.performance.getState().armTrack(armedTrackId);
  await flushPromises();
  const listHeldPitches = () => app.services.audioEngine.getHeldNotes().map(({ pitch }) => pitch);
  return { ...app, ...createPerformer(app), listHeldPitches };
}

const CHANGES: Record<string, (stores: Stores) => unknown> = {
  'an octave shift': ({ performance }) => performance.getState().setOptions({ lowestKeyPitch: 72 }),
  'a transposition': ({ transport }) => transport.getState().transposeBy(2),
  'a change of track': ({ performance }) => performance.getState().armTrack('solo'),
  'deleting the track': ({ song }) => song.getState().editSong(deleteTrack('melody')),
  'closing the song': ({ song }) => song.getState().closeSong(),
};

describe('live notes', () => {
  it.each(Object.keys(CHANGES))('regression: C4 held across %s ends on release', async (change) => {
    const { stores, pressKey, releaseKey, listHeldPitches } = await launchStores();
    pressKey(60);
    expect(listHeldPitches()).toEqual([60]);
    await CHANGES[change](stores);
    releaseKey(60);
    expect(listHeldPitches()).toEqual([]);
  });

  it('regression: C4 held on a controller ends when it disconnects', async () => {
    const { services, listHeldPitches } = await launchStores();
    services.midiPort.connect(USB_KEYBOARD);
    await flushPromises();
    services.midiPort.send({ messageType: 'note', number: 60, value: 100 });
    expect(listHeldPitches()).toEqual([60]);
    services.midiPort.disconnect(USB_KEYBOARD);
    expect(listHeldPitches()).toEqual([]);
  });

  it('sounds before any store changes', async () => {
    const { stores, pressKey, listHeldPitches } = await launchStores();
    const pitchesAtUpdate: number[][] = [];
    stores.performance.subscribe(() => pitchesAtUpdate.push(listHeldPitches()));
    pressKey(60);
    expect(pitchesAtUpdate).toEqual([[60]]);
  });

  it('ends the earlier key when a finger slides', async () => {
    const { stores, listHeldPitches } = await launchStores();
    stores.performance.getState().startNote('finger', 60, 90, 0);
    stores.performance.getState().startNote('finger', 62, 90, 0);
    expect(listHeldPitches()).toEqual([62]);
  });

  it('keeps a pitch sounding until its last source lets go', async () => {
    const { stores, pressKey, releaseKey, listHeldPitches } = await launchStores();
    pressKey(60);
    stores.performance.getState().startNote('finger', 60, 90, 0);
    releaseKey(60);
    expect(listHeldPitches()).toContain(60);
    stores.performance.getState().releaseNotes('finger');
    expect(listHeldPitches()).toEqual([]);
  });

  it('sounds a piano and records nothing with no armed track', async () => {
    const { stores, services, playChord } = await launchStores(null);
    playChord(60);
    expect(services.audioEngine.getSoundedNotes()).toMatchObject([
      { pitch: 60, instrument: { program: 0, isDrumKit: false } },
    ]);
    expect(stores.song.getState().canUndo).toBe(false);
  });
});
