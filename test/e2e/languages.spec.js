import { expect, test } from './support/fixtures';

test.use({ lang: 'ja' });

test('the Japanese pack plays offline', async ({ app, stations: [station] }) => {
  await app.installTulum();
  await app.disconnectNetwork();
  await app.startTour();

  await app.arriveAtStation(station);

  await expect(app.getButton(app.t('player.open', { title: station.title }))).toBeVisible();
  expect(station.title).toMatch(/\p{Script=Han}|\p{Script=Hiragana}|\p{Script=Katakana}/u);
});
