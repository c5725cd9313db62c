import { colors } from '../../client/src/theme';
import { convertHexToRgb } from './support/convertHexToRgb';
import { expect, test } from './support/fixtures';

const HIGHLIGHT_COLOR = convertHexToRgb(colors.primary);

test('a visitor reads along offline', async ({ page, app, stations: [station] }) => {
  const [firstCue] = station.transcript;
  const lastCue = station.transcript.at(-1);
  await app.installSite('Tulum');
  await app.disconnectNetwork();
  await app.getButton(/^Stations/).click();
  await app.getButton(/^1 · /).click();

  await test.step('the highlighted sentence is the one being spoken', async () => {
    const highlightedCue = page.getByTestId('current-cue');
    await expect(highlightedCue).toHaveText(firstCue.text);
    await app.getButton('Play').click();
    await expect(highlightedCue).not.toHaveText(firstCue.text);
    await app.getButton('Pause').click();
    await expect(app.getButton('Play')).toBeVisible();
    const positionSec = await app.getPositionSec();
    const expectedCue = station.transcript.findLast(({ startSec }) => startSec <= positionSec);
    await expect(highlightedCue).toHaveText(expectedCue.text);
  });

  await test.step('a tap on a sentence of the transcript seeks to it', async () => {
    await app.getButton('Read along').click();
    await app.getButton(lastCue.text).click();
    await expect.poll(app.getPositionSec).toBeCloseTo(lastCue.startSec, 1);
    await expect(app.getText(lastCue.text)).toHaveCSS('color', HIGHLIGHT_COLOR);
  });

  await test.step('the transcript returns to the sentence after a manual scroll', async () => {
    await page.mouse.wheel(0, -2000);
    await expect(app.getButton(lastCue.text)).not.toBeInViewport();
    await app.getButton('Follow the story').click();
    await expect(app.getButton(lastCue.text)).toBeInViewport();
  });

  await test.step('a reader marks the station visited', async () => {
    await app.getButton('Mark as visited').click();
    await app.getButton('Back').click();
    await app.getButton('Back').click();
    await expect(app.getText('1 of 16 visited')).toBeVisible();
  });
});
