import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    // The global setup starts the server on a free port and sets this variable for the workers.
    baseURL: process.env.E2E_BASE_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    // Precaching the build in every test is slow. offline.spec.ts allows the worker.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
});
