import path from 'node:path';

import type { ThemeId } from '../../src/store/themePreference';
import type { AppPage } from '../../test/e2e/support/AppPage';
import { expect, test } from '../../test/e2e/support/fixtures';
import { findUnlabelledControls } from './findUnlabelledControls';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const THEME_IDS = (process.env.THEMES ?? 'graphite,daylight').split(',') as ThemeId[];
const TEXT_PERCENT = Number(process.env.TEXT_PERCENT ?? 100);
const ANIMATION_MS = 450;
const STABLE_FRAME_COUNT = 8;

type Capture = (state: string) => Promise<void>;

/** Runs in the page. Waits for lists that mount row by row: until no element is added or removed. */
async function waitUntilMounted(requiredFrameCount: number): Promise<void> {
  let previousCount = 0;
  for (let stableFrameCount = 0; stableFrameCount < requiredFrameCount;) {
    await new Promise(requestAnimationFrame);
    const elementCount = document.querySelectorAll('*').length;
    stableFrameCount = elementCount === previousCount ? stableFrameCount + 1 : 0;
    previousCount = elementCount;
  }
}

/**
 * Declares a scene, which starts from a fresh install. `capture(state)` writes
 * `screenshots/<name>-<state>.<window>.<theme>.png` for each theme. A scene that never calls it is
 * captured once, at its end, as `<name>`. A control without a role or a name fails the scene.
 */
export function defineScene(
  name: string,
  prepare: (app: AppPage, capture: Capture) => Promise<void>,
): void {
  test(name, async ({ app }, { project }) => {
    const textSuffix = TEXT_PERCENT === 100 ? '' : `.text${TEXT_PERCENT}`;
    let hasCaptured = false;

    async function writeScreenshots(baseName: string): Promise<void> {
      hasCaptured = true;
      for (const themeId of THEME_IDS) {
        await app.page.evaluate((id) => barline.stores.theme.getState().setValue(id), themeId);
        await app.page.waitForTimeout(ANIMATION_MS);
        await app.page.evaluate(waitUntilMounted, STABLE_FRAME_COUNT);
        const fileName = `${baseName}.${project.name}.${themeId}${textSuffix}.png`;
        await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      }
      const unlabelledControls = await app.page.evaluate(findUnlabelledControls);
      expect.soft(unlabelledControls, `controls without a role or name in ${baseName}`).toEqual([]);
    }

    if (TEXT_PERCENT !== 100) await app.page.evaluate(scaleText, TEXT_PERCENT / 100);
    await prepare(app, (state) => writeScreenshots(`${name}-${state}`));
    if (!hasCaptured) await writeScreenshots(name);
  });
}
