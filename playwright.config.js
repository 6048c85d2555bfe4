import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, locale: 'en-IE', timezoneId: 'UTC', actionTimeout: 15_000 },
});
