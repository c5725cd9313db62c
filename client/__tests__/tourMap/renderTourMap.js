import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getStation, launchWithPack, SITE_ID } from '../../../test/support/launchServices';
import { renderApp } from '../../../test/support/renderApp';
import { computeDestination } from '../../src/utils/bearing';

const ANIMATION_SETTLE_MS = 400;

/** Starts the tour of `app`, by default a new one with Tulum installed, and renders its map. */
export async function renderTourMap(app) {
  const launchedApp = app ?? (await launchWithPack());
  await launchedApp.services.tour.startTour(SITE_ID);
  return renderApp(launchedApp);
}

export const finishAnimations = () =>
  act(async () => jest.advanceTimersByTime(ANIMATION_SETTLE_MS));

/** Returns the animated transform of the view with `testId`, merged into one object. */
export function getTransform(testId) {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId(testId)).transform);
}

/** Delivers one fix, which triggers nothing, at an offset from a station. Returns its coordinate. */
export async function emitFixNear(
  app,
  stationId,
  { distanceM = 0, bearingDeg = 0, accuracyM } = {},
) {
  const coordinate = computeDestination(getStation(app, stationId), { distanceM, bearingDeg });
  await act(async () => app.adapters.location.emitFix({ ...coordinate, accuracyM }));
  return coordinate;
}
