import { createTestSong } from '../createTestSong';
import { expect, test } from './support/fixtures';

test('a style is previewed, then applied while the band plays', async ({ app, page }) => {
  await app.openSong(createTestSong([{ bars: 'Dm7 | G7 | Cmaj7 | %', repeatCount: 16 }]));
  await app.navigate('StylePicker');
  await app.tap('Jazz');

  await app.tap('Preview Medium Swing');
  await page.waitForFunction(
    () => barline.stores.transport.getState().preview?.status === 'playing',
  );
  await app.tap('Stop previewing Medium Swing');
  expect((await app.getOpenSong()).styleId).toBe('campfire-pop');

  await app.tap('Play');
  await page.waitForFunction(() => barline.stores.transport.getState().status === 'playing');
  await app.tap('Medium Swing');

  await expect(app.getControl('Medium Swing')).toBeChecked();
  await expect(app.getControl('Stop')).toBeVisible();
});
