import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { installFakeTimers } from '../../../test/support/installFakeTimers';
import {
  arriveAtStation,
  finishNarration,
  getTulumTour,
  launchWithPack,
} from '../../../test/support/launchServices';
import { pressButton, pressElement } from '../../../test/support/renderApp';
import { emitFixNear, renderTourMap } from './renderTourMap';

installFakeTimers();

async function renderWithAccess(access) {
  const app = await launchWithPack();
  app.adapters.location.setAccess(access);
  return renderTourMap(app);
}

describe('location banner', () => {
  it.each([
    ['granted', 'Finding your location…'],
    ['denied', 'Location isn’t allowed'],
    ['approximate', 'Precise location is off'],
    ['services_off', 'Location is turned off'],
    ['unavailable', 'Location isn’t responding'],
  ])('explains access=%s', async (access, expectedText) => {
    await renderWithAccess(access);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'app'],
    ['approximate', 'app'],
    ['services_off', 'location'],
  ])('links access=%s to the %s settings', async (access, expectedScreen) => {
    const app = await renderWithAccess(access);

    await pressButton('Open settings');

    expect(app.adapters.systemSettings.openedScreens).toEqual([expectedScreen]);
  });

  it('returns after a minute without a fix', async () => {
    const app = await renderWithAccess('granted');
    await emitFixNear(app, 'castillo');

    await act(async () => jest.advanceTimersByTime(60_000));

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('is announced explicitly only on iOS, which has no live regions', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await renderWithAccess('denied');

    const expectedCount = Platform.OS === 'ios' ? 1 : 0;
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(expectedCount);
  });

  it('starts tracking on Retry', async () => {
    const app = await renderWithAccess('unavailable');
    app.adapters.location.setAccess('granted');

    await pressButton('Retry');

    expect(app.adapters.location.isTracking()).toBe(true);
  });

  it('can be dismissed', async () => {
    await renderWithAccess('denied');

    await pressButton('Not now');

    expect(screen.queryByText('Location isn’t allowed')).toBeNull();
  });

  it.each([
    [{ accuracyM: 60 }, /^Weak GPS signal/],
    [{ distanceM: 12_000 }, /^The entrance is 12\skm away/],
  ])('reports a fix with %o', async (fixOptions, expectedText) => {
    const app = await renderTourMap();

    await emitFixNear(app, 'welcome', fixOptions);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disappears with an accurate fix', async () => {
    const app = await renderTourMap();

    await emitFixNear(app, 'welcome');

    expect(screen.queryByText('Finding your location…')).toBeNull();
  });
});

describe('repair banner', () => {
  it('restores a missing file', async () => {
    const app = await launchWithPack();
    const filePath = `${getTulumTour(app).directory}/files/audio/castillo.m4a`;
    await app.adapters.fileSystem.deletePath(filePath);
    await renderTourMap(app);

    await pressButton('Repair');

    expect(await app.adapters.fileSystem.getFileSize(filePath)).toBeGreaterThan(0);
  });

  it('is absent for a complete pack', async () => {
    await renderTourMap();

    expect(screen.queryByText('Some files are missing')).toBeNull();
  });
});

describe('auto-play switch', () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'Auto-play' });

  it('is off when permission is denied', async () => {
    await renderWithAccess('denied');

    expect(getSwitch()).not.toBeChecked();
  });

  it('is disabled when permission is denied', async () => {
    await renderWithAccess('denied');

    expect(getSwitch()).toBeDisabled();
  });

  it('has the idle player suggest walking while on', async () => {
    await renderTourMap();

    expect(screen.getByText('Walk to a station to start its story.')).toBeOnTheScreen();
  });

  it('has the idle player name the next station on the route after a narration', async () => {
    const app = await renderTourMap();
    await act(() => arriveAtStation(app, 'welcome'));

    await act(() => finishNarration(app));

    expect(screen.getByText('Follow the dotted route to station 2.')).toBeOnTheScreen();
  });

  it('has the idle player suggest a pin once off', async () => {
    await renderTourMap();

    await pressElement(getSwitch());

    expect(screen.getByText('Tap a pin to hear its story.')).toBeOnTheScreen();
  });
});
