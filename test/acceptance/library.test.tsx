import { screen } from '@testing-library/react-native';

import { createTestSong } from '../createTestSong';
import { press, renderApp } from '../renderApp';

test('acceptance 1: a fresh install shows the empty own-songs state and 10 demos', async () => {
  await renderApp();

  expect(screen.getByText('No songs yet — create one or open a demo.')).toBeOnTheScreen();
  expect(screen.getByText('0/3')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Demos' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(10);
});

test('acceptance 3: a free user with 3 songs taps New, gets the Paywall, and no song is created', async () => {
  const songs = ['One', 'Two', 'Three'].map((title) => createTestSong('C | G', { title }));
  const app = await renderApp({ songs });
  expect(screen.getByText('3/3')).toBeOnTheScreen();

  await press('New song');

  expect(app.getRouteName()).toBe('Paywall');
  expect(screen.queryByLabelText('Create')).toBeNull();
  expect(await app.services.songStore.listSongs()).toHaveLength(3);
});
