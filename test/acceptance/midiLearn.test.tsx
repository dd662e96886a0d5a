import { screen } from '@testing-library/react-native';

import { createMidiController } from '../createMidiController';
import { createTestSong } from '../createTestSong';
import { press, renderApp, runAndSettle } from '../renderApp';

test('acceptance 10: a pad mapped to Play in MIDI Learn toggles playback', async () => {
  const { services, stores, navigate } = await renderApp({
    openSong: createTestSong('C | Am | F | G'),
  });
  const controller = createMidiController(services.midiPort);
  await runAndSettle(controller.connect);
  await navigate('MidiDevices');
  await press('MIDI Learn');
  await press('Learn Play or stop');
  await runAndSettle(() => controller.tapKeys(36));
  expect(screen.getByText('Note 36 · Stage Keys 49')).toBeOnTheScreen();

  await runAndSettle(() => controller.tapKeys(36));
  await runAndSettle(() => services.audioEngine.advance(4));
  expect(stores.transport.getState().status).toBe('playing');
  expect(services.audioEngine.getSoundedNotes('part:Bass')).not.toHaveLength(0);

  await runAndSettle(() => controller.tapKeys(36));
  expect(stores.transport.getState().status).toBe('stopped');
});
