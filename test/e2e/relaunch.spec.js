import { expect, test } from './support/fixtures';

const SAVE_INTERVAL_SEC = 5;
const SKIP_INTERVAL_SEC = 15;

// Each test starts offline, during the second station's narration.
test.beforeEach(async ({ app, stations: [visitedStation, interruptedStation] }) => {
  await app.installTulum();
  await app.disconnectNetwork();
  await app.startTour();
  await app.completeStation(visitedStation);
  await app.arriveAtStation(interruptedStation);
});

test('a relaunch offers the tour without playing it', async ({ page, app, devControls }) => {
  await page.reload();

  await expect(app.getText('Your walk at Tulum was interrupted')).toBeVisible();
  expect(await devControls.getPlaybackStatus()).toMatchObject({ isPlaying: false });
});

test('a relaunch keeps a visited station', async ({ page, app, stations: [visitedStation] }) => {
  await page.reload();
  await app.getButton('Continue tour').click();

  await app.expectVisited(visitedStation);
});

test('a relaunch resumes the narration at its saved position', async ({ page, app, stations }) => {
  const interruptedStation = stations[1];
  await app.getButton(`Open ${interruptedStation.title}`).click();
  await app.getButton('Forward 15 seconds').click();
  // A seek saves the position too, so playback continues until only a periodic save can be current.
  await expect.poll(app.getPositionSec).toBeGreaterThan(SKIP_INTERVAL_SEC);
  const minPositionSec = (await app.getPositionSec()) + 1;
  await expect.poll(app.getPositionSec).toBeGreaterThan(minPositionSec + SAVE_INTERVAL_SEC);

  await page.reload();
  await app.getButton('Continue tour').click();
  await app.getButton(`Open ${interruptedStation.title}`).click();

  const seekBar = page.getByRole('slider', { name: 'Position in the story' });
  const restoredPositionSec = Number(await seekBar.getAttribute('aria-valuenow'));
  expect(restoredPositionSec).toBeGreaterThanOrEqual(Math.floor(minPositionSec));
  await app.getButton('Play').click();
  await app.expectAudioToAdvance(interruptedStation);
  expect(await app.getPositionSec()).toBeGreaterThan(restoredPositionSec);
});
