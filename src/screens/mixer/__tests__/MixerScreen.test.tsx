import { fireEvent, screen } from '@testing-library/react-native';

import { createTestSong } from '../../../../test/createTestSong';
import { addTestTrack } from '../../../../test/editTestSong';
import { BASS } from '../../../../test/playbackFixtures';
import { enterText, press, renderApp, runAndSettle } from '../../../../test/renderApp';
import type { Song } from '../../../song/song';

async function renderMixer(openSong: Song = createTestSong('C | G')) {
  const app = await renderApp({ openSong });
  await app.navigate('Mixer');
  const listRecordedNames = () =>
    app.stores.band
      .getState()
      .tracks.filter(({ kind }) => kind === 'recorded')
      .map(({ part }) => part);
  return { ...app, engine: app.services.audioEngine, listRecordedNames };
}

test('a slow drag is heard as it moves, and is one undo step', async () => {
  const { engine, services, stores } = await renderMixer();
  const originalVolume = engine.getMix(BASS).volume;
  const fireSliderEvent = (name: string, value: number) =>
    runAndSettle(() => fireEvent(screen.getByLabelText('Bass volume'), name, value));
  await fireSliderEvent('slidingStart', originalVolume);
  await fireSliderEvent('valueChange', 60);
  expect(engine.getMix(BASS).volume).toBe(60);
  services.clock.advance(5000);
  await fireSliderEvent('valueChange', 20);
  await fireSliderEvent('slidingComplete', 20);
  await press('Undo');
  expect([engine.getMix(BASS).volume, stores.song.getState().canUndo]).toEqual([
    originalVolume,
    false,
  ]);
});

test('an instrument is chosen by family, and sounds', async () => {
  const { engine } = await renderMixer();
  await press('Expand Bass');
  await press(/^Bass instrument/);
  await press('Brass');
  await press('Tuba');
  const tuba = { program: 58, isDrumKit: false };
  expect(engine.getInstrument(BASS)).toEqual(tuba);
  expect(engine.getHeldNotes().map(({ instrument }) => instrument)).toEqual([tuba]);
});

test('recorded tracks are added, renamed and reordered', async () => {
  const { listRecordedNames } = await renderMixer(addTestTrack(createTestSong('C'), 'Tune', []));
  await press('Add track');
  await press('Melody track');
  await press('More for Melody');
  await press('Rename');
  await enterText('Track name', 'Flute line');
  await press('Save');
  await press('More for Flute line');
  await press('Move up');
  expect(listRecordedNames()).toEqual(['Flute line', 'Tune']);
});

test('deleting a track with notes asks first', async () => {
  const { listRecordedNames } = await renderMixer(
    addTestTrack(createTestSong('C'), 'Tune', [[0, 60]]),
  );
  await press('Expand Tune');
  await press('More for Tune');
  await press('Delete track');
  expect(listRecordedNames()).toEqual(['Tune']);
  await press('Delete');
  expect(listRecordedNames()).toEqual([]);
});

test('Add track is disabled at 32 tracks, with a hint', async () => {
  const names = Array.from({ length: 27 }, (_, index) => `Take ${index}`);
  await renderMixer(
    names.reduce((song, name) => addTestTrack(song, name, []), createTestSong('C')),
  );
  expect(screen.getByLabelText('Add track')).toBeDisabled();
  expect(screen.getByText('A song holds 32 tracks. Delete one to add another.')).toBeTruthy();
});
