import { expect, test } from './support/fixtures';
import { getNoteBox } from './support/pianoRoll';

test('a copied style’s kick is moved while it loops, and stays moved after a restart', async ({
  app,
  page,
}) => {
  await app.setPro(true);
  await app.navigate('MyStyles');
  await app.tap('Copy a style');
  await app.tap('Copy Campfire Pop');
  await app.tap('Play');

  const { center, height } = await getNoteBox(app, 'Kick, bar 1 beat 1');
  await app.touch.drag(center, { ...center, y: center.y + height });
  await expect(app.getControl('Soft Kick, bar 1 beat 1')).toBeVisible();
  await expect(app.getControl('Stop')).toBeVisible();
  await page.evaluate(() => barline.services.songStore.listStyles());

  await app.launch();
  await app.setPro(true);
  await app.navigate('MyStyles');
  await app.tap('Edit My Campfire Pop');
  await expect(app.getControl('Soft Kick, bar 1 beat 1')).toBeVisible();
});
