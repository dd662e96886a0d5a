import { fireEvent, screen } from '@testing-library/react-native';

import { createTestSong } from '../../../../test/createTestSong';
import { enterText, press, renderApp, runAndSettle } from '../../../../test/renderApp';

const openSong = createTestSong([{ bars: 'C | Am', repeatCount: 2 }]);

test('the position shows the chart’s bar number and which time it is', async () => {
  const { stores } = await renderApp({ openSong });
  await runAndSettle(() => stores.transport.getState().seek(3 * 1920 + 960));
  expect(screen.getByLabelText('Bar 2, beat 3, time 2 of 2')).toHaveTextContent(/2\.3/);
});

test('a typed tempo outside the range is refused beside the field', async () => {
  const { stores } = await renderApp({ openSong });
  await press('Tempo: 120');
  await enterText('Beats a minute', '500');
  await runAndSettle(() => fireEvent(screen.getByLabelText('Beats a minute'), 'submitEditing'));
  expect(screen.getByText('From 30 to 300')).toBeTruthy();
  expect(stores.song.getState().song!.tempo).toBe(120);
});

test('tapping sets the tempo', async () => {
  await renderApp({ openSong });
  await press('Tempo: 120');
  for (const timeStamp of [0, 750, 1500]) {
    await runAndSettle(() =>
      fireEvent.press(screen.getByLabelText('Tap the tempo'), { timeStamp }),
    );
  }
  await press('Close');
  expect(screen.getByLabelText('Tempo: 80')).toBeTruthy();
});

test('the key moves by a semitone or to a chosen key, and Undo restores it', async () => {
  await renderApp({ openSong });
  await press('Key: C major');
  await press('Up a semitone');
  await press('Close');
  await press('Key: D♭ major');
  await press('A major');
  await press('Close');
  expect(screen.getByLabelText('Key: A major')).toBeTruthy();
  await press('Undo');
  expect(screen.getByLabelText('Key: C major')).toBeTruthy();
});

test('the chip shows a running trainer and turns it off with one tap', async () => {
  await renderApp({ openSong });
  await press('Practice');
  await press('Speed trainer');
  await press('Close');
  expect(screen.getByText('90 to 120')).toBeTruthy();
  await press('Turn off the trainer');
  expect(screen.queryByLabelText('Turn off the trainer')).toBeNull();
  expect(screen.getByLabelText('Tempo: 120')).toBeTruthy();
});

test('an interruption is explained until playback goes on', async () => {
  const { services } = await renderApp({ openSong });
  await press('Play');
  await runAndSettle(() => services.audioEngine.interrupt({ type: 'began' }));
  expect(screen.getByText(/^Paused by a call/)).toBeTruthy();
  await press('Play');
  expect(screen.queryByText(/^Paused by a call/)).toBeNull();
});
