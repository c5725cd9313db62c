import { findStation } from '../../client/src/domain/stations';
import { getVisit } from '../../client/src/domain/visits';
import { createServices } from '../../client/src/services/createServices';
import { getTour } from '../../client/src/services/getTour';
import { createFakeAdapters, createRelaunchAdapters } from '../fakes/createFakeAdapters';
import { flushPromises } from './flushPromises';

export const SITE_ID = 'tulum';

/** Starts the real services on fakes, with no screen. Returns the `app` that other helpers take. */
export async function launchServices(adapters = createFakeAdapters()) {
  const services = createServices(adapters);
  await services.ready;
  await flushPromises();
  return { adapters, services };
}

/** Like `launchServices`, after the visitor has picked `lang`. */
export async function launchWithLanguage({ lang = 'en', ...adapterOptions } = {}) {
  const app = await launchServices(createFakeAdapters(adapterOptions));
  app.services.settings.updateSettings({ lang });
  return app;
}

/** Like `launchWithLanguage`, with Tulum downloaded in that language. */
export async function launchWithPack({ lang = 'en', ...adapterOptions } = {}) {
  const app = await launchWithLanguage({ lang, ...adapterOptions });
  await app.services.downloads.startDownload(SITE_ID, lang);
  return app;
}

/** Like `launchWithPack`, with the tour started. */
export async function launchWithTour(options) {
  const app = await launchWithPack(options);
  await app.services.tour.startTour(SITE_ID);
  return app;
}

/** Starts new services on the storage and files of `app`, as after process death. */
export function relaunchServices(app) {
  return launchServices(createRelaunchAdapters(app.adapters));
}

export const getTulumTour = (app) => getTour(app.services.stores, SITE_ID);

export const getStation = (app, stationId) => findStation(getTulumTour(app), stationId);

export function getStationVisit(app, stationId) {
  return getVisit(app.services.stores.visits.getState(), SITE_ID, stationId);
}

/** Delivers the two consecutive fixes that a trigger needs, both at `locationFix`. */
export async function emitTwoFixes(app, locationFix) {
  app.adapters.location.emitFix(locationFix);
  app.adapters.location.emitFix(locationFix);
  await flushPromises();
}

export const arriveAtStation = (app, stationId) => emitTwoFixes(app, getStation(app, stationId));

/** Starts a station manually. */
export function playStation(app, stationId) {
  return app.services.playback.playStation(getTulumTour(app), getStation(app, stationId));
}

/** Plays the current narration to its end. */
export async function finishNarration(app) {
  app.adapters.audio.finishTrack();
  await flushPromises();
}
