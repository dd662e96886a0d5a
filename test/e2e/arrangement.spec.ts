import type { Locator } from '@playwright/test';

import { createTestSong, formatChart } from '../createTestSong';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/touch';

const FORM = [{ bars: 'C | Am | F | G' }, { type: 'chorus' as const, bars: 'Dm | E7 | Bb' }];

const createLongSong = (sectionCount: number) =>
  createTestSong(Array(sectionCount).fill({ bars: Array(64).fill('C').join('|') }), { tempo: 240 });

function expectChart(app: AppPage, expected: string) {
  return expect.poll(async () => formatChart(await app.getOpenSong())).toBe(expected);
}

async function pickUp(app: AppPage, target: Locator) {
  const preview = app.page.getByTestId('drag-preview');
  // The preview of an earlier drop stays until its transition ends.
  await preview.waitFor({ state: 'detached' });
  await app.touch.press(target);
  await preview.waitFor();
}

/** True when a tap on the top and on the bottom of the element would reach it. */
function isUncovered(target: Locator) {
  return target.evaluate((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 3, bottom - 3].every((y) =>
      element.contains(document.elementFromPoint(left + width / 2, y)),
    );
  });
}

test('a first song is entered by taps and by typing, plays, and is there after a restart', async ({
  app,
}) => {
  await app.tap('New song');
  await app.getControl('Title').fill('First Song');
  await app.tap('Create');
  const taps = [
    'Bar 1: empty',
    'Chord C',
    'Next bar',
    'Chord Am',
    'Next bar',
    'Chord F',
    'Next bar',
    'Chord G',
  ];
  for (const label of taps) await app.tap(label);
  await app.tap('Next bar');
  await app.tap('Type chords');
  await app.getControl('Chords').pressSequentially('dm7 | G/B | F G');
  await app.getControl('Chords').press('Enter');
  await app.tap('Done');
  await app.tap('Play');
  await expect(app.getControl('Bar 2: Am').getByTestId('playing-bar')).toBeVisible();

  await app.launch();
  await app.tap('Open First Song');
  await expect(app.getControl('Bar 7: F, G on beat 3')).toBeVisible();
  await expectChart(app, 'C | Am | F | G | Dm7 | G/B | F G | %');
});

test('closing chord entry covers its keys, and frees the chart as it slides', async ({
  app,
  page,
}) => {
  await app.openSong(createLongSong(1));
  await app.tap('Bar 1: C');
  await app.tap('Chord G');
  const handle = await getCenter(page.getByTestId('sheet-handle'));

  const touchedLabels = await app.getControl('Type chords').evaluate(async (button, point) => {
    const findLabel = (x: number, y: number) =>
      document.elementFromPoint(x, y)?.closest('[aria-label]')?.ariaLabel;
    const labels = { onButton: [] as unknown[], aboveSheet: [] as unknown[] };
    barline.stores.editor.getState().closeEntry();
    for (; button.isConnected; await new Promise(requestAnimationFrame)) {
      if (!button.closest('[aria-hidden="true"]')) continue;
      const { left, top } = button.getBoundingClientRect();
      labels.onButton.push(findLabel(left + 20, top + 20));
      labels.aboveSheet.push(
        findLabel(point.x + 30, point.y),
        findLabel(point.x + 30, point.y + 10),
      );
    }
    return labels;
  }, handle);

  expect(touchedLabels.onButton).not.toContain('Type chords');
  expect(touchedLabels.aboveSheet).toContainEqual(expect.stringMatching(/^Bar \d+: /));
});

test('chord entry stays after a short drag of its handle, and closes after a long one', async ({
  app,
  page,
}) => {
  await app.openSong(createTestSong(FORM));
  await app.tap('Bar 1: C');
  await app.tap('Chord G');
  const handle = await getCenter(page.getByTestId('sheet-handle'));

  await app.touch.drag(handle, { x: handle.x, y: handle.y + 40 }, { holdMs: 200 });
  await app.tap('Chord F');
  await expectChart(app, 'F | Am | F | G || Dm | E7 | Bb');

  await app.touch.drag(handle, { x: handle.x, y: handle.y + 200 });
  await expect(page.getByTestId('sheet-handle')).toBeHidden();
  await expect(app.getControl('Play')).toBeVisible();
});

test('a bar is dragged within its section and into another, and a held bar opens its menu', async ({
  app,
}) => {
  await app.openSong(createTestSong(FORM));
  await pickUp(app, app.getControl('Bar 1: C'));
  await app.touch.move(app.getControl('Bar 3: F'));
  await app.touch.release();
  await expectChart(app, 'Am | F | C | G || Dm | E7 | Bb');

  const { x, y } = await getCenter(app.getControl('Bar 6: E7'));
  await pickUp(app, app.getControl('Bar 2: F'));
  await app.touch.move({ x: x + 30, y });
  await app.touch.release();
  await expectChart(app, 'Am | C | G || Dm | E7 | F | Bb');

  await app.tap('Undo');
  await expectChart(app, 'Am | F | C | G || Dm | E7 | Bb');
  await pickUp(app, app.getControl('Bar 1: Am'));
  await app.touch.release();
  await expect(app.getControl('Play from here')).toBeVisible();
  await expect(app.getControl('Next bar')).toHaveCount(0);
});

test('a section is dragged by its handle', async ({ app }) => {
  await app.openSong(createTestSong(FORM));
  await app.touch.drag(
    app.page.getByTestId('drag-handle-1'),
    app.page.getByTestId('drag-handle-0'),
  );
  await expectChart(app, 'Dm | E7 | Bb || C | Am | F | G');
});

test('a bar held at the edge scrolls the chart to a distant section', async ({ app }) => {
  const middle = Array(12).fill({ bars: 'C | C | C | C' });
  await app.openSong(
    createTestSong([{ bars: 'Ab | C' }, ...middle, { type: 'ending', bars: 'G' }]),
  );
  await pickUp(app, app.getControl('Bar 1: A♭'));
  const chart = (await app.page.getByTestId('chart').boundingBox())!;
  await app.touch.move({ x: chart.x + chart.width - 40, y: chart.y + chart.height - 4 });
  await expect(app.getControl('Bar 51: G')).toBeInViewport({ ratio: 1 });
  await app.touch.release();
  await expectChart(app, ['C', ...middle.map(({ bars }) => bars), 'G | Ab'].join(' || '));
});

test('a chart of 1,024 bars mounts only its visible bars, scrolls by touch and follows playback', async ({
  app,
}) => {
  await app.openSong(createLongSong(16));
  await app.touch.drag(app.getControl('Bar 18: C'), app.getControl('Bar 2: C'));
  await expect(app.getControl('Bar 1: C')).not.toBeInViewport();
  await expect(app.page.getByTestId('drag-preview')).toHaveCount(0);

  await app.page.evaluate(() => barline.stores.transport.getState().playFrom(700 * 1920));
  await expect(app.getControl(/^Bar 7[1-9]\d: /).getByTestId('playing-bar')).toBeInViewport();
  expect(await app.getControl(/^Bar \d+: /).count()).toBeLessThan(130);
});

test('the edited bar stays above the sheet, also after turning to landscape', async ({
  app,
  page,
}) => {
  await app.openSong(createLongSong(1));
  await app.tap('Bar 28: C');
  for (let step = 0; step < 13; step++) await app.tap('Next bar');
  await expect.poll(() => isUncovered(app.getControl('Bar 41: C'))).toBe(true);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => isUncovered(app.getControl('Bar 41: C'))).toBe(true);
  await expect(app.getControl('Next bar')).toBeInViewport({ ratio: 1 });
});
