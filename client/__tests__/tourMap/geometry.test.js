import { computeDistanceM } from '@sacbe/pack-format';

import {
  computeBearingDeg,
  computeDestination,
  getCompassPoint,
  unwrapAngleDeg,
} from '../../src/utils/bearing';
import { centreCamera, clampCamera, fitCamera, zoomCamera } from '../../src/utils/planCamera';
import { samplePolyline } from '../../src/utils/planGeometry';
import {
  convertZoomToScale,
  createPlanProjection,
  projectCoordinate,
} from '../../src/utils/planProjection';

describe('bearing', () => {
  const ORIGIN = { lat: 20, lng: -87 };

  it.each([
    [20.001, -87, 0],
    [20, -86.999, 90],
    [19.999, -87, 180],
    [20, -87.001, 270],
    [20.001, -86.999, 43.2],
  ])('to lat=%d lng=%d is %d degrees', (lat, lng, expectedDeg) => {
    expect(computeBearingDeg(ORIGIN, { lat, lng })).toBeCloseTo(expectedDeg, 1);
  });

  it.each([
    [22, 'n'],
    [23, 'ne'],
    [225, 'sw'],
    [359, 'n'],
  ])('of %d degrees is %s', (bearingDeg, expectedPoint) => {
    expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
  });

  it.each([
    [5, 355, 365],
    [355, 5, -5],
    [10, 725, 730],
  ])('unwraps %d after %d to %d', (angleDeg, previousDeg, expectedDeg) => {
    expect(unwrapAngleDeg(angleDeg, previousDeg)).toBe(expectedDeg);
  });

  it('leads to a destination at the given distance', () => {
    const destination = computeDestination(ORIGIN, { distanceM: 16, bearingDeg: 120 });

    expect(computeDistanceM(ORIGIN, destination)).toBeCloseTo(16);
  });
});

describe('plan projection', () => {
  const projection = createPlanProjection({ n: 60.001, s: 59.999, e: 10.002, w: 10 });

  it('shortens longitude by the cosine of the latitude', () => {
    expect(projection).toMatchObject({ width: 1400, height: 2800 });
  });

  it.each([
    [
      { lat: 60.001, lng: 10 },
      { x: 0, y: 0 },
    ],
    [
      { lat: 59.999, lng: 10.002 },
      { x: 1400, y: 2800 },
    ],
  ])('projects the corner %o to %o', (coordinate, expectedPoint) => {
    expect(projectCoordinate(projection, coordinate)).toEqual(expectedPoint);
  });

  it('matches the ground resolution of Web Mercator level 18', () => {
    const metresPerPoint = 1 / (convertZoomToScale(projection, 18) * projection.unitsPerMetre);

    expect(metresPerPoint).toBeCloseTo(0.2986, 3);
  });
});

describe('plan camera', () => {
  const LAYOUT = {
    plan: { width: 2000, height: 3000 },
    viewport: { width: 400, height: 800 },
    padding: { top: 100, bottom: 200 },
  };
  const CAMERA = { x: -300, y: -400, scale: 0.5 };
  const edgePadding = { top: 50, right: 50, bottom: 50, left: 50 };

  it.each([
    [100, 1],
    [0.01, 0.2],
  ])('limits a zoom by %d to scale %d', (factor, expectedScale) => {
    expect(zoomCamera(CAMERA, { factor, focalPoint: { x: 0, y: 0 } }, LAYOUT).scale).toBe(
      expectedScale,
    );
  });

  it.each([
    [9999, { x: 0, y: 100 }],
    [-9999, { x: -600, y: -900 }],
  ])('limits a translation of %d to %o', (offset, expectedTranslation) => {
    expect(clampCamera({ x: offset, y: offset, scale: 0.5 }, LAYOUT)).toMatchObject(
      expectedTranslation,
    );
  });

  it('centres a point between the overlays', () => {
    expect(centreCamera({ planPoint: { x: 1000, y: 1500 }, scale: 0.5 }, LAYOUT)).toEqual(CAMERA);
  });

  it('fits points by their tighter axis', () => {
    const planPoints = [
      { x: 900, y: 1100 },
      { x: 1100, y: 1900 },
    ];

    expect(fitCamera({ planPoints, edgePadding }, LAYOUT)).toEqual(CAMERA);
  });

  it('fits a single point at the maximum scale', () => {
    expect(fitCamera({ planPoints: [{ x: 900, y: 1100 }], edgePadding }, LAYOUT).scale).toBe(1);
  });
});

describe('samplePolyline', () => {
  it('samples a retraced segment once', () => {
    const points = [0, 33, 0].map((x) => ({ x, y: 0 }));

    expect(samplePolyline(points, 10).map(({ x }) => x)).toEqual([0, 11, 22, 33]);
  });
});
