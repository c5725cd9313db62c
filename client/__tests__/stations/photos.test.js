import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import { installFakeTimers } from '../../../test/support/installFakeTimers';
import { getButton, pressButton } from '../../../test/support/renderApp';
import { FIRST_TITLE, getHeading, performGesture, renderStationDetail } from './stationHarness';

const FIRST_BADGE = 'Today · 1 / 2';
const SECOND_BADGE = 'Detail · 2 / 2';
const SECOND_CAPTION = `Caption 2 of ${FIRST_TITLE}`;
const LEFT_SWIPE = { translationX: -200, velocityX: 0 };

describe('carousel', () => {
  it.each([FIRST_BADGE, 'Illustration', `Caption 1 of ${FIRST_TITLE}`])(
    'shows "%s" on opening',
    async (text) => {
      await renderStationDetail();

      expect(screen.getByText(text)).toBeVisible();
    },
  );

  it.each([
    ['a long swipe', SECOND_BADGE, LEFT_SWIPE],
    ['a short, fast swipe', SECOND_BADGE, { translationX: -40, velocityX: -900 }],
    ['a short, slow swipe', FIRST_BADGE, { translationX: -40, velocityX: 0 }],
    ['a swipe before the first photo', FIRST_BADGE, { translationX: 300, velocityX: 900 }],
    ['a cancelled swipe', FIRST_BADGE, { ...LEFT_SWIPE, state: State.CANCELLED }],
  ])('after %s shows "%s"', async (_, expectedBadge, event) => {
    await renderStationDetail();

    await performGesture('carousel-swipe', event);

    expect(screen.getByText(expectedBadge)).toBeVisible();
  });

  it('disables Next picture on the last photo', async () => {
    await renderStationDetail();

    await pressButton('Next picture');

    expect(getButton('Next picture')).toBeDisabled();
  });

  it('announces the caption of a photo selected with a button', async () => {
    await renderStationDetail();

    await pressButton('Next picture');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(SECOND_CAPTION);
  });

  it('has no step buttons when the cover is the only photo', async () => {
    await renderStationDetail({ photos: [], photoDetails: [] });

    expect(screen.queryByRole('button', { name: 'Next picture' })).toBeNull();
  });

  it('opens the viewer on a tap', async () => {
    await renderStationDetail();

    await performGesture('carousel-tap');

    expect(getButton('Zoom in')).toBeVisible();
  });
});

describe('viewer', () => {
  const getZoomFactor = () => getAnimatedStyle(screen.getByTestId('zoom-layer')).transform[2].scale;

  async function renderViewer() {
    await renderStationDetail();
    await pressButton('View picture full screen');
  }

  async function renderZoomedViewer() {
    await renderViewer();
    await performGesture('plan-pinch', { scale: 3 });
    await screen.findByRole('button', { name: 'Zoom out' });
  }

  installFakeTimers();

  it('opens at the photo that the carousel shows', async () => {
    await renderStationDetail();
    await pressButton('Next picture');

    await pressButton('View picture full screen');

    expect(screen.getByText(SECOND_CAPTION)).toBeVisible();
  });

  it('pages on a swipe', async () => {
    await renderViewer();

    await performGesture('viewer-swipe', LEFT_SWIPE);

    expect(screen.getByText(SECOND_CAPTION)).toBeVisible();
  });

  it.each([
    [3, 3],
    [10, 4],
  ])('zooms a pinch of %d× to %d×', async (scale, expectedFactor) => {
    await renderViewer();

    await performGesture('plan-pinch', { scale });

    await waitFor(() => expect(getZoomFactor()).toBe(expectedFactor));
  });

  it('zooms in on a double tap', async () => {
    await renderViewer();

    await performGesture('plan-double-tap');

    await waitFor(() => expect(getZoomFactor()).toBe(2));
  });

  it('zooms in with a button', async () => {
    await renderViewer();

    await pressButton('Zoom in');

    await waitFor(() => expect(getZoomFactor()).toBe(2));
  });

  it.each(['Zoom out', 'Next picture'])('resets the zoom on "%s"', async (buttonName) => {
    await renderZoomedViewer();

    await pressButton(buttonName);

    await waitFor(() => expect(getZoomFactor()).toBe(1));
  });

  it('does not page while zoomed', async () => {
    await renderZoomedViewer();

    await performGesture('viewer-swipe', LEFT_SWIPE);

    expect(screen.getByText(FIRST_BADGE)).toBeVisible();
  });

  it('hides the caption on a tap', async () => {
    await renderViewer();

    await performGesture('plan-tap');

    expect(screen.queryByText(/^Caption 1/)).toBeNull();
  });

  it('returns to the station on Close', async () => {
    await renderViewer();

    await pressButton('Close');

    expect(getHeading(FIRST_TITLE)).toBeVisible();
  });
});
