import { findArrivalStation, isCooldownActive, isFixFresh } from '../../src/domain/stationTrigger';
import { computeDestination } from '../../src/utils/bearing';

const STATION = { id: 'first', lat: 20.2, lng: -87.4, triggerRadiusM: 25 };
const NEIGHBOUR = {
  id: 'second',
  ...computeDestination(STATION, { distanceM: 35, bearingDeg: 0 }),
  triggerRadiusM: 25,
};

function createLocationFix({ distanceM, accuracyM = 10 }) {
  return { ...computeDestination(STATION, { distanceM, bearingDeg: 0 }), accuracyM };
}

describe('findArrivalStation', () => {
  it.each([
    [{ distanceM: 24.9 }, STATION],
    [{ distanceM: 25.1 }, null],
    [{ distanceM: 15, accuracyM: 30 }, STATION],
    [{ distanceM: 15, accuracyM: 31 }, null],
    [{ distanceM: 15, accuracyM: null }, null],
  ])('applies the radius and accuracy limits to two fixes of %j', (fixOptions, expectedStation) => {
    const locationFix = createLocationFix(fixOptions);

    const station = findArrivalStation({
      stations: [STATION],
      previousFix: locationFix,
      locationFix,
    });

    expect(station).toBe(expectedStation);
  });

  it.each([
    ['absent', null],
    ['out of range', createLocationFix({ distanceM: 26 })],
    ['inaccurate', createLocationFix({ distanceM: 15, accuracyM: 31 })],
  ])('returns null when the previous fix is %s', (_description, previousFix) => {
    const locationFix = createLocationFix({ distanceM: 15 });

    expect(findArrivalStation({ stations: [STATION], previousFix, locationFix })).toBeNull();
  });

  it('returns null while the nearest station differs between the two fixes', () => {
    const station = findArrivalStation({
      stations: [STATION, NEIGHBOUR],
      previousFix: createLocationFix({ distanceM: 15 }),
      locationFix: createLocationFix({ distanceM: 20 }),
    });

    expect(station).toBeNull();
  });

  it('returns the nearest of two stations in range', () => {
    const locationFix = createLocationFix({ distanceM: 20 });

    const station = findArrivalStation({
      stations: [STATION, NEIGHBOUR],
      previousFix: locationFix,
      locationFix,
    });

    expect(station).toBe(NEIGHBOUR);
  });
});

describe('isFixFresh', () => {
  it.each([
    ['15 s old', { timestampMs: 85_000, previousMs: 0 }, true],
    ['older than 15 s', { timestampMs: 84_999, previousMs: 0 }, false],
    ['a repeat of the previous one', { timestampMs: 99_000, previousMs: 99_000 }, false],
    ['earlier than the previous one', { timestampMs: 98_000, previousMs: 99_000 }, false],
    ['the first after the clock was set back', { timestampMs: 100_000, previousMs: 900_000 }, true],
  ])('classifies a fix that is %s', (_description, { timestampMs, previousMs }, expectedResult) => {
    const isFresh = isFixFresh({
      locationFix: { timestampMs },
      previousFix: { timestampMs: previousMs },
      nowMs: 100_000,
    });

    expect(isFresh).toBe(expectedResult);
  });
});

describe('isCooldownActive', () => {
  it.each([
    [null, 0, false],
    [0, 30 * 60_000 - 1, true],
    [0, 30 * 60_000, false],
  ])('autoTriggeredAt=%s, nowMs=%s gives %s', (autoTriggeredAt, nowMs, expectedResult) => {
    expect(isCooldownActive(autoTriggeredAt, nowMs)).toBe(expectedResult);
  });
});
