import { createTestSong } from '../createTestSong';
import { expect, test } from './support/fixtures';

test('at the song limit, starting the trial goes on to create the song', async ({ app, page }) => {
  await app.addSampleSongs(3);
  await app.tap('New song');
  await expect(app.getText('Keep every song')).toBeVisible();

  await app.tap('Start free trial');
  await app.tap('Create');
  await expect
    .poll(() => page.evaluate(() => barline.services.songStore.listSongs()))
    .toHaveLength(4);
});

test('a locked style is applied after a refused and then a paid purchase', async ({
  app,
  page,
}) => {
  await app.openSong(createTestSong('Dm7 | G7'));
  await app.navigate('StylePicker');
  await app.tap('Jazz');
  await page.evaluate(() => barline.services.billing.setOutcome('refuse'));
  await app.tap('Bebop');
  await app.tap(/^Lifetime/);
  await app.tap(/^Buy for/);
  await expect(app.getText('The store declined this')).toBeVisible();
  expect((await app.getOpenSong()).styleId).toBe('campfire-pop');

  await page.evaluate(() => barline.services.billing.setOutcome('succeed'));
  await app.tap(/^Buy for/);
  await expect(app.getControl('Bebop')).toBeChecked();
});
