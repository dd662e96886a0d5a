import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../test/createTestServices';
import { createTestSong, formatChart } from '../../../../test/createTestSong';
import {
  enterText,
  press,
  renderApp,
  resizeWindow,
  runAndSettle,
  TABLET_WINDOW,
} from '../../../../test/renderApp';

const createSongs = (...titles) => titles.map((title) => createTestSong('C | G', { title }));
const listStoredTitles = async (app) =>
  (await app.services.songStore.listSongs()).map(({ title }) => title).sort();

test('New song creates the chosen form in the chosen key, and shows it', async () => {
  const app = await renderApp();

  await press('New song');
  await enterText('Title', 'Drill');
  await press('ii–V–I');
  await press('B♭ major');
  await press('Create');

  const { song } = app.stores.song.getState();
  expect(song.title).toBe('Drill');
  expect(formatChart(song)).toBe('Cm7 | F7 | Bbmaj7 | %');
  expect(app.getRouteName()).toBe('Arrangement');
});

test.each([
  ['   ', 'Enter a title.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('the title %j is refused beside its field', async (title, message) => {
  const app = await renderApp();

  await press('New song');
  await enterText('Title', title);
  await press('Create');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await listStoredTitles(app)).toEqual([]);
});

test('a typed title survives a rotation into the tablet layout', async () => {
  await renderApp();
  await press('New song');
  await enterText('Title', 'Half typed');

  await resizeWindow(TABLET_WINDOW);

  expect(screen.getByText('Your band is ready', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typed');
});

test('Rename and Duplicate change the list and the storage', async () => {
  const app = await renderApp({ songs: createSongs('Sketch') });

  await press('Actions for Sketch');
  await press('Rename');
  await enterText('Title', 'Harbour');
  await press('Save');
  await press('Actions for Harbour');
  await press('Duplicate');

  expect(screen.getByLabelText('Open Harbour copy')).toBeOnTheScreen();
  expect(await listStoredTitles(app)).toEqual(['Harbour', 'Harbour copy']);
});

test('Delete asks first, and offers the song as a file', async () => {
  const app = await renderApp({ songs: createSongs('Sketch') });

  await press('Actions for Sketch');
  await press('Delete');
  await press('Share as JSON');
  expect(app.services.files.sharedFiles.map(({ name }) => name)).toEqual(['Sketch.json']);
  expect(await listStoredTitles(app)).toEqual(['Sketch']);

  await press('Delete');
  expect(screen.queryByLabelText('Open Sketch')).toBeNull();
  expect(await listStoredTitles(app)).toEqual([]);
});

test('a demo cannot be renamed or deleted', async () => {
  const app = await renderApp();

  await press(`Actions for ${app.stores.library.getState().demos[0].title}`);

  expect(screen.getByLabelText('Copy to my songs')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Rename|Delete)$/)).toBeNull();
});

test('Import leads to the Paywall at the free limit', async () => {
  const app = await renderApp({ songs: createSongs('One', 'Two', 'Three') });

  await press('Import');

  expect(app.getRouteName()).toBe('Paywall');
});

test('unreadable storage keeps the demos, and Try again shows the songs', async () => {
  const services = createTestServices();
  jest.spyOn(services.songStore, 'listSongs').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ services, songs: createSongs('Sketch') });
  expect(screen.getAllByLabelText(/^Open /)).toHaveLength(10);

  await press('Try again');

  expect(screen.getByLabelText('Open Sketch')).toBeOnTheScreen();
});

test('an unreadable song says so, and the others still open', async () => {
  const app = await renderApp({ songs: createSongs('Broken', 'Intact'), window: TABLET_WINDOW });
  jest.spyOn(app.services.songStore, 'loadSong').mockRejectedValueOnce(new Error('malformed row'));

  await press('Open Broken');
  expect(screen.getByText('This song won’t open')).toBeOnTheScreen();
  await press('Open Intact');

  expect(app.stores.song.getState().song.title).toBe('Intact');
});

test('returning to the Library stops the band', async () => {
  const app = await renderApp({ openSong: createTestSong('C | G') });
  await runAndSettle(app.stores.transport.getState().play);

  await press('Back');

  expect(app.stores.transport.getState().status).toBe('stopped');
});
