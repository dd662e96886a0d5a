import { createTestSong, formatChart } from '../createTestSong';
import { expect, test } from './support/fixtures';

test('a hardware keyboard runs commands and types chords', async ({ app, page }) => {
  await app.openSong(createTestSong('% | % | % | %'));
  const getTempo = async () => (await app.getOpenSong()).tempo;

  // The listener starts a moment after the screen appears.
  await expect(async () => {
    await page.keyboard.press('ArrowUp');
    expect(await getTempo()).toBe(121);
  }).toPass();
  await page.keyboard.press('Control+z');
  expect(await getTempo()).toBe(120);

  await app.tap('Play');
  await expect(app.getControl('Stop')).toBeVisible();
  await page.keyboard.press('Space');
  await expect(app.getControl('Play')).toBeVisible();

  await page.keyboard.press('d');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('m | G');
  await page.keyboard.press('Enter');
  await expect.poll(async () => formatChart(await app.getOpenSong())).toBe('Dm | G | % | %');
  expect(await page.evaluate(() => barline.stores.transport.getState().status)).toBe('stopped');
});
