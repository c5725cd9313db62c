import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { installFakeTimers } from '../../../test/support/installFakeTimers';
import { arriveAtStation } from '../../../test/support/launchServices';
import { markStationsVisited, pressButton, pressElement } from '../../../test/support/renderApp';
import { emitFixNear, finishAnimations, getTransform, renderTourMap } from './renderTourMap';

installFakeTimers();

const CASTILLO_PIN = 'Station 10, El Castillo, not visited';

describe('a visited station', () => {
  it('is announced by its pin', async () => {
    const app = await renderTourMap();

    await markStationsVisited(app, ['castillo']);

    expect(screen.getByLabelText('Station 10, El Castillo, visited')).toBeOnTheScreen();
  });

  it('counts in the top bar', async () => {
    const app = await renderTourMap();

    await markStationsVisited(app, ['castillo']);

    expect(screen.getByLabelText('1 of 16 visited')).toBeOnTheScreen();
  });
});

describe('pin preview', () => {
  it('shows the distance to the station', async () => {
    const app = await renderTourMap();
    await emitFixNear(app, 'castillo', { distanceM: 13 });

    await pressButton(CASTILLO_PIN);

    expect(screen.getByText(/^Station 10 · 1:40 · 13\sm away$/)).toBeOnTheScreen();
  });

  it('plays the station', async () => {
    const app = await renderTourMap();
    await pressButton(CASTILLO_PIN);

    await pressButton('Play');

    expect(app.adapters.audio.getStatus()).toMatchObject({ title: 'El Castillo', isPlaying: true });
  });

  it('opens Station Detail', async () => {
    await renderTourMap();
    await pressButton(CASTILLO_PIN);

    await pressButton('Open');

    expect(screen.getByText('Background of El Castillo')).toBeOnTheScreen();
  });

  it.each(['Close', 'Back'])('returns to the map on %s', async (buttonName) => {
    await renderTourMap();
    await pressButton(CASTILLO_PIN);

    await pressButton(buttonName);

    expect(screen.getByText('Next station')).toBeVisible();
  });
});

describe('Next station card', () => {
  async function renderNortheastOfCastillo() {
    const app = await renderTourMap();
    await emitFixNear(app, 'castillo', { distanceM: 13, bearingDeg: 45 });
    return app;
  }

  it('describes the nearest unvisited station', async () => {
    await renderNortheastOfCastillo();

    expect(screen.getByTestId('next-station')).toHaveTextContent(/El Castillo13\smsouthwest/);
  });

  it('skips a visited station', async () => {
    const app = await renderNortheastOfCastillo();

    await markStationsVisited(app, ['castillo']);

    expect(screen.getByText('9 · House of the Columns')).toBeOnTheScreen();
  });

  it('gives no direction at the station itself', async () => {
    const app = await renderTourMap();

    await emitFixNear(app, 'castillo', { distanceM: 2 });

    expect(screen.getByText('You’re here')).toBeOnTheScreen();
  });

  it('previews the first station with no fix', async () => {
    await renderTourMap();

    await pressButton(/Next station/);

    expect(screen.getByText('Station 1 · 1:40')).toBeOnTheScreen();
  });

  it('points north-up with no compass reading', async () => {
    await renderNortheastOfCastillo();

    expect(getTransform('compass-arrow').rotate).toBe('225deg');
  });

  it('turns with the compass', async () => {
    const app = await renderNortheastOfCastillo();

    app.adapters.location.emitHeading(90);
    await finishAnimations();

    expect(getTransform('compass-arrow').rotate).toBe('135deg');
  });

  it('stops the compass under another screen', async () => {
    const app = await renderTourMap();

    await pressButton('Station list');

    expect(app.adapters.location.getHeadingListenerCount()).toBe(0);
  });

  it('stops the compass in the background', async () => {
    const app = await renderTourMap();

    await act(async () => app.adapters.appState.setForeground(false));

    expect(app.adapters.location.getHeadingListenerCount()).toBe(0);
  });
});

describe('arrival', () => {
  async function renderQueuedCastillo() {
    const app = await renderTourMap();
    await act(() => arriveAtStation(app, 'welcome'));
    await act(() => arriveAtStation(app, 'castillo'));
    return app;
  }

  it('is announced to screen readers', async () => {
    const app = await renderTourMap();

    await act(() => arriveAtStation(app, 'cove'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'You’ve reached The Cove',
    );
  });

  it('plays at once from the toast', async () => {
    const app = await renderQueuedCastillo();

    await pressElement(within(screen.getByTestId('arrival-toast')).getByText('Play now'));

    expect(app.adapters.audio.getStatus().title).toBe('El Castillo');
  });

  it('removes its toast after 10 s', async () => {
    await renderQueuedCastillo();

    await act(async () => jest.advanceTimersByTime(10_000));

    expect(screen.queryByTestId('arrival-toast')).toBeNull();
  });
});
