import { computeDistanceM } from '@sacbe/pack-format';

import { isNarrationUnfinished } from '../../../client/src/domain/playback';
import { computeBearingDeg, computeDestination } from '../../../client/src/utils/bearing';
import { createWaypoints } from './createWaypoints';

const FIX_INTERVAL_MS = 500;
const WALKING_SPEED_M_PER_SEC = 1.4;
const BEST_ACCURACY_M = 5;
// A trigger needs two consecutive fixes in range. The others allow for GPS noise.
const MIN_FIX_COUNT_AT_STATION = 4;

/** Creates a simulated visitor who follows the active tour's route and listens at each station. */
export function createRouteWalker({ location, appStores, walkStore }) {
  let remainingWaypoints = [];
  let position = null;
  let fixCountAtStation = 0;
  let intervalId = null;

  function createActiveTourWaypoints() {
    const { activeTour } = appStores.tour.getState();
    if (activeTour === null) throw new Error('activeTour is null: start a tour first');
    return createWaypoints(activeTour);
  }

  function emitPosition() {
    const { gpsNoiseM } = walkStore.getState();
    const coordinate = computeDestination(position, {
      bearingDeg: Math.random() * 360,
      distanceM: Math.random() * gpsNoiseM,
    });
    location.emitLocationFix({ ...coordinate, accuracyM: BEST_ACCURACY_M + gpsNoiseM });
  }

  function arriveAtStation(station) {
    fixCountAtStation = 0;
    walkStore.setState({ isAtStation: true, station });
  }

  function departForNextStation() {
    const station = remainingWaypoints.find((waypoint) => waypoint.station)?.station ?? null;
    walkStore.setState({ isAtStation: false, station });
  }

  /** Moves up to `distanceM` along the route, and no further than the next station. */
  function advancePosition(distanceM) {
    let remainingM = distanceM;
    while (remainingWaypoints.length > 0) {
      const [waypoint] = remainingWaypoints;
      const segmentM = computeDistanceM(position, waypoint);
      if (segmentM > remainingM) {
        const headingDeg = computeBearingDeg(position, waypoint);
        position = computeDestination(position, { bearingDeg: headingDeg, distanceM: remainingM });
        location.emitHeading(headingDeg);
        return;
      }
      remainingM -= segmentM;
      position = remainingWaypoints.shift();
      if (waypoint.station) {
        arriveAtStation(waypoint.station);
        return;
      }
    }
  }

  function isNarrationPending(station) {
    const playbackState = appStores.playback.getState();
    const isQueued = appStores.tour.getState().queuedStation?.id === station.id;
    const isInPlayer = playbackState.station?.id === station.id;
    return isQueued || (isInPlayer && isNarrationUnfinished(playbackState));
  }

  function waitAtStation(station) {
    fixCountAtStation += 1;
    if (fixCountAtStation >= MIN_FIX_COUNT_AT_STATION && !isNarrationPending(station)) {
      departForNextStation();
    }
  }

  function runStep() {
    const { isAtStation, station, speedMultiplier } = walkStore.getState();
    if (isAtStation) waitAtStation(station);
    else advancePosition((WALKING_SPEED_M_PER_SEC * speedMultiplier * FIX_INTERVAL_MS) / 1000);
    emitPosition();
    if (remainingWaypoints.length === 0 && !walkStore.getState().isAtStation) resetWalk();
  }

  /** Starts from the beginning of the route, or resumes after a pause or a jump. */
  function startWalk() {
    if (walkStore.getState().isRunning) return;
    if (position === null) {
      remainingWaypoints = createActiveTourWaypoints();
      [position] = remainingWaypoints;
      departForNextStation();
    }
    intervalId = setInterval(runStep, FIX_INTERVAL_MS);
    walkStore.setState({ isRunning: true });
  }

  function pauseWalk() {
    clearInterval(intervalId);
    walkStore.setState({ isRunning: false });
  }

  function resetWalk() {
    pauseWalk();
    position = null;
    walkStore.setState({ isAtStation: false, station: null });
  }

  /** Moves to a station at once and emits the two fixes that trigger it. */
  function jumpToStation(stationId) {
    const waypoints = createActiveTourWaypoints();
    const index = waypoints.findIndex(({ station }) => station && station.id === stationId);
    if (index === -1) throw new Error(`The active tour has no stationId=${stationId}`);
    [position, ...remainingWaypoints] = waypoints.slice(index);
    arriveAtStation(position.station);
    emitPosition();
    emitPosition();
  }

  appStores.tour.subscribe(({ activeTour }) => {
    if (activeTour === null) resetWalk();
  });

  return {
    startWalk,
    pauseWalk,
    jumpToStation,
    setWalkSpeed: (speedMultiplier) => walkStore.setState({ speedMultiplier }),
    setGpsNoiseM: (gpsNoiseM) => walkStore.setState({ gpsNoiseM }),
  };
}
