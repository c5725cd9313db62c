import { defineConfig } from '@playwright/test';

import { PREVIEW_PROCESS, PREVIEW_URL } from './dev/processes';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  globalSetup: './test/e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  // The journeys mostly wait for audio and the walk. The default is one worker on two cores.
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL,
    actionTimeout: 60_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { ...PREVIEW_PROCESS, url: PREVIEW_URL, reuseExistingServer: true, timeout: 180_000 },
});
