import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './e2e/support/browser';

// The browser inherits this, which leaves tests free to set a zone of their own.
process.env.TZ = 'UTC';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its retry is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, viewport: PHONE, locale: 'en-GB', actionTimeout: 20_000 },
});
