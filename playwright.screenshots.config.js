import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, previewQuery: { insets: 'phone' } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, previewQuery: {} };

// Each project writes to screenshots/<name>/.
export default defineConfig({
  ...baseConfig,
  testDir: 'test/screenshots',
  fullyParallel: true,
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 30_000 },
  projects: [
    { name: 'en-390', use: { ...LARGE_PHONE, lang: 'en' } },
    { name: 'de-320', grep: /@main/, use: { ...SMALL_PHONE, lang: 'de', locale: 'de-DE' } },
    { name: 'ru-320', grep: /@main/, use: { ...SMALL_PHONE, lang: 'ru', locale: 'ru-RU' } },
    { name: 'ja-320', grep: /@main/, use: { ...SMALL_PHONE, lang: 'ja', locale: 'ja-JP' } },
    {
      name: 'de-320-large-text',
      grep: /@main/,
      use: { ...SMALL_PHONE, lang: 'de', locale: 'de-DE', previewQuery: { fontScale: 2 } },
    },
  ],
});
