import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const PREVIEW_PORT = 8317;
const BUILD_COMMAND = 'npx expo export --platform web dev';
const SERVE_COMMAND = `npx expo serve dev/dist --port ${PREVIEW_PORT}`;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or Chromium on `PATH`, or `undefined` for Playwright's own download. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

const runningServerUrl = process.env.PREVIEW_URL;

/**
 * Uses the server at `PREVIEW_URL`. Without one, serves a static preview, which it builds first
 * unless `PREVIEW_IS_BUILT` is set.
 */
export const browserConfig = {
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: runningServerUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--font-render-hinting=none'],
    },
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: process.env.PREVIEW_IS_BUILT
          ? SERVE_COMMAND
          : `${BUILD_COMMAND} && ${SERVE_COMMAND}`,
        cwd: path.join(__dirname, '../../..'),
        port: PREVIEW_PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
} satisfies PlaywrightTestConfig;
