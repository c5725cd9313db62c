import { colors } from '../../client/src/theme';
import { convertHexToRgb } from './support/convertHexToRgb';
import { expect, test } from './support/fixtures';

const HIGHLIGHT_COLOR = convertHexToRgb(colors.primary);

async function pressTranscriptCue(app, cue) {
  await app.getButton('Read along').click();
  await app.getButton(cue.text).click();
}

test.beforeEach(async ({ app }) => {
  await app.installTulum();
  await app.disconnectNetwork();
  await app.getButton(/^Stations/).click();
  await app.getButton(/^1 · /).click();
});

test('the highlighted cue follows the playback position', async ({ page, app, stations }) => {
  const [{ transcript }] = stations;
  const highlightedCue = page.getByTestId('current-cue');
  await expect(highlightedCue).toHaveText(transcript[0].text);

  await app.getButton('Play').click();
  await expect(highlightedCue).not.toHaveText(transcript[0].text);
  await app.getButton('Pause').click();
  await expect(app.getButton('Play')).toBeVisible();

  const positionSec = await app.getPositionSec();
  const expectedCue = transcript.findLast(({ startSec }) => startSec <= positionSec);
  await expect(highlightedCue).toHaveText(expectedCue.text);
});

test.describe('with a paused narration', () => {
  test.beforeEach(async ({ app, stations: [station] }) => {
    await app.getButton('Play').click();
    await app.expectAudioToAdvance(station);
    await app.getButton('Pause').click();
  });

  test('a tap on a cue of the transcript seeks to it', async ({ app, stations: [station] }) => {
    const lastCue = station.transcript.at(-1);

    await pressTranscriptCue(app, lastCue);

    await expect.poll(app.getPositionSec).toBeCloseTo(lastCue.startSec, 1);
    await expect(app.getText(lastCue.text)).toHaveCSS('color', HIGHLIGHT_COLOR);
  });

  test('"Follow the story" scrolls back to the current cue', async ({ page, app, stations }) => {
    const lastCue = stations[0].transcript.at(-1);
    await pressTranscriptCue(app, lastCue);
    await expect(app.getText(lastCue.text)).toHaveCSS('color', HIGHLIGHT_COLOR);
    await page.mouse.wheel(0, -2000);
    await expect(app.getButton(lastCue.text)).not.toBeInViewport();

    await app.getButton('Follow the story').click();

    await expect(app.getButton(lastCue.text)).toBeInViewport();
  });
});

test('a reader marks the station visited from the transcript', async ({ app }) => {
  await app.getButton('Read along').click();

  await app.getButton('Mark as visited').click();

  await app.getButton('Back').click();
  await app.getButton('Back').click();
  await expect(app.getText('1 of 16 visited')).toBeVisible();
});
