import { colors } from '../../client/src/theme';
import { computeDestination } from '../../client/src/utils/bearing';
import { convertHexToRgb } from './support/convertHexToRgb';
import { expect, test } from './support/fixtures';

/** The route has no role or text: it is drawn as views, in one colour walked and another ahead. */
function countRouteShapes(page, hexColor) {
  return page
    .getByTestId('plan-layer')
    .locator('div')
    .evaluateAll(
      (views, color) =>
        views.filter((view) => getComputedStyle(view).backgroundColor === color).length,
      convertHexToRgb(hexColor),
    );
}

test('a visitor finds the next station offline', async ({ page, app, devControls, stations }) => {
  const nextStationCard = app.getButton(/^Next station/);
  const locationDot = page.getByRole('img', { name: 'Your location' });
  const expectArrowRotation = (rotationDeg) =>
    expect(page.getByTestId('compass-arrow')).toHaveAttribute(
      'style',
      new RegExp(`rotate\\(${rotationDeg}deg\\)`),
    );
  await app.installSite('Tulum');
  await app.disconnectNetwork();
  await app.startTour();

  await test.step('the plan is drawn from the pack', async () => {
    const plan = page.getByRole('img', { name: 'Site plan' });
    await expect(plan).not.toHaveJSProperty('naturalWidth', 0);
  });

  await test.step('the arrow is north-up with no compass reading', async () => {
    await app.emitFix(computeDestination(stations[0], { distanceM: 60, bearingDeg: 270 }));
    await expect(nextStationCard).toHaveAccessibleName(/1 · .+ 60\sm east$/);
    await expectArrowRotation(90);
  });

  await test.step('the arrow turns with the compass', async () => {
    await devControls.emitHeading(60);
    await expectArrowRotation(30);
  });

  await test.step('a tap on the card frames the visitor with the station', async () => {
    await nextStationCard.click();
    await expect(app.getButton('Recentre and follow me')).toBeVisible();
    await expect(app.getPin(stations.at(-1))).not.toBeInViewport();
    await expect(app.getPin(stations[0])).toBeInViewport();
    await expect(locationDot).toBeInViewport();
  });

  await test.step('the whole-site button shows every pin', async () => {
    await app.getButton('Show the whole site').click();
    for (const station of stations) await expect(app.getPin(station)).toBeInViewport();
  });

  await test.step('the route turns from dotted to solid where walked', async () => {
    const countDots = () => countRouteShapes(page, colors.primary);
    const countSegments = () => countRouteShapes(page, colors.success);
    const initialDotCount = await countDots();
    expect(await countSegments()).toBe(0);
    await app.arriveAtStation(stations[1]);
    await expect.poll(countSegments).toBeGreaterThan(0);
    await expect.poll(countDots).toBeLessThan(initialDotCount);
  });
});
