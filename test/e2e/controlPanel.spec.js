import { expect, test } from './support/fixtures';

test.use({ previewQuery: { controls: 'visible' } });

async function measureCentreX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

test('airplane mode in the control panel survives a reload', async ({ page, app, devControls }) => {
  await app.openApp();
  await devControls.setOnline(false);

  await page.reload();
  await page.getByRole('button', { name: 'Preview controls' }).click();

  await expect(page.getByRole('switch', { name: 'Airplane mode' })).toBeChecked();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test('the map centres the visitor in the phone frame', async ({ page, app, stations }) => {
    await app.installTulum();
    await app.startTour();
    const expectedCentreX = await measureCentreX(page.locator('body'));

    await app.emitFix(stations[0]);

    const locationDot = page.getByLabel('Your location');
    await expect.poll(() => measureCentreX(locationDot)).toBeCloseTo(expectedCentreX, 0);
  });
});
