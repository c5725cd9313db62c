import { act, screen } from '@testing-library/react-native';

import { launchWithPack, launchWithTour } from '../../../test/support/launchServices';
import { openTourMap, pressButton, renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

it('ends tracking when Tour Map leaves the stack', async () => {
  const app = await renderApp(await launchWithPack());
  await openTourMap();

  await pressButton('Back');

  expect(app.adapters.location.isTracking()).toBe(false);
});

it('keeps tracking when Android destroys the activity', async () => {
  const app = await renderApp(await launchWithPack());
  await openTourMap();

  await act(async () => screen.unmount());

  expect(app.adapters.location.isTracking()).toBe(true);
});

it('opens on Tour Map when a tour is already running', async () => {
  await renderApp(await launchWithTour());

  expect(screen.getByRole('switch', { name: 'Auto-play' })).toBeVisible();
});

it('leads from a render error back to Sites', async () => {
  const app = await renderApp(await launchWithTour());
  jest.spyOn(console, 'error').mockImplementation();
  const { activeTour } = app.services.stores.tour.getState();
  await act(async () =>
    app.services.stores.tour.setState({ activeTour: { ...activeTour, stations: null } }),
  );

  await pressButton('Back to sites');

  expect(screen.getByRole('heading', { name: 'Maya sites' })).toBeVisible();
});
