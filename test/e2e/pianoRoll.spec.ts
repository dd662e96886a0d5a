import { createSampleSong } from '../../dev/createSampleSong';
import { listSongNotes } from '../../src/song/recordedNotes';
import { createTestId, createTestSong } from '../createTestSong';
import { addTestTrack } from '../editTestSong';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { getKeyPoint, getNoteBox, listNotes } from './support/pianoRoll';

const FIRST_NOTE = 'E4, bar 1 beat 2';

async function openPianoRoll(app: AppPage, notes: number[][]): Promise<void> {
  await app.openSong(
    addTestTrack(createTestSong('C | F | G | C | C | F | G | C'), 'Melody', notes),
  );
  await app.navigate('PianoRoll', { trackId: 'Melody' });
  await app.page.getByTestId('piano-roll').waitFor();
}

const listHeldPitches = (app: AppPage) =>
  app.page.evaluate(() => barline.stores.performance.getState().heldPitches);

test('three fingers play and record a chord, and one slides between keys', async ({ app }) => {
  await openPianoRoll(app, []);
  await app.tap('Step');
  await app.tap('Record');
  const [keyC, keyE, keyG] = await Promise.all(
    ['C4', 'E4', 'G4'].map((name) => getKeyPoint(app, name)),
  );

  await app.touch.press(keyC, keyE, keyG);
  await expect.poll(() => listHeldPitches(app)).toEqual([60, 64, 67]);
  await app.touch.release();
  await expect
    .poll(() => listNotes(app))
    .toEqual([
      [0, 60, 240],
      [0, 64, 240],
      [0, 67, 240],
    ]);
  expect(await listHeldPitches(app)).toEqual([]);

  await app.tap('Record');
  await app.touch.press(keyC);
  await app.touch.move(keyE);
  await expect.poll(() => listHeldPitches(app)).toEqual([64]);
  await app.page.evaluate(() =>
    barline.stores.performance.getState().setOptions({ lowestKeyPitch: 72 }),
  );
  await app.touch.move({ ...keyE, y: keyE.y + 4 });
  expect(await listHeldPitches(app)).toEqual([64]);
  await app.touch.release();
  await expect.poll(() => listHeldPitches(app)).toEqual([]);
});

test('a live take from the drum pads is one undo step, and survives a restart', async ({
  app,
  page,
}) => {
  const song = createTestSong('C | F | G | C', { tempo: 40, title: 'Take' });
  await app.openSong(song);
  await page.evaluate(() => barline.stores.settings.getState().updateSettings({ countInBars: 0 }));
  await app.tap('Keyboard and pads');
  await app.tap('Pads');
  await app.tap('Record');
  await page.waitForFunction(() => barline.stores.transport.getState().positionTick > 0);
  await app.tap('Pad Kick');
  await app.tap('Pad Snare');
  await app.tap('Stop');
  await expect(app.getText('2 notes recorded')).toBeVisible();
  await page.evaluate(() => barline.stores.song.getState().flushSaves());

  await app.launch();
  await app.tap('Open Take');
  await app.getControl('Undo').waitFor();
  expect((await listNotes(app)).map(([, pitch]) => pitch)).toEqual([36, 38]);
  await app.tap('Undo');
  await expect.poll(() => listNotes(app)).toEqual([]);
});

test('a held note of a live take grows, and the recorded note takes its position', async ({
  app,
  page,
}) => {
  await openPianoRoll(app, []);
  await page.evaluate(() => {
    barline.stores.settings.getState().updateSettings({ countInBars: 0 });
    barline.stores.transport.getState().setTempo(40);
  });
  await app.tap('Record');
  await page.waitForFunction(() => barline.stores.transport.getState().positionTick > 0);
  await app.touch.press(await getKeyPoint(app, 'E4'));
  const heldNote = page.getByTestId('held-note-64');
  await expect.poll(async () => (await heldNote.boundingBox())?.width).toBeGreaterThan(30);
  const heldBox = (await heldNote.boundingBox())!;
  await app.touch.release();

  const recordedBox = (await page.getByLabel(/^E4, bar 1 /).boundingBox())!;
  await expect(heldNote).toHaveCount(0);
  expect(recordedBox.y).toBeCloseTo(heldBox.y, 0);
  expect(Math.abs(recordedBox.x - heldBox.x)).toBeLessThan(12);
});

test('a note is moved, resized, made softer and added by touch, each as one undo step', async ({
  app,
  page,
}) => {
  await openPianoRoll(app, [[480, 64, 480]]);
  const { center, width: beatWidth, height: rowHeight } = await getNoteBox(app, FIRST_NOTE);

  await app.touch.drag(center, { x: center.x + beatWidth, y: center.y - 3 * rowHeight });
  await expect.poll(() => listNotes(app)).toEqual([[960, 67, 480]]);

  const moved = await getNoteBox(app, 'G4, bar 1 beat 3');
  expect(moved.center.x).toBeCloseTo(center.x + beatWidth, 0);
  const handle = { x: moved.x + moved.width - 4, y: moved.center.y };
  await app.touch.drag(handle, { ...handle, x: handle.x + beatWidth / 2 });
  await expect.poll(() => listNotes(app)).toEqual([[960, 67, 720]]);

  const roll = (await page.getByTestId('piano-roll').boundingBox())!;
  const stem = { x: moved.x + 2, y: roll.y + roll.height - 45 };
  await app.touch.drag(stem, { ...stem, y: stem.y + 30 });
  await expect
    .poll(async () => listSongNotes(await app.getOpenSong(), 'Melody')[0].velocity)
    .toBeLessThan(40);

  await page.touchscreen.tap(center.x + 4, center.y + 2 * rowHeight);
  await expect
    .poll(() => listNotes(app))
    .toEqual([
      [720, 62, 240],
      [960, 67, 720],
    ]);

  for (let count = 0; count < 4; count++) await app.tap('Undo');
  await expect.poll(() => listNotes(app)).toEqual([[480, 64, 480]]);
  await expect(app.getControl('Undo')).toBeDisabled();
});

