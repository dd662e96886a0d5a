import { captureOutput } from '../../dev/audio/captureOutput';
import { CLIPPER_KNEE } from '../../src/audio/outputGraph';
import type { StereoAudio } from '../audio/core/createCoreEngine';
import { findOnsets, getLevel, getPeak, sliceAudio } from '../audio/support/signal';
import { computeSpectrum } from '../audio/support/spectrum';
import { createTestSong } from '../createTestSong';
import { expect, test } from './support/fixtures';

const TEMPO = 120;
const BAR_DURATION = 2;
const NOTE_NAMES = 'C C# D D# E F F# G G# A A# B'.split(' ');
/** E1 to D♯3. */
const BASS_PITCHES = Array.from({ length: 24 }, (_, index) => 28 + index);

function findBassNote(audio: StereoAudio) {
  const getMagnitude = computeSpectrum(audio);
  const magnitudes = BASS_PITCHES.map((pitch) => getMagnitude(440 * 2 ** ((pitch - 69) / 12)));
  return NOTE_NAMES[BASS_PITCHES[magnitudes.indexOf(Math.max(...magnitudes))]! % 12];
}

test("the band is heard unclipped, with each chord's bass note", async ({ app, page }) => {
  const capture = await page.evaluateHandle(captureOutput);
  await app.openSong(createTestSong('C | Am | F | G', { tempo: TEMPO }));
  await page.evaluate(() => barline.stores.settings.getState().updateSettings({ countInBars: 0 }));
  await page.evaluate(() => barline.services.audioEngine.resume());
  await page.waitForFunction(({ isRecording }) => isRecording, capture);

  await app.tap('Play');
  await expect(app.getControl('Stop')).toBeVisible();
  await expect(app.getControl('Play')).toBeVisible({ timeout: 30_000 });

  const output = JSON.parse(await capture.evaluate(({ output }) => JSON.stringify(output)));
  const recording = {
    sampleRate: output.sampleRate,
    left: Float32Array.from(output.left),
    right: Float32Array.from(output.right),
  };
  const song = sliceAudio(recording, findOnsets(recording, 0.01, 1)[0]!);
  const bars = [0, 1, 2, 3].map((index) =>
    sliceAudio(song, index * BAR_DURATION, index * BAR_DURATION + 1.2),
  );

  expect(Math.min(...bars.map(getLevel))).toBeGreaterThan(-35);
  expect(getPeak(song)).toBeLessThan(CLIPPER_KNEE);
  expect(bars.map(findBassNote)).toEqual(['C', 'A', 'F', 'G']);
});
