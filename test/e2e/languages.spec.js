import strings from '../../client/src/i18n/locales/ja.json';
import { readTulumStations } from './support/content';
import { expect, test } from './support/fixtures';

test('the Japanese pack plays offline', async ({ page, app, openApp, distDirectory }) => {
  const [station] = readTulumStations(distDirectory, 'ja');
  await openApp();
  await app.getButton(/^日本語/).click();
  await page.getByRole('button', { name: strings.download.states.none }).click();
  await page.getByRole('button', { name: `${strings.download.download} · ` }).click();
  await expect(app.getButton(strings.siteDetail.startTour)).toBeEnabled();
  await app.disconnectNetwork();
  await app.getButton(strings.siteDetail.startTour).click();
  await expect(app.getText(strings.tourMap.location.waiting)).toBeVisible();

  await app.arriveAtStation(station);

  await expect(app.getButton(strings.player.open.replace('%{title}', station.title))).toBeVisible();
  expect(station.title).toMatch(/\p{Script=Han}|\p{Script=Hiragana}|\p{Script=Katakana}/u);
});
