import { createPerformer } from '../createPerformer';
import { createTestSong } from '../createTestSong';
import { activate, dragInRoll, getRollPoint, layOutRoll } from '../pianoRollGestures';
import { press, renderApp } from '../renderApp';

it('acceptance 8: four notes recorded in step mode, one dragged in the Piano Roll, and Undo restores it', async () => {
  const app = await renderApp({ openSong: createTestSong('C | Am | F | G') });
  const { listNotes } = createPerformer(app);
  await press('Keyboard and pads');
  await press('Recording options');
  await press('Step');
  await press('1/4');
  await press('Close');
  await press('Record');
  for (const name of ['C4', 'D4', 'E4', 'D4']) await activate(`Key ${name}`);
  await press('Record');
  const recordedNotes = [
    [0, 60, 480],
    [480, 62, 480],
    [960, 64, 480],
    [1440, 62, 480],
  ];
  expect(listNotes()).toEqual(recordedNotes);

  await press('Edit the notes of Melody');
  await layOutRoll();
  await dragInRoll(getRollPoint(600), getRollPoint(1080, 5));
  expect(listNotes()).toEqual([
    [0, 60, 480],
    [960, 64, 480],
    [960, 67, 480],
    [1440, 62, 480],
  ]);

  await press('Undo');
  expect(listNotes()).toEqual(recordedNotes);
});
