import type { Page } from '@playwright/test';

import { WINDOWS } from '../../scripts/screenshots/windows';
import { createTestSong } from '../createTestSong';
import { BandRecorder } from './support/BandRecorder';
import { expect, test } from './support/fixtures';

/** Returns a function that sets the window's size and then its safe-area insets. */
async function createWindowSetter(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async ({ viewport, insets }: typeof WINDOWS.phone) => {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  };
}

test('rotating keeps the band playing, typed text, and the sheet above the home bar', async ({
  app,
  page,
}) => {
  const band = await BandRecorder.attach(page);
  const setWindow = await createWindowSetter(page);
  const { landscape, phone } = WINDOWS;
  await setWindow(landscape);
  await app.openSong(createTestSong([{ bars: 'C | Am | F | G', repeatCount: 16 }]));
  await app.tap('Play');
  await expect.poll(() => band.listNotes()).not.toHaveLength(0);
  await band.clear();

  await app.tap('Bar 2: Am');
  await expect(app.getControl('Next bar')).toBeInViewport({ ratio: 1 });
  await setWindow(phone);
  await expect
    .poll(async () => {
      const { y, height } = (await app.getControl('Next bar').boundingBox())!;
      return Math.floor((phone.viewport.height - phone.insets.bottom - y - height) / 44);
    }, 'whole 44 pt rows between the button and the home bar')
    .toBe(0);

  await app.tap('Type chords');
  await app.getControl('Chords').fill('Dm7 | G7');
  await setWindow(landscape);
  await expect(app.getControl('Chords')).toHaveValue('Dm7 | G7');
  expect(await band.getStopCount()).toBe(0);
});
