import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Circle, Overlay, Polygon, Polyline } from 'react-native-maps';

import { installFakeTimers } from '../../../test/support/installFakeTimers';
import {
  arriveAtStation,
  getStation,
  getTulumTour,
  launchWithPack,
} from '../../../test/support/launchServices';
import { pressButton, pressElement } from '../../../test/support/renderApp';
import { BaseMap } from '../../src/adapters/BaseMap';
import { emitFixNear, finishAnimations, renderTourMap } from './renderTourMap';

const mockMapHandle = {
  fitToCoordinates: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createShapeMock = () => () => null;
  function MapView({ ref, ...viewProps }) {
    useImperativeHandle(ref, () => mockMapHandle);
    return createElement(View, viewProps);
  }
  MapView.propTypes = { ref: require('prop-types').object };
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Circle: createShapeMock(),
    Overlay: createShapeMock(),
    Polygon: createShapeMock(),
    Polyline: createShapeMock(),
  };
});

installFakeTimers();
beforeEach(() => {
  jest.clearAllMocks();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

async function renderWithBaseMap({ baseMapConsent = true, isOnline = true } = {}) {
  const app = await launchWithPack({ BaseMap });
  app.services.settings.updateSettings({ baseMapConsent });
  app.adapters.network.setOnline(isOnline);
  return renderTourMap(app);
}

const getSurfaceId = () => screen.getByTestId(/^(base|plan)-map$/).props.testID;

const emitMapEvent = (name, ...eventArguments) =>
  act(async () => fireEvent(screen.getByTestId('base-map'), name, ...eventArguments));

describe('surface selection', () => {
  it.each([
    [{ baseMapConsent: true, isOnline: true }, 'base-map'],
    [{ baseMapConsent: true, isOnline: false }, 'plan-map'],
    [{ baseMapConsent: false, isOnline: true }, 'plan-map'],
    [{ baseMapConsent: null, isOnline: true }, 'plan-map'],
  ])('with %o is %s', async (options, expectedId) => {
    await renderWithBaseMap(options);

    expect(getSurfaceId()).toBe(expectedId);
  });

  it('is plan-map while a screen reader is on', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

    await renderWithBaseMap();

    expect(getSurfaceId()).toBe('plan-map');
  });

  it.each([
    ['Show map', true],
    ['No thanks', false],
  ])('stores the answer "%s"', async (buttonName, expectedConsent) => {
    const app = await renderWithBaseMap({ baseMapConsent: null });

    await pressButton(buttonName);

    expect(app.services.stores.settings.getState().baseMapConsent).toBe(expectedConsent);
  });

  it.each([
    ['after a refusal', () => renderWithBaseMap({ baseMapConsent: false })],
    ['offline', () => renderWithBaseMap({ baseMapConsent: null, isOnline: false })],
    ['without a key', () => renderTourMap()],
  ])('asks for no consent %s', async (_, renderMap) => {
    await renderMap();

    expect(screen.queryByText(/Show Google Maps/)).toBeNull();
  });

  it('ignores a lost connection', async () => {
    const app = await renderWithBaseMap();

    await act(async () => app.adapters.network.setOnline(false));

    expect(getSurfaceId()).toBe('base-map');
  });
});

describe('BaseMap', () => {
  it('gives the Overlay its northeast corner first', async () => {
    const { n, s, e, w } = getTulumTour(await renderWithBaseMap()).bounds;

    expect(screen.UNSAFE_getByType(Overlay).props.bounds).toEqual([
      [n, e],
      [s, w],
    ]);
  });

  it('puts a pin on every station', async () => {
    const { stations } = getTulumTour(await renderWithBaseMap());

    const coordinates = screen
      .getAllByLabelText(/^Station \d+,/)
      .map(({ props }) => props.coordinate);

    expect(coordinates).toEqual(
      stations.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
    );
  });

  it('opens the preview of a pressed pin, although the press bubbles', async () => {
    await renderWithBaseMap();

    await pressElement(screen.getByLabelText(/^Station 10,/));
    await emitMapEvent('press', { nativeEvent: { action: 'marker-press' } });

    expect(screen.getByRole('heading', { name: 'El Castillo' })).toBeOnTheScreen();
  });

  it('closes the preview on a map press', async () => {
    await renderWithBaseMap();
    await pressElement(screen.getByLabelText(/^Station 10,/));

    await emitMapEvent('press', { nativeEvent: { action: 'press' } });

    expect(screen.queryByRole('heading', { name: 'El Castillo' })).toBeNull();
  });

  it('draws the accuracy circle', async () => {
    const app = await renderWithBaseMap();

    const { lat, lng } = await emitFixNear(app, 'cove', { accuracyM: 18 });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: { latitude: lat, longitude: lng },
      radius: 18,
    });
  });

  it('draws a heading of 90 degrees east of the visitor', async () => {
    const app = await renderWithBaseMap();
    const { lng } = await emitFixNear(app, 'cove');

    app.adapters.location.emitHeading(90);
    await finishAnimations();

    const [, ...arc] = screen.UNSAFE_getByType(Polygon).props.coordinates;
    expect(Math.min(...arc.map(({ longitude }) => longitude))).toBeGreaterThan(lng);
  });

  it('ends the solid route at the latest arrival', async () => {
    const app = await renderWithBaseMap();
    const { lat, lng } = getStation(app, 'wall');

    await act(() => arriveAtStation(app, 'wall'));

    const solidLine = screen
      .UNSAFE_getAllByType(Polyline)
      .find(({ props }) => !props.lineDashPattern);
    expect(solidLine.props.coordinates.at(-1)).toEqual({ latitude: lat, longitude: lng });
  });

  it.each([
    [17, 0],
    [19, 1],
  ])('at zoom %d draws %d watchtower labels', async (zoom, expectedCount) => {
    await renderWithBaseMap();
    mockMapHandle.getCamera.mockResolvedValue({ zoom });

    await emitMapEvent('regionChangeComplete');

    expect(screen.queryAllByText('Watchtower', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('after a move with isGesture=%s follows %d fixes', async (isGesture, expectedCount) => {
    const app = await renderWithBaseMap();
    await emitMapEvent('regionChangeStart', {}, { isGesture });

    await emitFixNear(app, 'cove');

    expect(mockMapHandle.animateCamera).toHaveBeenCalledTimes(expectedCount);
  });
});
