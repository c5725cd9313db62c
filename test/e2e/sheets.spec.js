import { expect, test } from './support/fixtures';
import { dispatchTouchStrokes, getCentrePoint } from './support/gestures';

test.beforeEach(async ({ page, app }) => {
  await app.openSites();
  await app.pressSiteCard('Cobá');
  await expect(page.getByRole('dialog')).toContainText('This guide is still being made.');
  // A trial click waits for the opening animation to end.
  await app.getButton('Close').click({ trial: true });
});

test('a sheet closes with its Close button', async ({ page, app }) => {
  await app.getButton('Close').click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet closes on a tap outside it', async ({ page }) => {
  await page.touchscreen.tap(20, 20);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet closes when dragged down', async ({ page, app }) => {
  const { y } = await getCentrePoint(app.getButton('Close'));
  const { width, height } = page.viewportSize();

  await dispatchTouchStrokes(page, [
    { start: { x: width / 2, y }, end: { x: width / 2, y: height - 1 } },
  ]);

  await expect(page.getByRole('dialog')).toBeHidden();
});
