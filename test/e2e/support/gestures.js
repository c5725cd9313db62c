const MOVE_EVENT_COUNT = 12;

const interpolatePoint = ({ start, end }, fraction) => ({
  x: start.x + (end.x - start.x) * fraction,
  y: start.y + (end.y - start.y) * fraction,
});

/** Moves one finger along each `{ start, end }` stroke at once. Playwright's own API only taps. */
export async function dispatchTouchStrokes(page, strokes) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getTouchPoints = (fraction) =>
    strokes.map((stroke, id) => ({ id, ...interpolatePoint(stroke, fraction) }));

  await dispatchTouch('touchStart', getTouchPoints(0));
  for (let index = 1; index <= MOVE_EVENT_COUNT; index += 1) {
    await dispatchTouch('touchMove', getTouchPoints(index / MOVE_EVENT_COUNT));
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

/** Returns the centre of `locator` in viewport coordinates. */
export async function getCentrePoint(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
