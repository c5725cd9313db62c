import { expect, test } from './support/fixtures';

const SAVE_INTERVAL_SEC = 5;
const SKIP_INTERVAL_SEC = 15;

test('an offline reload mid-story restores the tour', async ({
  page,
  app,
  devControls,
  stations: [visitedStation, interruptedStation],
}) => {
  await app.installSite('Tulum');
  await app.disconnectNetwork();
  await app.startTour();
  await app.completeStation(visitedStation);
  await app.arriveAtStation(interruptedStation);
  await app.getButton(`Open ${interruptedStation.title}`).click();
  await app.getButton('Forward 15 seconds').click();
  // A seek saves the position too, so playback continues until only a periodic save can be current.
  await expect.poll(app.getPositionSec).toBeGreaterThan(SKIP_INTERVAL_SEC);
  const minPositionSec = (await app.getPositionSec()) + 1;
  await expect.poll(app.getPositionSec).toBeGreaterThan(minPositionSec + SAVE_INTERVAL_SEC);

  await page.reload();

  await test.step('Sites offers the tour in silence', async () => {
    await expect(app.getText('Your walk at Tulum was interrupted')).toBeVisible();
    expect(await devControls.getPlaybackStatus()).toMatchObject({ isPlaying: false });
  });

  await test.step('the visited station is kept', async () => {
    await app.getButton('Continue tour').click();
    await app.expectVisited(visitedStation);
  });

  await test.step('the story resumes at its saved position', async () => {
    await app.getButton(`Open ${interruptedStation.title}`).click();
    const seekBar = page.getByRole('slider', { name: 'Position in the story' });
    const restoredPositionSec = Number(await seekBar.getAttribute('aria-valuenow'));
    expect(restoredPositionSec).toBeGreaterThanOrEqual(Math.floor(minPositionSec));
    await app.getButton('Play').click();
    await app.expectAudioToAdvance(interruptedStation);
    expect(await app.getPositionSec()).toBeGreaterThan(restoredPositionSec);
  });
});
