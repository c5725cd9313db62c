import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.installTulum();
  await app.disconnectNetwork();
  await app.startTour();
});

test('the summary offers the missed stations after the final station', async ({
  app,
  devControls,
  stations,
}) => {
  const missedStation = stations[1];
  await app.completeStation(stations[0]);
  await app.completeStation(stations.at(-1));
  await expect(app.getHeading('You’ve reached the end')).toBeVisible();
  await expect(app.getHeading('14 stories you missed')).toBeVisible();

  await app.getButton(`Play ${missedStation.title}`).click();
  await app.expectAudioToAdvance(missedStation);
  await devControls.skipToNarrationEnd();

  await expect(app.getHeading('13 stories you missed')).toBeVisible();
  await expect(app.getButton(`Play ${missedStation.title}`)).toBeHidden();
});

test('the summary of a complete tour leads to Feedback', async ({ app, stations }) => {
  const totalDurationSec = stations.reduce((total, { durationSec }) => total + durationSec, 0);
  const expectedMinutes = Math.round(totalDurationSec / 60);
  for (const station of stations) await app.completeStation(station);
  await expect(app.getHeading('Tour complete')).toBeVisible();
  await expect(
    app.getText(`You visited 16 stations and heard ${expectedMinutes} min of stories.`),
  ).toBeVisible();

  await app.getButton('Send feedback').click();

  await expect(app.getHeading('Feedback')).toBeVisible();
  await expect(app.getButton(/^Site \(optional\)/)).toContainText('Tulum');
});
