import { act, screen } from '@testing-library/react-native';

import {
  getStation,
  getStationVisit,
  launchWithPack,
  SITE_ID,
} from '../../../test/support/launchServices';
import { openSiteDetail, pressButton, renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers();

const getCheck = (name) => screen.getByRole('status', { name });

async function renderReadiness(app) {
  await renderApp(app);
  await openSiteDetail();
  await pressButton('Ready for your visit?');
  return app;
}

it('passes the file check for an intact pack', async () => {
  await renderReadiness(await launchWithPack());

  expect(getCheck(/^Guide on this phone: Done/)).toBeVisible();
});

it('passes the file check after Repair', async () => {
  const app = await launchWithPack();
  app.adapters.fileSystem.deleteUri(getStation(app, 'castillo').audioUri);
  await renderReadiness(app);

  await pressButton('Repair');

  expect(getCheck(/^Guide on this phone: Done/)).toBeVisible();
});

it('passes the location check once access is granted', async () => {
  await renderReadiness(await launchWithPack());

  await pressButton('Allow location');

  expect(getCheck(/^Precise location: Done/)).toBeVisible();
});

it('requests location without starting to track', async () => {
  const app = await renderReadiness(await launchWithPack());

  await pressButton('Allow location');

  expect(app.adapters.location.isTracking()).toBe(false);
});

it.each([
  ['denied', 'app'],
  ['approximate', 'app'],
  ['services_off', 'location'],
])('links access=%s to the %s settings', async (access, expectedScreen) => {
  const app = await launchWithPack();
  app.adapters.location.setAccess(access);
  await renderReadiness(app);

  await pressButton('Open settings');

  expect(app.adapters.systemSettings.openedScreens).toEqual([expectedScreen]);
});

it('reads location access again on return from the system settings', async () => {
  const app = await renderReadiness(await launchWithPack());
  app.adapters.location.setAccess('granted');

  await act(async () => app.adapters.appState.setForeground(true));

  expect(getCheck(/^Precise location: Done/)).toBeVisible();
});

it('stops the sample when the visitor leaves', async () => {
  const app = await renderReadiness(await launchWithPack());
  await pressButton('Play sample');

  await pressButton('Back');

  expect(app.adapters.audio.getStatus().isPlaying).toBe(false);
});

it('resets stations that were visited at home', async () => {
  const app = await launchWithPack();
  app.services.visits.markVisited(SITE_ID, 'castillo');
  await renderReadiness(app);
  await pressButton('Reset visited');

  await pressButton('Reset');

  expect(getStationVisit(app, 'castillo').visited).toBe(false);
});

it('says that the visitor is ready once every check has passed', async () => {
  const app = await renderReadiness(await launchWithPack());
  await pressButton('Allow location');
  await pressButton('Play sample');

  await act(async () => app.adapters.audio.finishTrack());

  expect(screen.getByText('You’re ready')).toBeVisible();
});
