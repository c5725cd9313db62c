import { expect } from '@playwright/test';

import { createTranslator } from '../../../client/src/i18n/createTranslator';
import { NATIVE_LANGUAGE_NAMES } from '../../../client/src/i18n/languages';
import { createLocators } from './createLocators';

const POLL_OPTIONS = { intervals: [100] };
const GPS_ACCURACY_M = 5;

/**
 * Creates the locators and steps that the journeys and the screenshots share. The steps work in
 * `lang`, and a `key` parameter is a translation key. `tour` is Tulum's.
 */
export function createAppDriver({ page, server, devControls, lang, previewQuery, tour }) {
  const t = createTranslator(lang);
  const locators = createLocators(page, t);
  const { getButton, getText, getVisitedPin } = locators;

  const pressButton = (key) => getButton(t(key)).click();
  // A sheet or a dialog follows the screen that it covers, so the last match is the topmost.
  const pressButtonContaining = (key) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  const pressTab = (key) => page.getByLabel(t(key), { exact: true }).click();
  const waitForText = (key) => getText(t(key)).first().waitFor();

  async function openApp() {
    const query = { catalogueUrl: server.catalogueUrl, controls: 'hidden', ...previewQuery };
    await page.goto(`/?${new URLSearchParams(query)}`);
  }

  /** Goes from a fresh install to Sites. */
  async function openSites() {
    await openApp();
    await getButton(new RegExp(`^${NATIVE_LANGUAGE_NAMES[lang]}`)).click();
  }

  async function pressSiteCard(siteName) {
    await getButton(new RegExp(`^${siteName} `)).click();
  }

  /** Goes from a fresh install to the Site Detail of Tulum. */
  async function openTulum() {
    await openSites();
    await pressSiteCard(tour.siteName);
  }

  async function startDownload() {
    await getButton(new RegExp(`^${t('download.download')} · `)).click();
  }

  /** Goes from a fresh install to the Site Detail of Tulum, with its pack downloaded. */
  async function installTulum() {
    await openTulum();
    await startDownload();
    await waitForText('download.states.downloaded');
  }

  /** Airplane mode only affects the adapters, so the server is blocked too. */
  async function disconnectNetwork() {
    await server.block();
    await devControls.setOnline(false);
  }

  /** Resolves once the map is waiting for a fix. */
  async function startTour() {
    await pressButton('siteDetail.startTour');
    await expect(getText(t('tourMap.location.waiting'))).toBeVisible();
  }

  async function emitFix({ lat, lng }) {
    await devControls.emitLocationFix({ lat, lng, accuracyM: GPS_ACCURACY_M });
  }

  const getPositionSec = async () => (await devControls.getPlaybackStatus()).positionSec;

  /** Asserts that the browser's audio element plays the station's track and that its time advances. */
  async function expectAudioToAdvance({ title }) {
    await expect
      .poll(devControls.getPlaybackStatus, POLL_OPTIONS)
      .toMatchObject({ title, isPlaying: true });
    const startPositionSec = await getPositionSec();
    await expect.poll(getPositionSec, POLL_OPTIONS).toBeGreaterThan(startPositionSec);
  }

  async function expectVisited(station) {
    await expect(getVisitedPin(station)).toBeAttached();
  }

  async function arriveAtStation(station) {
    await devControls.jumpToStation(station.id);
    await expectAudioToAdvance(station);
  }

  /** Arrives at `station` and seeks to the end of its narration. */
  async function completeStation(station) {
    await arriveAtStation(station);
    await devControls.skipToNarrationEnd();
    await expectVisited(station);
  }

  return {
    ...locators,
    t,
    pressButton,
    pressButtonContaining,
    pressTab,
    pressSiteCard,
    waitForText,
    getPositionSec,
    openApp,
    openSites,
    openTulum,
    startDownload,
    installTulum,
    disconnectNetwork,
    startTour,
    emitFix,
    arriveAtStation,
    completeStation,
    expectAudioToAdvance,
    expectVisited,
  };
}
