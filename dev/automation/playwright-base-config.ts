import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

const BUILT_PREVIEW_URL = 'http://127.0.0.1:8090';
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const TIME_ZONE = 'Europe/Berlin';

// Fixtures are generated in Node, so Node and the browser must use the same zone.
process.env.TZ = TIME_ZONE;

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Builds and serves the preview, unless PREVIEW_URL names one that is already running. */
export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(REPOSITORY_ROOT, 'build/playwright'),
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? BUILT_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npm run preview:build && npm run preview:serve',
        cwd: REPOSITORY_ROOT,
        url: BUILT_PREVIEW_URL,
        timeout: 600_000,
      },
};
