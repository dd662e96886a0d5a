import { defineConfig } from '@playwright/test';

import { browserConfig } from './test/e2e/support/browserConfig';

export default defineConfig(browserConfig, {
  testDir: 'test/e2e',
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
});
