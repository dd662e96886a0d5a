import { readFileSync } from 'node:fs';

import type { AppPage } from './AppPage';

/** Taps the control and returns the file that the preview downloads in place of a share sheet. */
export async function downloadFile(
  app: AppPage,
  label: string | RegExp,
): Promise<{ name: string; bytes: Buffer }> {
  const downloading = app.page.waitForEvent('download');
  await app.tap(label);
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
