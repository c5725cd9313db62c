import { expect, test } from './support/fixtures';

const FAULTS = [
  { type: 'reset', expectedMessage: 'The connection was lost.' },
  { type: 'sign_in_page', expectedMessage: 'This Wi-Fi seems to need a sign-in.' },
];

/** Returns a growing list of the audio URLs that the page requests from `server`. */
function recordAudioUrls(page, server) {
  const urls = [];
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith(server.baseUrl) && url.endsWith('.m4a')) urls.push(url);
  });
  return urls;
}

async function playFromStationList(app, station) {
  await app.disconnectNetwork();
  await app.getButton(/^Stations/).click();
  await app.getButton(`Play ${station.title}`).click();
}

for (const { type, expectedMessage } of FAULTS) {
  test(`Retry completes a download after the ${type} fault`, async ({
    page,
    app,
    server,
    stations,
  }) => {
    // Its track is in the middle of the manifest, so others have finished before it fails.
    const station = stations.find(({ id }) => id === 'halach-uinic-house');
    server.setFault({ type, urlPattern: `${station.id}.*m4a` });
    await app.openTulum();
    await app.startDownload();
    await expect(app.getText(expectedMessage)).toBeVisible();
    await expect(app.getButton('Start tour')).toBeDisabled();
    server.setFault({ type: 'none' });
    const audioUrls = recordAudioUrls(page, server);

    await app.getButton('Retry').click();

    await expect(app.getText('Ready offline')).toBeVisible();
    expect(audioUrls.length, 'finished tracks are kept').toBeLessThan(stations.length);
    await playFromStationList(app, station);
    await app.expectAudioToAdvance(station);
  });
}

test('an update fetches only the changed track', async ({ page, app, server, stations }) => {
  const updatedStation = { title: `${stations[0].title} (v2)` };
  await app.installTulum();
  server.publishUpdate();
  await page.reload();
  await app.pressSiteCard('Tulum');
  await expect(app.getText('Update available')).toBeVisible();
  const audioUrls = recordAudioUrls(page, server);

  await app.getButton('Update').click();

  await expect(app.getText('Ready offline')).toBeVisible();
  expect(audioUrls).toHaveLength(1);
  await playFromStationList(app, updatedStation);
  await app.expectAudioToAdvance(updatedStation);
});
