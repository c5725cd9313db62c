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

async function expectArrowRotation(page, rotationDeg) {
  await expect(page.getByTestId('compass-arrow')).toHaveAttribute(
    'style',
    new RegExp(`rotate\\(${rotationDeg}deg\\)`),
  );
}

const getNextStationCard = (app) => app.getButton(/^Next station/);

// Each test starts offline, 60 m west of the first station.
test.beforeEach(async ({ app, stations }) => {
  await app.installTulum();
  await app.disconnectNetwork();
  await app.startTour();
  await app.emitFix(computeDestination(stations[0], { distanceM: 60, bearingDeg: 270 }));
  await expect(getNextStationCard(app)).toHaveAccessibleName(/1 · .+ 60\sm east$/);
});

test('the plan is drawn from the pack', async ({ page }) => {
  const plan = page.getByRole('img', { name: 'Site plan' });

  await expect(plan).not.toHaveJSProperty('naturalWidth', 0);
});

test('the arrow turns from north-up with the first heading', async ({ page, devControls }) => {
  await expectArrowRotation(page, 90);

  await devControls.emitHeading(60);

  await expectArrowRotation(page, 30);
});

test('a tap on the card frames the visitor with the station', async ({ page, app, stations }) => {
  await getNextStationCard(app).click();

  await expect(app.getButton('Recentre and follow me')).toBeVisible();
  await expect(app.getPin(stations.at(-1))).not.toBeInViewport();
  await expect(app.getPin(stations[0])).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
});

test('the whole-site button shows every pin', async ({ app, stations }) => {
  await getNextStationCard(app).click();
  await expect(app.getPin(stations.at(-1))).not.toBeInViewport();

  await app.getButton('Show the whole site').click();

  for (const station of stations) await expect(app.getPin(station)).toBeInViewport();
});

test('the route turns from dotted to solid where walked', async ({ page, app, stations }) => {
  const countDots = () => countRouteShapes(page, colors.primary);
  const countSegments = () => countRouteShapes(page, colors.success);
  const initialDotCount = await countDots();
  expect(await countSegments()).toBe(0);

  await app.arriveAtStation(stations[1]);

  await expect.poll(countSegments).toBeGreaterThan(0);
  await expect.poll(countDots).toBeLessThan(initialDotCount);
});
