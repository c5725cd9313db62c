import { test } from './fixtures';

const OPEN_GROUND = { lat: 20.2158, lng: -87.4292, accuracyM: 12 };
const CANCUN = { lat: 21.16, lng: -86.85, accuracyM: 12 };

async function markStationsVisited(app, stationCount) {
  await app.pressButton('siteDetail.stationsHint');
  await app.getButton(/^1 · /).click();
  for (let stationNumber = 1; stationNumber <= stationCount; stationNumber += 1) {
    await app.pressButton('station.markVisited');
    if (stationNumber < stationCount) await app.pressExactButton('station.next');
  }
  await app.pressBack();
}

test('tour in progress @main', async ({ app, page, devControls }) => {
  await app.openInstalledSite();
  await markStationsVisited(app, 8);
  await app.pressBack();
  await app.startTour();
  await app.captureScreen('map-waiting-for-fix');
  await devControls.jumpToStation('columns-house');
  await devControls.emitHeading(200);
  await app.captureScreen('map-playing');
  await devControls.jumpToStation('castillo');
  await app.captureScreen('map-queued-toast');
  await app.pressButton('player.playNow');
  await app.getButton(/\b10\b.*[,、]/).dispatchEvent('click');
  await app.captureScreen('map-pin-preview');
  await app.pressExactButton('tourMap.preview.open');
  await app.captureScreen('station-playing');
  await page
    .getByRole('heading', { name: app.t('station.sections.significance') })
    .scrollIntoViewIfNeeded();
  await app.captureScreen('station-sections');
  await app.pressExactButton('transcript.title');
  await app.captureScreen('station-transcript');
  await app.pressBack();
  await app.pressButton('photos.open');
  await app.captureScreen('station-photo-viewer');
  await app.pressButton('common.close');
  await app.pressBack();
  await app.pressButton('tourMap.stationList');
  await app.captureScreen('station-list-playing');
});

test('location denied @main', async ({ app, devControls }) => {
  await app.openInstalledSite();
  await devControls.setLocationPermission('denied');
  await app.pressButton('siteDetail.startTour');
  await app.captureScreen('map-denied');
});

test('location banners', async ({ app, devControls }) => {
  await app.openInstalledSite();
  await app.startTour();
  await devControls.emitLocationFix(CANCUN);
  await app.captureScreen('map-far-from-site');
  await devControls.emitLocationFix(OPEN_GROUND);
  await app.captureScreen('map-idle');
  await devControls.emitLocationFix({ ...OPEN_GROUND, accuracyM: 55 });
  await app.captureScreen('map-weak-signal');
  for (const permission of ['approximate', 'services_off']) {
    await devControls.setLocationPermission(permission);
    await app.captureScreen(`map-${permission}`);
  }
});

test('all visited', async ({ app }) => {
  await app.openInstalledSite();
  await markStationsVisited(app, 16);
  await app.captureScreen('station-list-all-visited');
  await app.pressBack();
  await app.pressButton('siteDetail.startTour');
  await app.captureScreen('map-all-visited');
});

test('end of a tour with missed stations @main', async ({ app, devControls }) => {
  await app.openInstalledSite();
  await markStationsVisited(app, 12);
  await app.pressBack();
  await app.startTour();
  await devControls.jumpToStation('south-gate');
  await devControls.skipToNarrationEnd();
  await app.waitForText('tourMap.summary.feedback');
  await app.captureScreen('map-summary-missed');
});

test('first and last station', async ({ app, page }) => {
  await app.openInstalledSite();
  await app.pressButton('siteDetail.stationsHint');
  await app.captureScreen('station-list');
  await app.getButton(/^1 · /).click();
  await app.captureScreen('station-first');
  const nextButton = page.getByRole('button', { name: 'Next', exact: true });
  while (await nextButton.isEnabled()) await nextButton.click();
  await app.captureScreen('station-last');
});

test('audio that fails to load', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) =>
      createObjectURL(blob.type.startsWith('audio/') ? new Blob(['not audio']) : blob);
  });
  await app.openInstalledSite();
  await app.pressButton('siteDetail.stationsHint');
  await app.getButton(/^2 · /).click();
  await app.pressExactButton('player.play');
  await app.waitForText('station.failure.unknown');
  await app.captureScreen('station-audio-failure');
});
