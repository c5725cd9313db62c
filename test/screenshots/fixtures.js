import path from 'node:path';

import { createTranslator } from '../../client/src/i18n/createTranslator';
import { NATIVE_LANGUAGE_NAMES } from '../../client/src/i18n/languages';
import { test as e2eTest, expect } from '../e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Reanimated and image fades signal no completion to the page.
const ANIMATION_DELAY_MS = 900;

export const test = e2eTest.extend({
  lang: ['en', { option: true }],
  previewQuery: [{}, { option: true }],

  /** Drives the app by translation key, so that one scenario serves every language. */
  async app({ page, openApp, lang, previewQuery }, provide, { project }) {
    const t = createTranslator(lang);
    const getButton = (name) => page.getByRole('button', { name }).filter({ visible: true }).last();
    const pressButton = (key, parameters) => getButton(t(key, parameters)).click();
    const pressExactButton = (key) =>
      page.getByRole('button', { name: t(key), exact: true }).click();
    const waitForText = (key) => page.getByText(t(key)).filter({ visible: true }).first().waitFor();

    async function captureScreen(name) {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    }

    async function openWelcome() {
      await openApp(previewQuery);
      await waitForText('language.title');
    }

    async function openSites() {
      await openWelcome();
      await getButton(NATIVE_LANGUAGE_NAMES[lang]).click();
    }

    async function openSiteDetail() {
      await openSites();
      await pressButton('sites.available');
    }

    async function downloadSite() {
      await pressButton('download.download');
      await expect(getButton(t('siteDetail.startTour'))).toBeEnabled();
    }

    async function openInstalledSite() {
      await openSiteDetail();
      await downloadSite();
    }

    async function startTour() {
      await pressButton('siteDetail.startTour');
      await waitForText('tourMap.location.waiting');
    }

    await provide({
      t,
      getButton,
      pressButton,
      pressExactButton,
      pressBack: () => pressExactButton('common.back'),
      pressTab: (key) => page.getByLabel(t(key), { exact: true }).click(),
      waitForText,
      captureScreen,
      openWelcome,
      openSites,
      openSiteDetail,
      downloadSite,
      openInstalledSite,
      startTour,
    });
  },
});
