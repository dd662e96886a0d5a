import { createTestSong, formatChart } from '../../../../test/createTestSong';
import { listBarIds } from '../../../song/timeline';
import { CHORD_SETTLE_MS } from '../createChordListener';
import { launchWithController } from './launchWithController';

beforeEach(() => jest.useFakeTimers());

async function launchWithEntryOpen() {
  const openSong = createTestSong('F | F', { key: 'F' });
  const app = await launchWithController({ openSong });
  app.stores.editor.getState().openEntry(listBarIds(openSong)[1]);

  async function getSettledChart() {
    await app.advanceTime(CHORD_SETTLE_MS);
    return formatChart(app.stores.song.getState().song);
  }
  return { ...app, getSettledChart };
}

test.each([
  ['a seventh chord', [55, 58, 62, 65], 'F | Gm7'],
  ['an inversion', [50, 58, 65], 'F | Bb/D'],
  ['two keys', [60, 67], 'F | F'],
  ['a cluster', [60, 61, 62], 'F | F'],
])('playing %s gives the expected chart', async (_name, pitches, expectedChart) => {
  const { controller, getSettledChart } = await launchWithEntryOpen();
  controller.tapKeys(...pitches);
  expect(await getSettledChart()).toBe(expectedChart);
});

test('a slowly rolled chord ends complete, as one undo step', async () => {
  const { stores, controller, advanceTime, getSettledChart } = await launchWithEntryOpen();
  for (const pitch of [60, 64, 67, 70]) {
    controller.sendNote(pitch, 90);
    await advanceTime(300);
  }
  expect(await getSettledChart()).toBe('F | C7');
  stores.song.getState().undo();
  expect(await getSettledChart()).toBe('F | F');
});

test('the sustain pedal does not merge two chords', async () => {
  const { controller, getSettledChart } = await launchWithEntryOpen();
  controller.sendControlChanges(64, [127]);
  controller.tapKeys(60, 64, 67);
  await getSettledChart();
  controller.tapKeys(62, 65, 69);
  expect(await getSettledChart()).toBe('F | Dm');
});

test('with chord entry closed, a chord changes nothing', async () => {
  const { stores, controller, getSettledChart } = await launchWithEntryOpen();
  stores.editor.getState().closeEntry();
  controller.tapKeys(60, 64, 67);
  expect(await getSettledChart()).toBe('F | F');
});
