import { defineConfig } from '@playwright/test';
import { launchOptions } from '../support/chromium';

export default defineConfig({
  globalSetup: './serve.ts',
  outputDir: '../../../../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 360, height: 640 },
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
});
