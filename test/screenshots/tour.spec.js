import { test } from './fixtures';

const FIX_BETWEEN_STATIONS = { lat: 20.2158, lng: -87.4292, accuracyM: 12 };
const FIX_FAR_FROM_SITE = { lat: 21.16, lng: -86.85, accuracyM: 12 };

async function markStationsVisited(app, stationCount) {
  await app.pressButtonContaining('siteDetail.stationsHint');
  await app.getButton(/^1 · /).click();
  for (let stationNumber = 1; stationNumber <= stationCount; stationNumber += 1) {
    await app.pressButton('station.markVisited');
    if (stationNumber < stationCount) await app.pressButton('station.next');
  }
  await app.pressButton('common.back');
}

test('tour in progress @main', async ({ app, devControls }) => {
  await app.installTulum();
  await markStationsVisited(app, 8);
  await app.pressButton('common.back');
  await app.startTour();
  await app.captureScreen('map-waiting-for-fix');
  await devControls.jumpToStation('columns-house');
  await devControls.emitHeading(200);
  await app.captureScreen('map-playing');
  await devControls.jumpToStation('castillo');
  await app.captureScreen('map-queued-toast');
  await app.pressButtonContaining('player.playNow');
  await app.getPin({ order: 10 }).dispatchEvent('click');
  await app.captureScreen('map-pin-preview');
  await app.pressButton('tourMap.preview.open');
  await app.captureScreen('station-playing');
  await app.getHeading(app.t('station.sections.significance')).scrollIntoViewIfNeeded();
  await app.captureScreen('station-sections');
  await app.pressButton('transcript.title');
  await app.captureScreen('station-transcript');
  await app.pressButton('common.back');
  await app.pressButtonContaining('photos.open');
  await app.captureScreen('station-photo-viewer');
  await app.pressButton('common.close');
  await app.pressButton('common.back');
  await app.pressButton('tourMap.stationList');
  await app.captureScreen('station-list-playing');
});

test('location denied @main', async ({ app, devControls }) => {
  await app.installTulum();
  await devControls.setLocationPermission('denied');
  await app.pressButton('siteDetail.startTour');
  await app.captureScreen('map-denied');
});

test('location banners', async ({ app, devControls }) => {
  await app.installTulum();
  await app.startTour();
  await devControls.emitLocationFix(FIX_FAR_FROM_SITE);
  await app.captureScreen('map-far-from-site');
  await devControls.emitLocationFix(FIX_BETWEEN_STATIONS);
  await app.captureScreen('map-idle');
  await devControls.emitLocationFix({ ...FIX_BETWEEN_STATIONS, accuracyM: 55 });
  await app.captureScreen('map-weak-signal');
  for (const permission of ['approximate', 'services_off']) {
    await devControls.setLocationPermission(permission);
    await app.captureScreen(`map-${permission}`);
  }
});

test('all visited', async ({ app }) => {
  await app.installTulum();
  await markStationsVisited(app, 16);
  await app.captureScreen('station-list-all-visited');
  await app.pressButton('common.back');
  await app.pressButton('siteDetail.startTour');
  await app.captureScreen('map-all-visited');
  await app.pressButtonContaining('tourMap.summary.open');
  await app.captureScreen('map-summary-complete');
});

test('end of a tour with missed stations @main', async ({ app, devControls }) => {
  await app.installTulum();
  await markStationsVisited(app, 12);
  await app.pressButton('common.back');
  await app.startTour();
  await devControls.jumpToStation('south-gate');
  await devControls.skipToNarrationEnd();
  await app.waitForText('tourMap.summary.feedback');
  await app.captureScreen('map-summary-missed');
});

test('first and last station', async ({ app }) => {
  await app.installTulum();
  await app.pressButtonContaining('siteDetail.stationsHint');
  await app.captureScreen('station-list');
  await app.getButton(/^1 · /).click();
  await app.captureScreen('station-first');
  const nextButton = app.getButton('Next');
  while (await nextButton.isEnabled()) await nextButton.click();
  await app.captureScreen('station-last');
});

test('audio that fails to load', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) =>
      createObjectURL(blob.type.startsWith('audio/') ? new Blob(['not audio']) : blob);
  });
  await app.installTulum();
  await app.pressButtonContaining('siteDetail.stationsHint');
  await app.getButton(/^2 · /).click();
  await app.pressButton('player.play');
  await app.waitForText('station.failure.unknown');
  await app.captureScreen('station-audio-failure');
});