/** Returns a function that lists each note's label and left edge after every change to the roll. */
async function recordNotePositions(app: AppPage): Promise<() => Promise<[string, number][]>> {
  const positions = await app.page.getByTestId('piano-roll').evaluateHandle((roll) => {
    const entries: [string, number][] = [];
    new MutationObserver(() => {
      for (const note of roll.querySelectorAll('[aria-label*=" beat "]'))
        entries.push([note.ariaLabel!, Math.round(note.getBoundingClientRect().left)]);
    }).observe(roll, { subtree: true, attributes: true, childList: true });
    return entries;
  });
  return () => positions.jsonValue();
}

test('the selected note stays still while another note is dragged', async ({ app, page }) => {
  await openPianoRoll(app, [
    [480, 64, 480],
    [480, 60, 480],
  ]);
  const selected = await getNoteBox(app, FIRST_NOTE);
  const { center, width } = await getNoteBox(app, 'C4, bar 1 beat 2');
  await app.touch.tap(selected.center);
  await expect(app.getControl(FIRST_NOTE)).toHaveAttribute('aria-selected', 'true');
  const listPositions = await recordNotePositions(app);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 10 });

  await app.touch.drag(center, { x: center.x + 2 * width, y: center.y });
  await expect(app.getControl('C4, bar 1 beat 4')).toBeVisible();

  const lefts = (await listPositions()).flatMap(([label, left]) =>
    label === FIRST_NOTE ? left : [],
  );
  expect(new Set(lefts)).toEqual(new Set([Math.round(selected.x)]));
});

test('a pinch zooms time or pitch, and changes no note', async ({ app, page }) => {
  await openPianoRoll(app, [[480, 64, 480]]);
  const before = await getNoteBox(app, FIRST_NOTE);
  const center = { x: before.center.x + 40, y: before.center.y };

  await app.touch.pinch(center, { x: 30, y: 0 }, { x: 80, y: 0 });
  await expect
    .poll(async () => (await getNoteBox(app, FIRST_NOTE)).width)
    .toBeGreaterThan(1.5 * before.width);
  expect((await getNoteBox(app, FIRST_NOTE)).height).toBeCloseTo(before.height, 0);

  await app.touch.pinch(center, { x: 0, y: 40 }, { x: 0, y: 100 });
  await expect
    .poll(async () => (await getNoteBox(app, FIRST_NOTE)).height)
    .toBeGreaterThan(1.5 * before.height);
  await expect(page.getByLabel('Undo').last()).toBeDisabled();
});

test('after a pinch, the notes of every bar are laid out at their drawn size', async ({
  app,
  page,
}) => {
  await openPianoRoll(
    app,
    [0, 1, 2, 3, 4, 5, 6, 7].map((barIndex) => [1920 * barIndex + 480, 64, 960]),
  );
  const { center } = await getNoteBox(app, FIRST_NOTE);
  await app.touch.pinch({ x: 220, y: center.y }, { x: 140, y: 0 }, { x: 30, y: 0 });

  const notes = page.getByLabel(/^E4, bar \d beat 2$/);
  await expect.poll(() => notes.count()).toBeGreaterThanOrEqual(6);
  const measureStretch = () =>
    notes.evaluateAll((elements: HTMLElement[]) =>
      Math.max(
        ...elements.map((note) => Math.abs(note.getBoundingClientRect().width - note.offsetWidth)),
      ),
    );
  await expect.poll(measureStretch).toBeLessThan(1);
});

test('a rectangle selects several notes, which then move together', async ({ app }) => {
  await openPianoRoll(app, [
    [480, 64, 480],
    [960, 67, 480],
    [1920, 60],
  ]);
  const { center, width, height } = await getNoteBox(app, FIRST_NOTE);
  await app.tap('Select several notes');
  await app.touch.drag(
    { x: center.x - width, y: center.y + 2 * height },
    { x: center.x + width, y: center.y - 4 * height },
  );
  await app.touch.drag(center, { ...center, y: center.y - height });
  await expect
    .poll(() => listNotes(app))
    .toEqual([
      [480, 65, 480],
      [960, 68, 480],
      [1920, 60, 240],
    ]);
});

test('a 5,000-note track mounts only the notes near the view while it scrolls', async ({
  app,
  page,
}) => {
  const song = createSampleSong(
    { barCount: 320, recordedTrackCount: 1, noteCount: 5000 },
    createTestId,
  );
  await app.openSong(song);
  await app.navigate('PianoRoll', { trackId: song.trackOrder[0] });
  await expect(page.getByLabel(/, bar 1 beat 1$/).first()).toBeAttached();

  const { x, y, width } = (await page.getByTestId('piano-roll').boundingBox())!;
  for (let count = 0; count < 3; count++) {
    await app.touch.drag(
      { x: x + width - 20, y: y + 18 },
      { x: x + 60, y: y + 18 },
      { holdMs: 100 },
    );
  }
  await expect(page.getByLabel(/, bar 1 beat /)).toHaveCount(0);
  const mountedCount = await page.getByLabel(/, bar \d+ beat /).count();
  expect(mountedCount).toBeGreaterThan(16);
  expect(mountedCount).toBeLessThan(150);
});
