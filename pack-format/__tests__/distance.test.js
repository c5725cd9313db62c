import { computeDistanceM, computeRouteLengthM } from '../index.js';

it.each([
  ['one point', { lat: 20, lng: -87 }, { lat: 20, lng: -87 }, 0],
  ['a degree of latitude', { lat: 20, lng: -87 }, { lat: 21, lng: -87 }, 111_195],
  ['0.01 degrees of longitude at 60° N', { lat: 60, lng: 0 }, { lat: 60, lng: 0.01 }, 556],
  ['a degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
  ['antipodes', { lat: 20.2148, lng: -87.4294 }, { lat: -20.2148, lng: 92.5706 }, 20_015_087],
])('measures %s', (description, origin, destination, expectedDistanceM) => {
  expect(computeDistanceM(origin, destination)).toBeCloseTo(expectedDistanceM, 0);
});

it.each([
  [[], 0],
  [[20], 0],
  [[20, 20.001, 20], 222],
])('measures a route through the latitudes %j', (latitudes, expectedLengthM) => {
  const route = latitudes.map((lat) => ({ lat, lng: -87 }));

  expect(computeRouteLengthM(route)).toBeCloseTo(expectedLengthM, 0);
});
