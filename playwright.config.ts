import { defineConfig } from '@playwright/test';

import { browserConfig } from './test/e2e/support/browserConfig';

export default defineConfig(browserConfig, {
  testDir: 'test/e2e',
  // Playback runs in real time, so a starved machine can skip beats. A retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
});
