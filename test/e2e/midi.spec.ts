import { createTestSong } from '../createTestSong';
import { expect, test } from './support/fixtures';
import { sendControlChanges, setKeyboardConnected } from './support/midi';

test('a learned pedal runs the band after a restart and a reconnection', async ({ app, page }) => {
  const getStatus = () => page.evaluate(() => barline.stores.transport.getState().status);
  await setKeyboardConnected(app, true);
  await app.navigate('MidiDevices');
  await app.tap('MIDI Learn');
  await app.tap('Learn Play or stop');
  await sendControlChanges(app, 80, [127, 0]);
  await expect(app.getText('CC 80 · Stage Keys 49')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => barline.services.songStore.listBindings()))
    .toHaveLength(1);

  await app.launch();
  await app.openSong(createTestSong([{ bars: 'C | Am | F | G', repeatCount: 16 }]));
  await setKeyboardConnected(app, true);
  await sendControlChanges(app, 80, [127, 0]);
  await expect.poll(getStatus).toBe('playing');

  await setKeyboardConnected(app, false);
  await expect(app.getText('Stage Keys 49 disconnected')).toBeVisible();
  expect(await getStatus()).toBe('playing');

  await setKeyboardConnected(app, true);
  await sendControlChanges(app, 80, [127, 0]);
  await expect.poll(getStatus).toBe('stopped');
});
