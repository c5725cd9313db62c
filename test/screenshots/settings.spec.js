import { test } from './fixtures';

async function changeLanguage(app, nativeName) {
  await app.pressTab('tabs.settings');
  await app.pressButtonContaining('settings.language');
  await app.getButton(new RegExp(`^${nativeName}`)).click();
}

test('tabs @main', async ({ app, page, tour }) => {
  await app.openSites();
  await app.pressTab('tabs.downloads');
  await app.captureScreen('downloads-empty');
  await app.pressTab('tabs.sites');
  await app.pressSiteCard(tour.siteName);
  await app.startDownload();
  await app.waitForText('download.states.downloaded');
  await app.pressButton('common.back');
  await app.pressTab('tabs.downloads');
  await app.captureScreen('downloads-one-pack');
  await app.pressTab('tabs.settings');
  await app.captureScreen('settings');
  await app.pressButtonContaining('settings.aboutHint');
  await app.captureScreen('about');
  await page.getByText('Ionicons').scrollIntoViewIfNeeded();
  await app.captureScreen('about-credits');
});

test('language list', async ({ app }) => {
  await app.openSites();
  await app.pressTab('tabs.settings');
  await app.pressButtonContaining('settings.language');
  await app.captureScreen('language-from-settings');
});

test.describe('with a French pack', () => {
  test.use({ lang: 'fr', locale: 'fr-FR' });

  test('change to Japanese', async ({ app, page }) => {
    await app.installTulum();
    await app.pressButton('common.back');
    await changeLanguage(app, '日本語');
    await page.getByRole('tab').first().click();
    await app.pressSiteCard('トゥルム');
    await app.captureScreen('site-other-language-installed');
  });

  test('several packs', async ({ app, page, server }) => {
    await app.installTulum();
    await app.pressButton('common.back');
    server.setLink({ bitsPerSecond: 2_000_000 });
    await changeLanguage(app, 'Español');
    await app.getButton(/Descargar/).click();
    await page.getByRole('button').first().click();
    await app.getButton(/Idioma/).click();
    await app.getButton(/^English/).click();
    await app.captureScreen('settings-pack-prompt');
    await app.getButton(/^Download English pack/).click();
    await app.captureScreen('site-queued');
    await app.getButton('Back').click();
    await page.getByRole('tab', { name: 'Downloads' }).click();
    await app.captureScreen('downloads-several-packs');
    await app
      .getButton(/^Delete Tulum/)
      .last()
      .click();
    await app.captureScreen('downloads-delete-confirmation');
  });
});

test('reset visited', async ({ app }) => {
  await app.openSites();
  await app.pressTab('tabs.settings');
  await app.pressButtonContaining('settings.resetVisited');
  await app.captureScreen('settings-reset-confirmation');
});

test('feedback @main', async ({ app, page, devControls }) => {
  await app.openSites();
  await app.pressTab('tabs.settings');
  await app.pressButtonContaining('settings.feedbackHint');
  await app.captureScreen('feedback-empty');
  await page.getByRole('radio').nth(3).click();
  await page.getByRole('textbox').fill('Tulum');
  await app.captureScreen('feedback-invalid');
  await page.getByRole('textbox').fill(app.t('language.tagline'));
  await devControls.setMailAvailable(false);
  await app.pressButton('feedback.send');
  await app.captureScreen('feedback-no-mail-account');
  await devControls.setMailAvailable(true);
  await app.pressButton('feedback.send');
  await app.captureScreen('feedback-composer-opened');
});

test('error boundary', async ({ app, page, tour }) => {
  await app.openSites();
  await app.waitForText('sites.available');
  // Makes the next render of a number throw, and keeps React's report of it out of the console.
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null });
    console.error = () => {};
  });
  await app.pressSiteCard(tour.siteName);
  await app.captureScreen('error-boundary');
});
