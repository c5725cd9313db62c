import { readdirSync } from 'node:fs';

import { computeDestination } from '../../client/src/utils/bearing';
import { PREVIEW_URL } from '../../dev/processes';
import { expect, test } from './support/fixtures';

const FEEDBACK_TEXT = 'An iguana sat on the sign for this station.';
// What Chromium sends, and the app's cache-control. Any other header could carry an identifier.
const ALLOWED_HEADER_PATTERN =
  /^(accept(-encoding|-language)?|cache-control|connection|host|origin|referer|sec-(ch|fetch)-.+|user-agent)$/;

/** Returns a growing list of network requests. Metro's stand for the app's bundled assets. */
function recordRequests(context) {
  const requests = [];
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== PREVIEW_URL) requests.push(request);
  });
  return requests;
}

/** Returns the AsyncStorage keys and file paths whose content includes `text`. */
function searchStorage(page, text) {
  return page.evaluate(async (searchText) => {
    const getResult = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await getResult(indexedDB.open('preview-file-system'));
    const files = database.transaction('files').objectStore('files');
    const [paths, blobs] = await Promise.all([files.getAllKeys(), files.getAll()].map(getResult));
    const fileEntries = await Promise.all(
      paths.map(async (path, index) => [path, await blobs[index].text()]),
    );
    return [...Object.entries(localStorage), ...fileEntries]
      .filter(([, content]) => content.includes(searchText))
      .map(([key]) => key);
  }, text);
}

/** A coordinate that triggers `station` but appears nowhere in the pack. */
const getVisitorCoordinate = (station) =>
  computeDestination(station, { distanceM: 7, bearingDeg: 45 });

async function triggerStation(app, station) {
  await app.emitFix(getVisitorCoordinate(station));
  await app.emitFix(getVisitorCoordinate(station));
  await app.expectAudioToAdvance(station);
}

/** Stays online, so that the app could make a request. Ends on Feedback, with the tour active. */
async function takeTourWithFeedback({ page, app, devControls, stations }) {
  const [firstStation, secondStation] = stations;
  await app.startTour();
  await triggerStation(app, firstStation);
  await devControls.skipToNarrationEnd();
  await app.expectVisited(firstStation);
  await devControls.setOnline(false);
  await devControls.setOnline(true);
  await triggerStation(app, secondStation);
  await app.getButton('Station list').click();
  await app.getButton(`Open ${secondStation.title}`).click();
  await app.getButton('Next picture').click();
  await app.getButton(/^Feedback/).click();
  await page.getByRole('textbox', { name: 'Your message' }).fill(FEEDBACK_TEXT);
}

async function sendFeedback({ app, devControls }) {
  await app.getButton('Send').click();
  await expect(app.getText('Thank you')).toBeVisible();
  expect((await devControls.getLastMail()).body).toContain(FEEDBACK_TEXT);
}

test('a whole visit makes only anonymous GET requests for published files', async ({
  context,
  page,
  app,
  server,
  devControls,
  outputDirectory,
  stations,
}) => {
  const publishedUrls = readdirSync(outputDirectory, { recursive: true }).map(
    (filePath) => new URL(filePath, server.baseUrl).href,
  );
  const requests = recordRequests(context);

  await app.installTulum();
  await takeTourWithFeedback({ page, app, devControls, stations });
  await sendFeedback({ app, devControls });
  await Promise.all([page.waitForResponse(server.catalogueUrl), page.reload()]);
  await expect(app.getButton('Continue tour')).toBeVisible();

  expect(requests.length).toBeGreaterThan(stations.length);
  for (const request of requests) {
    const headerNames = Object.keys(await request.allHeaders());
    expect(request.method()).toBe('GET');
    expect(publishedUrls).toContain(request.url());
    expect(headerNames.filter((name) => !ALLOWED_HEADER_PATTERN.test(name))).toEqual([]);
  }
  expect(await context.cookies()).toEqual([]);
});

test('an online tour makes no request', async ({ context, page, app, devControls, stations }) => {
  await app.installTulum();
  const requests = recordRequests(context);

  await takeTourWithFeedback({ page, app, devControls, stations });
  await sendFeedback({ app, devControls });

  expect(requests.map((request) => request.url())).toEqual([]);
});

test('storage holds no fix or feedback text', async ({ page, app, devControls, stations }) => {
  const coordinateTexts = stations
    .slice(0, 2)
    .flatMap((station) => Object.values(getVisitorCoordinate(station)))
    .map(String);
  async function expectNothingStored() {
    for (const text of [FEEDBACK_TEXT, ...coordinateTexts]) {
      expect(await searchStorage(page, text), `entries that include "${text}"`).toEqual([]);
    }
  }
  await app.installTulum();

  await takeTourWithFeedback({ page, app, devControls, stations });
  await expectNothingStored();
  await sendFeedback({ app, devControls });
  await expectNothingStored();

  // The search does reach both AsyncStorage and the files.
  expect(await searchStorage(page, stations[0].id)).toEqual(
    expect.arrayContaining(['sacbe.visits', expect.stringMatching(/tour\.json$/)]),
  );
});
