import { test } from './fixtures';

const STALLED_AUDIO = { type: 'stall', urlPattern: 'cove.*m4a' };

test('first launch to download @main', async ({ app, server, tour }) => {
  await app.openApp();
  await app.waitForText('language.title');
  await app.captureScreen('language-first-launch');
  await app.pressButtonContaining('language.suggested');
  await app.captureScreen('sites-loaded');
  await app.pressSiteCard(tour.siteName);
  await app.captureScreen('site-none');
  server.setFault(STALLED_AUDIO);
  await app.startDownload();
  await app.captureScreen('site-downloading');
  await app.pressButton('download.pause');
  await app.captureScreen('site-paused');
  server.reset();
  await app.pressButton('download.resume');
  await app.waitForText('download.states.downloaded');
  await app.captureScreen('site-downloaded');
  await app.pressButton('download.delete');
  await app.captureScreen('site-delete-confirmation');
});

test('site list without a catalogue', async ({ app, server, devControls }) => {
  server.setFault({ type: 'stall' });
  await app.openSites();
  await app.captureScreen('sites-loading');
  await devControls.setOnline(false);
  await app.captureScreen('sites-connect-once');
});

test('coming soon', async ({ app }) => {
  await app.openSites();
  await app.pressSiteCard('Uxmal');
  await app.captureScreen('sites-coming-soon-sheet');
  await app.pressButton('common.close');
  await app.captureScreen('sites-scrolled');
});

test('offline relaunch during a tour', async ({ app, page, server, devControls }) => {
  await app.installTulum();
  await app.startTour();
  await devControls.setOnline(false);
  await server.block();
  await page.reload();
  await app.waitForText('sites.continueTour');
  await app.captureScreen('sites-offline-continue-tour');
});

test('download failures', async ({ app, server, devControls }) => {
  await app.openTulum();
  await devControls.setFreeSpaceBytes(1_000_000);
  await app.startDownload();
  await app.captureScreen('site-failed-storage');
  await devControls.setFreeSpaceBytes(1_000_000_000);
  for (const type of ['sign_in_page', 'http_status', 'corrupt', 'reset', 'stall']) {
    server.setFault({ type, urlPattern: 'm4a' });
    await app.pressButton('common.retry');
    await app.waitForText('download.states.failed');
    await app.captureScreen(`site-failed-${type}`);
  }
  await devControls.setOnline(false);
  await app.captureScreen('site-paused-offline');
});

test('update', async ({ app, page, server, tour }) => {
  await app.installTulum();
  server.publishUpdate();
  await page.reload();
  await app.waitForText('download.states.outdated');
  await app.captureScreen('sites-outdated');
  await app.pressSiteCard(tour.siteName);
  await app.captureScreen('site-outdated');
});

test('no pack in the interface language', async ({ app, page, server }) => {
  await page.route(server.catalogueUrl, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    delete json.sites[0].packs.en;
    await route.fulfill({ response, json });
  });
  await app.openTulum();
  await app.captureScreen('site-no-pack');
  await app.pressButton('download.chooseLanguage');
  await app.captureScreen('site-no-pack-languages');
});

test('readiness check @main', async ({ app }) => {
  await app.installTulum();
  await app.pressButtonContaining('readiness.title');
  await app.captureScreen('readiness-pending');
  await app.pressButton('readiness.location.allow');
  await app.pressButton('readiness.sound.play');
  await app.waitForText('readiness.readyMessage');
  await app.captureScreen('readiness-passed');
});
