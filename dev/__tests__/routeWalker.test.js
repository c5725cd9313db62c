import { computeDistanceM } from '@sacbe/pack-format';

import { createPlaybackStore } from '../../client/src/stores/playbackStore';
import { createTourStore } from '../../client/src/stores/tourStore';
import { computeDestination } from '../../client/src/utils/bearing';
import { createWalkStore } from '../preview/walker/createWalkStore';
import { createRouteWalker } from '../preview/walker/routeWalker';

const HOUR_MS = 3_600_000;

// The route goes north to a corner, east to the temple, and back to the gate the same way.
const GATE = { id: 'gate', lat: 20.215, lng: -87.43 };
const CORNER = { id: 'corner', ...computeDestination(GATE, { bearingDeg: 0, distanceM: 100 }) };
const TEMPLE = { id: 'temple', ...computeDestination(CORNER, { bearingDeg: 90, distanceM: 100 }) };
const TOUR = { route: [GATE, CORNER, TEMPLE, CORNER, GATE], stations: [GATE, TEMPLE, CORNER] };

function setUpWalker() {
  const fixes = [];
  const headingsDeg = [];
  const location = {
    emitLocationFix: (fix) => fixes.push(fix),
    emitHeading: (headingDeg) => headingsDeg.push(headingDeg),
  };
  const appStores = { tour: createTourStore(), playback: createPlaybackStore() };
  appStores.tour.setState({ activeTour: TOUR });
  const walkStore = createWalkStore();
  const walker = createRouteWalker({ location, appStores, walkStore });
  const getDistanceM = (coordinate) => computeDistanceM(fixes.at(-1), coordinate);
  return { walker, walkStore, appStores, fixes, headingsDeg, getDistanceM };
}

function runWalk(walker, durationMs) {
  walker.startWalk();
  jest.advanceTimersByTime(durationMs);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('walking', () => {
  it('emits no fix before the walk starts', () => {
    const { fixes } = setUpWalker();

    jest.advanceTimersByTime(HOUR_MS);

    expect(fixes).toEqual([]);
  });

  it.each([
    [1, 0.7],
    [16, 11.2],
  ])('at speedMultiplier=%d moves %d m between fixes', (speedMultiplier, expectedDistanceM) => {
    const { walker, fixes, getDistanceM } = setUpWalker();
    walker.setWalkSpeed(speedMultiplier);

    runWalk(walker, 5000);

    expect(getDistanceM(fixes.at(-2))).toBeCloseTo(expectedDistanceM, 1);
  });

  it('emits the heading of each route segment', () => {
    const { walker, headingsDeg } = setUpWalker();

    runWalk(walker, HOUR_MS);

    const roundedHeadingsDeg = headingsDeg.map((headingDeg) => Math.round(headingDeg) % 360);
    expect([...new Set(roundedHeadingsDeg)]).toEqual([0, 90, 270, 180]);
  });

  it('stops at stations in tour order when the route passes one twice', () => {
    const { walker, walkStore } = setUpWalker();
    const stationIds = new Set();
    walkStore.subscribe(({ isAtStation, station }) => isAtStation && stationIds.add(station.id));

    runWalk(walker, HOUR_MS);

    expect([...stationIds]).toEqual(['gate', 'temple', 'corner']);
  });

  it('stops at the end of the route', () => {
    const { walker, walkStore } = setUpWalker();

    runWalk(walker, HOUR_MS);

    expect(walkStore.getState().isRunning).toBe(false);
  });

  it('resumes from the position at which it paused', () => {
    const { walker, fixes, getDistanceM } = setUpWalker();
    walker.setWalkSpeed(1);
    runWalk(walker, 20_000);
    const pausedFix = fixes.at(-1);
    walker.pauseWalk();
    jest.advanceTimersByTime(HOUR_MS);

    runWalk(walker, 500);

    expect(getDistanceM(pausedFix)).toBeCloseTo(0.7, 1);
  });

  it('stops when the tour ends', () => {
    const { walker, appStores, fixes } = setUpWalker();
    walker.startWalk();

    appStores.tour.setState({ activeTour: null });
    jest.advanceTimersByTime(HOUR_MS);

    expect(fixes).toEqual([]);
  });
});

describe('waiting at a station', () => {
  it.each(['loading', 'playing', 'paused'])('waits while its narration is %s', (status) => {
    const { walker, appStores, getDistanceM } = setUpWalker();
    appStores.playback.setState({ status, station: TEMPLE });

    runWalk(walker, HOUR_MS);

    expect(getDistanceM(TEMPLE)).toBe(0);
  });

  it('waits while its narration is queued', () => {
    const { walker, appStores, getDistanceM } = setUpWalker();
    appStores.tour.setState({ queuedStation: TEMPLE });

    runWalk(walker, HOUR_MS);

    expect(getDistanceM(TEMPLE)).toBe(0);
  });

  it.each(['ended', 'error', 'idle'])('departs when the status becomes %s', (status) => {
    const { walker, appStores, getDistanceM } = setUpWalker();
    appStores.playback.setState({ status: 'playing', station: TEMPLE });
    runWalk(walker, HOUR_MS);

    appStores.playback.setState({ status });
    jest.advanceTimersByTime(5000);

    expect(getDistanceM(TEMPLE)).toBeGreaterThan(10);
  });

  it('departs when no narration starts', () => {
    const { walker, getDistanceM } = setUpWalker();

    runWalk(walker, 10_000);

    expect(getDistanceM(GATE)).toBeGreaterThan(10);
  });
});

describe('jumpToStation', () => {
  it('emits two accurate fixes at the station', () => {
    const { walker, fixes } = setUpWalker();

    walker.jumpToStation('temple');

    const expectedFix = { lat: TEMPLE.lat, lng: TEMPLE.lng, accuracyM: 5 };
    expect(fixes).toEqual([expectedFix, expectedFix]);
  });

  it('lets the walk continue towards the following station', () => {
    const { walker, walkStore } = setUpWalker();
    walker.jumpToStation('temple');

    runWalk(walker, 5000);

    expect(walkStore.getState().station).toBe(CORNER);
  });

  it('adds gpsNoiseM to the reported accuracy', () => {
    const { walker, fixes } = setUpWalker();
    walker.setGpsNoiseM(20);

    walker.jumpToStation('temple');

    expect(fixes.at(-1).accuracyM).toBe(25);
  });

  it('rejects an unknown stationId', () => {
    const { walker } = setUpWalker();

    expect(() => walker.jumpToStation('cenote')).toThrow('stationId=cenote');
  });
});
