import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { VIEWPORTS } from '../dev/preview/src/viewports.js';
import { findChromium } from '../dev/src/device/findChromium.js';
import { loadEnvFile } from '../dev/src/runner/loadEnvFile.js';

const MAX_WORKER_COUNT = 4;

// Chromium preloads its address bar's web UI in every context, which costs about a second of CPU time per test.
const CHROMIUM_ARGS = ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,PreloadTopChromeWebUI'];

loadEnvFile();

// Workers inherit the variable. Playwright empties its output directory, so concurrent runs need one each.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: import.meta.dirname,
  testMatch: '*.spec.js',
  outputDir: path.join(import.meta.dirname, '../test-results', process.env.TEST_RUN_ID),
  globalSetup: path.join(import.meta.dirname, 'support/globalSetup.js'),
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
    // page.route does not see the requests that the preview's service worker handles.
    serviceWorkers: 'block',
  },
});
