import { formatChart } from '../../createTestSong';
import type { AppPage } from '../support/AppPage';
import { expect } from '../support/fixtures';

/** A journey plays for about 30 s of real time, in addition to its taps. */
export const JOURNEY_TIMEOUT_MS = 300_000;

/** For conditions that hold only after the band has played a number of bars. */
export const PLAYBACK_TIMEOUT = { timeout: 90_000 };

export async function tapEach(app: AppPage, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await app.tap(label);
}

export async function submitText(app: AppPage, label: string, text: string): Promise<void> {
  await app.getControl(label).fill(text);
  await app.getControl(label).press('Enter');
}

export function expectChart(app: AppPage, sections: string[]): Promise<void> {
  return expect.poll(async () => formatChart(await app.getOpenSong())).toBe(sections.join(' || '));
}
