import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tests/support/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 1280, height: 800 },
    locale: 'en-US',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Installing the offline copy costs each test a second. Those that need it allow it.
    serviceWorkers: 'block',
  },
});
