import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

/** A test's page lives for seconds, which is too short to repay most of V8's background work. */
const V8_FLAGS = [
  '--liftoff-only',
  '--no-maglev',
  '--no-turbofan',
  '--min-semi-space-size=64',
  '--initial-old-space-size=256',
];

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky, with the first attempt's error.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000, toPass: { timeout: 120_000 } },
  use: {
    // The global setup starts the server on a free port and sets this variable for the workers.
    baseURL: process.env.E2E_BASE_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    // Precaching the build in every test is slow. offline.spec.ts allows the worker.
    serviceWorkers: 'block',
    // Sheets appear at their final position. The specs of gestures and focus turn motion back on.
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions({
      // The headless shell is the same engine without the browser's own UI and services.
      commands: ['chromium-headless-shell', 'chromium'],
      extraArgs: [`--js-flags=${V8_FLAGS.join(' ')}`],
    }),
  },
});
