import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createTestSong } from '../../../test/createTestSong';
import { press, renderApp, runAndSettle } from '../../../test/renderApp';

test('deleting the open song leaves its screens', async () => {
  const song = createTestSong('C | G');
  const app = await renderApp({ openSong: song });
  await app.navigate('Mixer');

  await runAndSettle(() => app.stores.library.getState().deleteSong(song.id));

  expect(app.getRouteName()).toBe('Library');
});

test('opening another song shows its Arrangement, whatever screen was shown', async () => {
  const otherSong = createTestSong('Dm | G7');
  const app = await renderApp({ openSong: createTestSong('C | G'), songs: [otherSong] });
  await app.navigate('Mixer');

  await runAndSettle(() => app.stores.library.getState().showSong(otherSong.id));

  expect(app.getRouteName()).toBe('Arrangement');
});

test('a notice is shown as a toast', async () => {
  const app = await renderApp();

  await runAndSettle(app.stores.notices.getState().showSaveError);

  expect(screen.getByText('That change could not be saved')).toBeOnTheScreen();
});

test('a toast is drawn inside an open dialog, and stays after the dialog closes', async () => {
  const app = await renderApp();
  await press('New song');

  await runAndSettle(app.stores.notices.getState().showSaveError);
  const dialog = within(screen.UNSAFE_getByType(Modal));
  expect(dialog.getByText('That change could not be saved')).toBeOnTheScreen();
  await press('Cancel');

  expect(screen.getByText('That change could not be saved')).toBeOnTheScreen();
});

test('a toast that has timed out is not repeated by a dialog', async () => {
  const app = await renderApp();
  await runAndSettle(app.stores.notices.getState().showSaveError);
  await runAndSettle(() => jest.advanceTimersByTime(10_000));

  await press('New song');

  expect(screen.queryByText('That change could not be saved')).toBeNull();
});

test('the screens are hidden from screen readers until a modal sheet closes', async () => {
  await renderApp({ openSong: createTestSong('C | G') });

  await press('Song options');
  expect(screen.queryByLabelText('Play')).toBeNull();
  await press('Close');

  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
});

test('a rendering error offers a restart, and a pending edit is saved', async () => {
  const song = createTestSong('C | G');
  const app = await renderApp({ openSong: song });
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await runAndSettle(() => {
    app.stores.transport.getState().setTempo(90);
    app.stores.library.setState({ demos: [null] });
  });
  logError.mockRestore();

  expect(screen.getByLabelText('Restart')).toBeOnTheScreen();
  expect((await app.services.songStore.loadSong(song.id)).song.tempo).toBe(90);
});

test('a new Android activity keeps the stores, stops the band and starts at the Library', async () => {
  const app = await renderApp({ openSong: createTestSong('C | G') });
  await runAndSettle(() => app.stores.transport.getState().play());

  const stores = await app.remount();

  expect(stores).toBe(app.stores);
  expect(stores.transport.getState().status).toBe('stopped');
  expect(screen.getByLabelText('New song')).toBeVisible();
  expect(screen.queryByLabelText('Bar 1: C')).toBeNull();
});
