import { test as base, expect } from '@playwright/test';

import { AppPage } from './AppPage';
import { Touch } from './touch';

export { expect };

/**
 * `app` is a fresh install, already on the Library. A test that uses it fails on any console error
 * or warning, uncaught exception, or request to another origin.
 */
export const test = base.extend<{ app: AppPage }>({
  app: async ({ page, baseURL }, provide, testInfo) => {
    const problems: string[] = [];
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== new URL(baseURL!).origin) {
        problems.push(`request to ${url.href}`);
      }
    });
    // A dev server would otherwise reload the page whenever a source file changes.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

    const session = await page.context().newCDPSession(page);
    const { insets } = testInfo.project.metadata;
    if (insets) await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    const app = new AppPage(page, new Touch(page, session));
    try {
      await app.launch();
      await provide(app);
    } finally {
      expect(problems, 'console errors, warnings and foreign requests').toEqual([]);
    }
  },
});
