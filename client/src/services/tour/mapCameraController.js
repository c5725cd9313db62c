import { createStore } from 'zustand/vanilla';

import { getOnSiteFix } from '../../domain/tourGuidance';

// A Web Mercator level that shows about 170 m across a phone.
const FOLLOW_ZOOM = 18.35;
// About 125 m at the latitude of the Yucatán Peninsula.
const MIN_FRAME_WIDTH_DEG = 0.0012;

/** Adds two coordinates, so that a camera fitted to `coordinates` also shows their surroundings. */
function widenFrame(coordinates) {
  const [{ lat }] = coordinates;
  const meanLng = coordinates.reduce((sum, { lng }) => sum + lng, 0) / coordinates.length;
  return [
    ...coordinates,
    { lat, lng: meanLng - MIN_FRAME_WIDTH_DEG / 2 },
    { lat, lng: meanLng + MIN_FRAME_WIDTH_DEG / 2 },
  ];
}

/** Creates the controller that decides what either map surface shows of `tour`. */
export function createMapCameraController({ stores, tour }) {
  const store = createStore(() => ({
    // 'follow' (the whole site until there is a fix on it) | 'site' | 'manual'
    mode: 'follow',
    // Overrides the mode while a station is selected.
    selectionCoordinates: null,
  }));
  let surface = null;

  function updateCamera() {
    const { activeTour, latestFix } = stores.tour.getState();
    if (surface === null || activeTour === null) return;
    const { mode, selectionCoordinates } = store.getState();
    const onSiteFix = getOnSiteFix(tour.bounds, latestFix);
    if (selectionCoordinates) {
      surface.fitToCoordinates(widenFrame(selectionCoordinates));
    } else if (mode === 'follow' && onSiteFix) {
      surface.animateCamera({ center: onSiteFix, zoom: FOLLOW_ZOOM });
    } else if (mode !== 'manual') {
      surface.fitToCoordinates(widenFrame(tour.stations));
    }
  }

  function setMode(mode) {
    store.setState({ mode, selectionCoordinates: null });
  }

  /** Shows `coordinates` once, and leaves the camera there. */
  function frameCoordinates(coordinates) {
    setMode('manual');
    surface.fitToCoordinates(widenFrame(coordinates));
  }

  function subscribeToFixes() {
    return stores.tour.subscribe(({ latestFix }, previousState) => {
      const { mode, selectionCoordinates } = store.getState();
      const isFollowing = mode === 'follow' && selectionCoordinates === null;
      if (isFollowing && latestFix !== previousState.latestFix) updateCamera();
    });
  }

  store.subscribe(updateCamera);

  return {
    store,
    attachSurface(nextSurface) {
      surface = nextSurface;
    },
    updateCamera,
    subscribeToFixes,
    frameCoordinates,
    followVisitor: () => setMode('follow'),
    showWholeSite: () => setMode('site'),
    releaseCamera: () => setMode('manual'),
    setSelection: (selectionCoordinates) => store.setState({ selectionCoordinates }),
  };
}
