import { positionLabels } from '../../src/domain/labelPlacement';
import { findReachedStationIndex, splitRoute } from '../../src/domain/routeProgress';
import { findNextStation, getLocationProblem } from '../../src/domain/tourGuidance';

const bounds = { n: 0.005, s: -0.001, e: 0.002, w: -0.002 };
const createPoint = (northOffset) => ({ lat: northOffset / 1000, lng: 0 });
const createFix = (northOffset, accuracyM) => ({ ...createPoint(northOffset), accuracyM });
const stations = [
  { id: 'gate', ...createPoint(0) },
  { id: 'temple', ...createPoint(2) },
  { id: 'plaza', ...createPoint(1) },
];

describe('getLocationProblem', () => {
  it.each([
    ['pending', null, null],
    ['denied', null, 'denied'],
    ['approximate', createFix(90, 3000), 'approximate'],
    ['granted', null, 'waiting'],
    ['granted', createFix(1, 30), null],
    ['granted', createFix(1, 31), 'weak_signal'],
    ['granted', createFix(1, null), 'weak_signal'],
    ['granted', createFix(90, 80), 'off_site'],
  ])('maps access=%s with fix=%j to %s', (locationAccess, latestFix, expectedProblem) => {
    expect(getLocationProblem({ locationAccess, latestFix }, bounds)).toBe(expectedProblem);
  });
});

describe('findNextStation', () => {
  it.each([
    ['the nearest on the site', createFix(1.2, 5), 'plaza'],
    ['the first with no fix', null, 'gate'],
    ['the first off the site', createFix(90, 5), 'gate'],
  ])('returns %s', (_, locationFix, expectedId) => {
    expect(findNextStation({ unvisitedStations: stations, bounds, locationFix }).id).toBe(
      expectedId,
    );
  });
});

describe('findReachedStationIndex', () => {
  const visited = { visited: true, autoTriggeredAt: null };

  it.each([
    ['no visit', {}, -1],
    ['one station played from elsewhere', { plaza: visited }, -1],
    ['two consecutive visits', { gate: visited, temple: visited }, 1],
    ['a triggered station', { plaza: { visited: false, autoTriggeredAt: 1 } }, 2],
  ])('handles %s', (_, visits, expectedIndex) => {
    const visitsState = { visitsBySite: { site: visits } };
    const tour = { siteId: 'site', stations };

    expect(findReachedStationIndex({ visitsState, tour, arrivalStation: null })).toBe(
      expectedIndex,
    );
  });
});

describe('splitRoute', () => {
  const route = [0, 1, 2, 1, 0].map(createPoint);

  it('leaves the whole route ahead before the first station', () => {
    expect(splitRoute({ route, stations }, -1).ahead).toEqual(route);
  });

  it('splits at the pass that follows the previous station', () => {
    expect(splitRoute({ route, stations }, 2)).toEqual({
      walked: route.slice(0, 4),
      ahead: route.slice(3),
    });
  });

  it('accepts a tour with no route', () => {
    expect(splitRoute({ route: [], stations }, 1)).toEqual({ walked: [], ahead: [] });
  });
});

describe('positionLabels', () => {
  it.each([
    ['below an isolated landmark', 3, { x: 0.5, y: 0 }],
    ['above a landmark with a pin below it', 2.2, { x: 0.5, y: 1 }],
  ])('puts a label %s', (_, northOffset, expectedAnchor) => {
    const landmarks = [{ id: 'temple', name: 'Temple', ...createPoint(northOffset) }];

    expect(positionLabels({ bounds, stations, landmarks })[0].anchor).toEqual(expectedAnchor);
  });

  it('defers a label that pins surround to a closer zoom', () => {
    const landmarks = [{ id: 'temple', name: 'Temple', lat: 0, lng: 0 }];
    const surroundingStations = [
      [0.2, 0],
      [-2.3, 0],
      [-1, 2],
      [-1, -2],
    ].map(([north, east]) => ({ lat: north / 10_000, lng: east / 10_000 }));

    const [label] = positionLabels({ bounds, stations: surroundingStations, landmarks });

    expect(label.minZoom).toBe(19);
  });
});
