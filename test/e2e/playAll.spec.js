import { expect, test } from './support/fixtures';

async function playAllStations({ app, devControls, stations }) {
  await app.getButton('Play all').click();
  for (const station of stations) {
    await app.expectAudioToAdvance(station);
    await devControls.skipToNarrationEnd();
  }
}

test.beforeEach(async ({ app }) => {
  await app.installTulum();
  await app.disconnectNetwork();
  await app.getButton(/^Stations/).click();
});

test('Play all plays every narration in order, offline', async ({ app, devControls, stations }) => {
  await playAllStations({ app, devControls, stations });

  await expect(app.getText('16 of 16 visited')).toBeVisible();
  await expect(app.getButton('Play all')).toBeVisible();
});

test('Play all requests no location permission', async ({ app, devControls, stations }) => {
  await playAllStations({ app, devControls, stations });

  await app.getButton('Back').click();
  await app.getButton(/^Ready for your visit\?/).click();
  await expect(app.getButton('Allow location')).toBeVisible();
});
