import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { installFakeTimers } from '../../../test/support/installFakeTimers';
import { getStation, getTulumTour, playStation } from '../../../test/support/launchServices';
import { pressButton } from '../../../test/support/renderApp';
import { createPlanProjection, projectCoordinate } from '../../src/utils/planProjection';
import { emitFixNear, finishAnimations, getTransform, renderTourMap } from './renderTourMap';

installFakeTimers();

// The frame that the safe area mock reports.
const VIEWPORT = { width: 320, height: 640 };
const VIEWPORT_CENTRE = { x: 160, y: 320 };

function getScreenPoint(app, coordinate) {
  const projection = createPlanProjection(getTulumTour(app).bounds);
  const { x, y } = projectCoordinate(projection, coordinate);
  const { translateX, translateY, scale } = getTransform('plan-layer');
  return {
    x: Math.round(translateX + projection.width / 2 + (x - projection.width / 2) * scale),
    y: Math.round(translateY + projection.height / 2 + (y - projection.height / 2) * scale),
  };
}

function listHiddenCoordinates(app, coordinates) {
  return coordinates.filter((coordinate) => {
    const { x, y } = getScreenPoint(app, coordinate);
    return x < 0 || x > VIEWPORT.width || y < 0 || y > VIEWPORT.height;
  });
}

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

function panBy(translationX) {
  return performGesture('plan-pan', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
}

async function renderFollowingMap() {
  const app = await renderTourMap();
  await emitFixNear(app, 'castillo');
  await finishAnimations();
  return { app, castillo: getStation(app, 'castillo') };
}

describe('camera', () => {
  it('follows the visitor', async () => {
    const { app } = await renderFollowingMap();

    const coordinate = await emitFixNear(app, 'cove');
    await finishAnimations();

    expect(getScreenPoint(app, coordinate)).toEqual(VIEWPORT_CENTRE);
  });

  it('stays where a pan left it', async () => {
    const { app, castillo } = await renderFollowingMap();
    await panBy(50);

    await emitFixNear(app, 'cove');
    await finishAnimations();

    expect(getScreenPoint(app, castillo)).toEqual({ x: 210, y: 320 });
  });

  it('recentres on request', async () => {
    const { app, castillo } = await renderFollowingMap();
    await panBy(50);

    await pressButton('Recentre and follow me');
    await finishAnimations();

    expect(getScreenPoint(app, castillo)).toEqual(VIEWPORT_CENTRE);
  });

  it('shows the whole site on request', async () => {
    const { app } = await renderFollowingMap();

    await pressButton('Show the whole site');
    await finishAnimations();

    expect(listHiddenCoordinates(app, getTulumTour(app).stations)).toEqual([]);
  });

  it('stays on the plan for a distant fix', async () => {
    const { app } = await renderFollowingMap();

    await emitFixNear(app, 'welcome', { distanceM: 50_000 });
    await finishAnimations();

    expect(listHiddenCoordinates(app, getTulumTour(app).stations)).toEqual([]);
  });

  it('frames the visitor together with the next station', async () => {
    const app = await renderTourMap();
    const coordinate = await emitFixNear(app, 'wall', { distanceM: 150, bearingDeg: 270 });

    await pressButton(/Next station/);
    await finishAnimations();

    expect(listHiddenCoordinates(app, [coordinate, getStation(app, 'wall')])).toEqual([]);
  });
});

describe('gestures', () => {
  it('pinches about the focal point', async () => {
    const { app, castillo } = await renderFollowingMap();

    await performGesture(
      'plan-pinch',
      [1, 1, 1.5].map((scale) => ({ scale, focalX: 60, focalY: 220 })),
    );

    expect(getScreenPoint(app, castillo)).toEqual({ x: 210, y: 370 });
  });

  it('zooms in about a double tap', async () => {
    const { app, castillo } = await renderFollowingMap();

    await performGesture('plan-double-tap', [{ state: State.ACTIVE, x: 150, y: 300 }]);

    expect(getScreenPoint(app, castillo)).toEqual({ x: 170, y: 340 });
  });

  it('selects the pin nearest to a tap', async () => {
    await renderFollowingMap();

    await performGesture('plan-tap', [{ x: 185, y: 310 }]);

    expect(screen.getByRole('heading', { name: 'El Castillo' })).toBeOnTheScreen();
  });

  it('closes the preview on a tap away from every pin', async () => {
    await renderFollowingMap();
    await pressButton(/^Station 10,/);

    await performGesture('plan-tap', [{ x: 10, y: 600 }]);

    expect(screen.queryByRole('heading', { name: 'El Castillo' })).toBeNull();
  });
});

// A host element receives a new props object whenever its component renders.
describe('rendering', () => {
  const listHostProps = () =>
    screen.root.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);

  async function listRenderedProps(runAction) {
    const previousProps = new Set(listHostProps());
    await runAction();
    return listHostProps().filter((props) => !previousProps.has(props));
  }

  it('renders nothing for a pan of a released camera', async () => {
    await renderFollowingMap();
    await pressButton('Stop following me');

    expect(await listRenderedProps(() => panBy(50))).toHaveLength(0);
  });

  it('renders nothing for a heading', async () => {
    const { app } = await renderFollowingMap();

    const renderedProps = await listRenderedProps(() =>
      act(async () => app.adapters.location.emitHeading(90)),
    );

    expect(renderedProps).toHaveLength(0);
  });

  it.each(['Site plan', 'Station 10, El Castillo, not visited', 'Auto-play'])(
    'does not render "%s" for a fix',
    async (label) => {
      const { app } = await renderFollowingMap();

      const renderedProps = await listRenderedProps(() => emitFixNear(app, 'cove'));

      expect(renderedProps.includes(screen.getByLabelText(label).props)).toBe(false);
    },
  );

  it('renders only the progress line for a playback tick', async () => {
    const { app } = await renderFollowingMap();
    await act(() => playStation(app, 'castillo'));

    const renderedProps = await listRenderedProps(() =>
      act(async () => app.services.stores.playback.setState({ positionSec: 6 })),
    );

    // The second line belongs to the mini player of the tabs under Tour Map.
    expect(renderedProps.map(({ style }) => style.at(-1).width)).toEqual(['6%', '6%']);
  });
});
