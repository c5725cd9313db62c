import * as v from 'valibot';

import { isNarrationUnfinished } from '../../client/src/domain/playback';
import { createServerControls } from './createServerControls';
import { validateFontScale } from './parsePreviewOptions';
import { createRouteWalker } from './walker/routeWalker';

const PermissionSchema = v.picklist([
  'granted',
  'approximate',
  'denied',
  'services_off',
  'undetermined',
]);
const FiniteSchema = v.pipe(v.number(), v.finite());
const NonNegativeSchema = v.pipe(FiniteSchema, v.minValue(0));
const LocationFixSchema = v.object({
  lat: FiniteSchema,
  lng: FiniteSchema,
  accuracyM: v.nullable(NonNegativeSchema),
});

/** Creates `window.devControls`, through which the panel and Playwright operate the preview. */
export function createDevControls({ adapters, services, previewStores }) {
  const { audio, location } = adapters;
  const { device, display, panel, walk } = previewStores;

  function setLocationPermission(permission) {
    device.setState({ locationPermission: v.parse(PermissionSchema, permission) });
    // On a phone the change is made in Settings, and the app reads it on returning from there.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  function advanceClock(durationMs) {
    const clockOffsetMs = device.getState().clockOffsetMs + v.parse(FiniteSchema, durationMs);
    device.setState({ clockOffsetMs });
  }

  function skipToNarrationEnd() {
    const { tour, station, status } = services.stores.playback.getState();
    if (!isNarrationUnfinished({ status })) return;
    services.playback.seekStation(tour, station, station.durationSec);
    if (status === 'paused') services.playback.playStation(tour, station);
  }

  return {
    setOnline: (isOnline) => device.setState({ isOnline: v.parse(v.boolean(), isOnline) }),
    setLocationPermission,
    emitLocationFix: (fix) => location.emitLocationFix(v.parse(LocationFixSchema, fix)),
    emitHeading: (headingDeg) => location.emitHeading(v.parse(FiniteSchema, headingDeg)),
    advanceClock,
    setFreeSpaceBytes: (byteCount) =>
      device.setState({ freeSpaceBytes: v.parse(NonNegativeSchema, byteCount) }),
    setMailAvailable: (isAvailable) =>
      device.setState({ isMailAvailable: v.parse(v.boolean(), isAvailable) }),
    getLastMail: () => panel.getState().lastMail,
    getPlaybackStatus: audio.getStatus,
    skipToNarrationEnd,
    setFontScale: (fontScale) => display.setState({ fontScale: validateFontScale(fontScale) }),
    ...createRouteWalker({ location, appStores: services.stores, walkStore: walk }),
    ...createServerControls({ services, previewStores }),
  };
}
