import { findPartName } from '../../../src/song/tracks';
import type { AppPage } from '../support/AppPage';
import { BandRecorder, expectRoots } from '../support/BandRecorder';
import { expect, test } from '../support/fixtures';
import { expectChart, JOURNEY_TIMEOUT_MS, PLAYBACK_TIMEOUT, submitText, tapEach } from './steps';

const TAPPED_BARS = 'Fmaj7 | Em7b5 A7';
const TYPED_BARS = 'Dm7 G7 | Cm7 F7 | Bbmaj7 | Am7 D7b9 | Gm7 C7 | F6';
const A_SECTION = `${TAPPED_BARS} | ${TYPED_BARS}`;
const BRIDGE = 'Cm7 | F7 | Bbmaj7 | Eb7 | Am7 | D7 | Gm7 | C7';
const TUNE = [A_SECTION, A_SECTION, BRIDGE, A_SECTION];

async function labelSection(app: AppPage, name: string, label: string) {
  await app.tap(`Edit ${name}`);
  await app.getControl('Label').fill(label);
  await app.tap('Save');
}

test('a 32-bar tune is entered, and its bridge is looped slowly through the keys without the piano', async ({
  app,
  page,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const band = await BandRecorder.attach(page);

  await test.step('start a swing tune in F', async () => {
    await app.tap('New song');
    await app.getControl('Title').fill('Corner Table');
    await tapEach(app, 'F major', 'Create', /^Style: /, 'Jazz', 'Medium Swing', 'Back');
    await expect(app.getControl('Song details: F major, 132 bpm, 4/4')).toBeVisible();
  });

  await test.step('enter the form', async () => {
    await tapEach(app, 'Bar 1: empty', 'Root F', 'Quality maj7', 'Next bar');
    await tapEach(app, 'Root E', 'Quality m7♭5', 'Beat 3', 'Root A', 'Quality 7', 'Next bar');
    await app.tap('Type chords');
    await submitText(app, 'Chords', TYPED_BARS);
    await app.tap('Done');
    await labelSection(app, 'Verse', 'A');
    await tapEach(app, 'A options', 'Duplicate', 'A options', 'Duplicate');

    await tapEach(app, 'Song options', 'Add section', 'Chorus', 'Type chords');
    await submitText(app, 'Chords', BRIDGE);
    await app.tap('Done');
    await labelSection(app, 'Chorus', 'Bridge');
    await tapEach(app, 'Bridge options', 'Move up');
    await expectChart(app, TUNE);
  });

  await test.step('mute the piano, loop the bridge and slow down', async () => {
    await tapEach(app, 'Mixer', 'Mute Piano', 'Back', 'Bridge options', 'Loop section');
    await expect(app.getControl('Bar 17, beat 1')).toBeVisible();
    await app.tap('Tempo: 132');
    await submitText(app, 'Beats a minute', '100');
    await tapEach(app, 'Close', 'Practice', 'Key cycle', 'Close');
  });

  await test.step('play into the next key', async () => {
    await band.clear();
    await app.tap('Play');
    await expect(app.getControl('Key: B♭ major')).toBeVisible(PLAYBACK_TIMEOUT);
    await expect(app.getControl('Bar 17: Fm7')).toBeInViewport();
    await expect
      .poll(async () => (await band.listDownbeatRoots('4/4')).length, PLAYBACK_TIMEOUT)
      .toBeGreaterThanOrEqual(11);
    await app.tap('Stop');

    const roots = await band.listDownbeatRoots('4/4');
    expectRoots(roots.slice(0, 11), 'C F Bb Eb A D G C F Bb Eb'.split(' '));
    const notes = await band.listNotes();
    const parts = notes.map(({ trackId }) => findPartName(trackId));
    expect(parts).toEqual(expect.arrayContaining(['Drums', 'Bass', 'Guitar']));
    expect(parts).not.toContain('Piano');
    expect(new Set(notes.map(({ tempo }) => tempo))).toEqual(new Set([100]));
  });

  await test.step('find the tune in its own key after a restart', async () => {
    await app.launch();
    await app.tap('Open Corner Table');
    await expect(app.getControl('Song details: F major, 100 bpm, 4/4')).toBeVisible();
    await expectChart(app, TUNE);
    await app.tap('Mixer');
    await expect(app.getControl('Mute Piano')).toBeChecked();
  });
});
