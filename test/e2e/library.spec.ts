import { createTestSong } from '../createTestSong';
import { expect, test } from './support/fixtures';

test('a song is created, renamed and deleted, and each change survives a restart', async ({
  app,
}) => {
  await app.tap('New song');
  await app.getControl('Title').fill("Rock'n'roll; DROP TABLE songs");
  await app.tap('12-bar blues');
  await app.tap('Create');
  await expect(app.getControl('Play')).toBeVisible();

  await app.launch();
  await app.tap("Actions for Rock'n'roll; DROP TABLE songs");
  await app.tap('Rename');
  await app.getControl('Title').fill('Porch Blues');
  await app.tap('Save');
  await expect(app.getControl('Open Porch Blues')).toBeVisible();

  await app.launch();
  await expect(app.getText('1/3')).toBeVisible();
  await app.tap('Actions for Porch Blues');
  await app.tap('Delete');
  await app.page.getByRole('dialog').getByLabel('Delete', { exact: true }).tap();
  await expect(app.getText('0/3')).toBeVisible();

  await app.launch();
  await expect(app.getText('No songs yet — create one or open a demo.')).toBeVisible();
});

test('a long library mounts only the visible rows, and is searched and sorted', async ({ app }) => {
  await app.page.evaluate(() => barline.listSampleSongs(500));
  const rows = app.getControl(/^Open /);
  await expect(rows.first()).toHaveAccessibleName('Open Late Train');
  expect(await rows.count()).toBeLessThan(40);

  await app.tap('Search');
  await app.getControl('Search songs').fill('sunday radio');
  await expect(rows).toHaveCount(7);
  await app.tap('Close search');

  await app.tap('Sort songs');
  await app.tap('Title');
  await expect(app.getControl('Open Blue Harbour 2')).toBeInViewport();
});

test('a long library keeps its position and its few rows behind another screen', async ({
  app,
  page,
}) => {
  await page.evaluate(() => barline.listSampleSongs(500));
  await expect(app.getControl('Open Late Train')).toBeInViewport();
  await app.touch.drag({ x: 200, y: 700 }, { x: 200, y: 250 }, { holdMs: 200 });
  await expect(page.getByLabel('Open Late Train', { exact: true })).not.toBeInViewport();

  await app.tap('Settings');
  await app.tap('Back');

  await expect(page.getByLabel('Open Late Train', { exact: true })).not.toBeInViewport();
  expect(await app.getControl(/^Open /).count()).toBeLessThan(40);
});

test('rotating between the phone and tablet layouts keeps the song playing', async ({ app }) => {
  await app.openSong(
    createTestSong([{ bars: 'C | Am | F | G', repeatCount: 16 }], { title: 'Turn' }),
  );
  await app.tap('Play');
  await app.page.waitForFunction(() => barline.stores.transport.getState().status === 'playing');

  await app.page.setViewportSize({ width: 1180, height: 820 });
  await expect(app.getControl('Open Turn')).toBeVisible();
  await app.page.setViewportSize({ width: 390, height: 844 });
  await expect(app.getControl('Open Turn')).toBeHidden();

  await expect(app.getControl('Stop')).toBeVisible();
});
