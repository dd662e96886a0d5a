import { fireEvent, screen } from '@testing-library/react-native';

import { METRONOME_TRACK_ID } from '../../src/playback/segmentNotes';
import { createTestSong } from '../createTestSong';
import { BASS, DRUMS, formatBarRoots, listIntervals } from '../playbackFixtures';
import { enterText, press, renderApp, runAndSettle } from '../renderApp';

async function renderSong(openSong = createTestSong('C | Am | F | G')) {
  const app = await renderApp({ openSong });
  const engine = app.services.audioEngine;
  return {
    ...app,
    engine,
    playFor: (seconds: number) => runAndSettle(() => engine.advance(seconds)),
  };
}

async function turnOffCountIn() {
  await press('Count-in: 1 bar');
  await press('Count-in: 2 bars');
}

test('acceptance 4: a tempo typed during playback applies from the next beat, with no stop', async () => {
  const { engine, playFor } = await renderSong();
  await turnOffCountIn();
  await press('Metronome');
  await press('Play');
  await playFor(1.3);
  await press('Tempo: 120');
  await enterText('Beats a minute', '90');
  await runAndSettle(() => fireEvent(screen.getByLabelText('Beats a minute'), 'submitEditing'));
  await playFor(1.7);

  expect(listIntervals(engine, METRONOME_TRACK_ID)).toEqual([0.5, 0.5, 0.5, 0.667, 0.667]);
  expect(engine.calls.filter(({ method }) => method === 'stopAll')).toEqual([]);
  await press('Close');
  expect(screen.getByLabelText('Tempo: 90')).toBeTruthy();
});

test('acceptance 5: a muted bass is silent, and soloed drums play alone', async () => {
  const { engine, stores, navigate, playFor } = await renderSong();
  const listTrackIdsSince = (time: number) =>
    new Set(
      engine
        .getSoundedNotes()
        .filter((note) => note.startTime > time)
        .map((note) => note.trackId),
    );
  await turnOffCountIn();
  await navigate('Mixer');
  await press('Loop');
  await press('Mute Bass');
  await press('Play');
  await playFor(8);
  const otherTrackIds = stores.band
    .getState()
    .tracks.map(({ id }) => id)
    .filter((id) => id !== BASS);
  expect(listTrackIdsSince(0)).toEqual(new Set(otherTrackIds));

  await press('Solo Drums');
  await playFor(8);
  expect(listTrackIdsSince(8)).toEqual(new Set([DRUMS]));
});

test('acceptance 6: Loop repeats the selected chorus until it is stopped', async () => {
  const { engine, playFor } = await renderSong(
    createTestSong([
      { bars: 'C | Am' },
      { type: 'chorus', bars: 'F | G' },
      { type: 'ending', bars: 'C' },
    ]),
  );
  await turnOffCountIn();
  await press('Chorus options');
  await press('Select section');
  await press('Loop');
  await press('Play');
  await playFor(15);
  await press('Stop');
  await playFor(4);

  expect(formatBarRoots(engine)).toBe('F G F G F G F G');
  expect(screen.getByLabelText('Play')).toBeTruthy();
});

test('acceptance 7: in 6/8, a count-in of one bar is two dotted-quarter clicks', async () => {
  const { engine, playFor } = await renderSong(
    createTestSong('C | G', { timeSig: '6/8', tempo: 60 }),
  );
  expect(screen.getByLabelText('Count-in: 1 bar')).toBeTruthy();
  await press('Play');
  await playFor(1.2);
  expect(screen.getByLabelText('Count-in, beat 2')).toBeTruthy();
  await playFor(2);

  expect(engine.getSoundedNotes(METRONOME_TRACK_ID).map(({ tick }) => tick)).toEqual([0, 720]);
  expect(listIntervals(engine, METRONOME_TRACK_ID)).toEqual([1]);
  expect(Math.floor(engine.getSoundedNotes(BASS)[0].tick! / 120) * 120).toBe(1440);
});
