import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config.js';

export default defineConfig(baseConfig, {
  testDir: import.meta.dirname,
  testMatch: 'captureScenarios.js',
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE) },
});
