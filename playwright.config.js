import { defineConfig } from '@playwright/test';

import { PREVIEW_PROCESS, PREVIEW_URL } from './dev/processes';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  globalSetup: './test/e2e/support/globalSetup.js',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { ...PREVIEW_PROCESS, url: PREVIEW_URL, reuseExistingServer: true, timeout: 180_000 },
});
