import { createTestSong } from '../createTestSong';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

/** The point at `fraction` of the control's width. */
async function getPointOn(app: AppPage, label: string, fraction: number) {
  await expect(app.getControl(label)).toBeVisible();
  const { x, y, width, height } = (await app.getControl(label).boundingBox())!;
  return { x: x + fraction * width, y: y + height / 2 };
}

test('the band counts in, plays to the end and returns the cursor', async ({ app }) => {
  await app.openSong(createTestSong('C | G', { tempo: 100 }));
  await app.tap('Play');
  await app.getControl(/^Count-in, beat/).waitFor();
  await app.getControl(/^Bar 2, beat/).waitFor();
  await expect(app.getControl('Play')).toBeVisible();
  await expect(app.getControl('Bar 1, beat 1')).toBeVisible();
});

test('a tap and a drag on the progress line seek to a bar', async ({ app, page }) => {
  await app.openSong(createTestSong('C | Am | F | G | C | Am | F | G'));
  const seventhBarPoint = await getPointOn(app, 'Song position', 6.5 / 8);
  await page.touchscreen.tap(seventhBarPoint.x, seventhBarPoint.y);
  await expect(app.getControl('Bar 7, beat 1')).toBeVisible();
  await app.touch.drag(seventhBarPoint, await getPointOn(app, 'Song position', 2.5 / 8));
  await expect(app.getControl('Bar 3, beat 1')).toBeVisible();
});

test('a fader drag is one undo step, and a mute survives a restart', async ({ app }) => {
  const song = createTestSong('C | G');
  await app.openSong(song);
  await app.navigate('Mixer');
  await app.tap('Mute Drums');
  await app.touch.drag(
    await getPointOn(app, 'Bass volume', 0.8),
    await getPointOn(app, 'Bass volume', 0.2),
  );
  expect((await app.getOpenSong()).partSettings.Bass?.volume).toBeLessThan(40);
  await app.tap('Undo');
  await expect.poll(async () => (await app.getOpenSong()).partSettings).toEqual({});

  await app.page.evaluate(() => barline.stores.song.getState().flushSaves());
  await app.launch();
  await app.page.evaluate((id) => barline.stores.library.getState().showSong(id), song.id);
  await app.navigate('Mixer');
  await expect(app.getControl('Mute Drums')).toBeChecked();
});
