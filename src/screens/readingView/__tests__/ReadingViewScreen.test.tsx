import { screen, within } from '@testing-library/react-native';

import { createTestSong } from '../../../../test/createTestSong';
import { formatBarRoots } from '../../../../test/playbackFixtures';
import { press, renderApp, runAndSettle } from '../../../../test/renderApp';

async function renderReadingView(...form: Parameters<typeof createTestSong>) {
  const app = await renderApp({ openSong: createTestSong(...form) });
  await runAndSettle(() => app.stores.settings.getState().updateSettings({ countInBars: 0 }));
  await press('Reading view');
  return {
    ...app,
    playFor: (seconds: number) => runAndSettle(() => app.services.audioEngine.advance(seconds)),
  };
}

test('a capo changes the chart and the diagrams, but not the notes or the song', async () => {
  const { services, stores, playFor } = await renderReadingView('A | D', { key: 'A' });
  const song = stores.song.getState().song;
  for (const label of ['Chord display', 'Capo', 'Guitar', 'Close']) await press(label);
  expect(screen.getByText('G major · Capo 2')).toBeTruthy();
  expect(screen.getByLabelText('Bar 1: G, current')).toBeTruthy();
  expect(screen.getByLabelText('Next: C, frets x 3 2 0 1 0')).toBeTruthy();

  await press('Play');
  await playFor(3);
  expect(formatBarRoots(services.audioEngine)).toBe('A D');
  expect(stores.song.getState().song).toBe(song);
});

test('the controls hide while the band plays, and return when it stops', async () => {
  const { stores, playFor } = await renderReadingView('C | F | G | C');
  await press('Play');
  await playFor(0.5);
  await runAndSettle(undefined, 3100);
  expect(screen.queryByLabelText('Stop')).toBeNull();

  await runAndSettle(() => stores.commands.play());
  expect(screen.getByLabelText('Play')).toBeTruthy();
});

test('the last bar of a key cycle shows the next key, and the loop’s first line in that key', async () => {
  const { stores, playFor } = await renderReadingView(
    `C | Am | F | Dm | Em | G | ${Array(20).fill('C').join('|')}`,
  );
  await runAndSettle(() => {
    stores.transport.getState().setLoop({ startBar: 0, endBar: 6 });
    stores.transport.getState().setKeyCycle('fourth');
  });
  await press('Play');
  await playFor(9);
  expect(screen.queryByText(/^Next key: /)).toBeNull();

  await playFor(2);
  expect(screen.getByText('Next key: F major')).toBeTruthy();
  expect(within(screen.getByTestId('pinned-line')).getByLabelText('Bar 2: Dm')).toBeTruthy();

  await playFor(2);
  expect(screen.getByLabelText('Bar 1: F, current')).toBeTruthy();
});
