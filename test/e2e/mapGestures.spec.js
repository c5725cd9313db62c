import { expect, test } from './support/fixtures';
import { dispatchTouchStrokes, getCentrePoint } from './support/gestures';

const CASTILLO = { order: 10, title: 'El Castillo' };
const SOUTH_GATE = { order: 16 };
// The fingers end three times as far apart as they start.
const PINCH_STROKES = [
  { start: { x: 145, y: 400 }, end: { x: 45, y: 400 } },
  { start: { x: 245, y: 400 }, end: { x: 345, y: 400 } },
];

async function measurePinDistance(app) {
  const start = await getCentrePoint(app.getPin(CASTILLO));
  const end = await getCentrePoint(app.getPin(SOUTH_GATE));
  return Math.hypot(end.x - start.x, end.y - start.y);
}

test.beforeEach(async ({ app }) => {
  await app.installTulum();
  await app.startTour();
  // A trial click waits for the camera's first animation to end.
  await app.getPin(CASTILLO).click({ trial: true });
});

test('a pinch zooms the map', async ({ page, app }) => {
  const initialDistance = await measurePinDistance(app);

  await dispatchTouchStrokes(page, PINCH_STROKES);

  await expect.poll(() => measurePinDistance(app)).toBeGreaterThan(initialDistance * 1.5);
});

test('a drag pans the zoomed map', async ({ page, app }) => {
  const getPinY = async () => (await getCentrePoint(app.getPin(CASTILLO))).y;
  await dispatchTouchStrokes(page, PINCH_STROKES);
  await app.getPin(CASTILLO).click({ trial: true });
  const initialY = await getPinY();

  await dispatchTouchStrokes(page, [{ start: { x: 60, y: 450 }, end: { x: 60, y: 300 } }]);

  await expect.poll(getPinY).toBeLessThan(initialY - 100);
});

test('a tap on a pin offers its narration', async ({ app }) => {
  await app.getPin(CASTILLO).tap();
  await app.getButton('Play').tap();

  await app.expectAudioToAdvance(CASTILLO);
});

test('the preview does not let the browser scroll the map to a pin', async ({ page, app }) => {
  await dispatchTouchStrokes(page, PINCH_STROKES);

  await app.getPin(SOUTH_GATE).evaluate((pin) => pin.scrollIntoView());

  expect(await page.getByTestId('plan-map').evaluate((map) => map.scrollTop)).toBe(0);
});
