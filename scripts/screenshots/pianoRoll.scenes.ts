import { createTestSong } from '../../test/createTestSong';
import { addTestTrack } from '../../test/editTestSong';
import { defineScene } from './defineScene';

// prettier-ignore
const MELODY = [
  [0, 65, 480], [480, 69], [720, 71], [960, 72, 720], [1920, 74, 480], [2400, 72], [2640, 71],
  [2880, 67, 900], [3840, 64, 720], [4560, 67], [4800, 71, 960], [5760, 69, 1440],
];
const BEAT = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((beat) => [
  [480 * beat, beat % 2 === 0 ? 36 : 38, 120],
  [480 * beat, 42, 120],
  [480 * beat + 240, beat % 4 === 3 ? 46 : 42, 120],
]);

function createSong() {
  const form = [{ type: 'chorus' as const, repeatCount: 2, bars: 'Fmaj7 | G7 | Em7 | Am7 D7' }];
  const song = addTestTrack(createTestSong(form, { tempo: 84 }), 'Melody', MELODY, {
    program: 65,
    isDrumKit: false,
  });
  return addTestTrack(
    addTestTrack(song, 'Beat', BEAT, { program: 0, isDrumKit: true }),
    'Solo',
    [],
  );
}

defineScene('pianoRoll', async (app, capture) => {
  await app.openSong(createSong());
  await app.tap('Keyboard and pads');
  await app.page.evaluate(() => barline.stores.performance.getState().armTrack('Melody'));
  await capture('over-chart');

  await app.navigate('PianoRoll', { trackId: 'Melody' });
  await app.page.evaluate(() =>
    barline.stores.performance.getState().startNote('scene', 67, 90, Date.now()),
  );
  await capture('keys');
  await app.page.evaluate(() => barline.stores.performance.getState().releaseNotes('scene'));

  await app.tap('Recording options');
  await capture('options');
  await app.tap('Step');
  await app.tap('Big keys');
  await app.tap('Close');
  await app.tap('Record');
  await app.tap('Rest');
  await capture('step-big-keys');
  await app.tap('Record');

  await app.tap('Keyboard and pads');
  await app.tap('Note actions');
  await capture('menu');
  await app.tap('Select all');
  await capture('selection');
  await app.tap('Note actions');
  // A wide toolbar has its own Edit notes button, so the menu must be open first.
  await app.getControl('Select all').waitFor();
  await app.tap('Edit notes');
  await capture('edit-notes');
  await app.tap('Close');

  await app.navigate('PianoRoll', { trackId: 'Solo' });
  await capture('empty');
  await app.navigate('PianoRoll', { trackId: 'Beat' });
  await app.tap('Keyboard and pads');
  await capture('drums');
});
