import { defineConfig } from '@playwright/test';

import { browserConfig } from '../../test/e2e/support/browserConfig';
import { WINDOWS } from './windows';

export default defineConfig(browserConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results/screenshots',
  projects: Object.entries(WINDOWS).map(([name, { viewport, insets }]) => ({
    name,
    use: { viewport, deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) },
    metadata: { insets },
  })),
});
