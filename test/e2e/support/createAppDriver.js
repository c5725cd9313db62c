import { expect } from '@playwright/test';

const POLL_OPTIONS = { intervals: [100] };
const GPS_ACCURACY_M = 5;

/** Creates the locators and steps that the journeys share. The labels are English. */
export function createAppDriver({ page, server, openApp, devControls }) {
  /** A string must equal the whole accessible name. */
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getHeading = (name) => page.getByRole('heading', { name, exact: true });
  // The screens under the current one stay in the document.
  const getText = (text) => page.getByText(text).filter({ visible: true });
  const getPin = ({ order }) => getButton(new RegExp(`^Station ${order}, `));

  async function openSites(query) {
    await openApp(query);
    await getButton(/^English/).click();
  }

  async function openSite(siteName) {
    await getButton(new RegExp(`^${siteName} `)).click();
  }

  async function startDownload() {
    await getButton(/^Download · /).click();
  }

  /** Goes from a fresh install to the Site Detail of a downloaded site. */
  async function installSite(siteName, query) {
    await openSites(query);
    await openSite(siteName);
    await startDownload();
    await getText('Ready offline').waitFor();
  }

  /** Airplane mode only affects the adapters, so the server is blocked too. */
  async function disconnectNetwork() {
    await server.block();
    await devControls.setOnline(false);
  }

  /** Resolves once the map is waiting for a fix. */
  async function startTour() {
    await getButton('Start tour').click();
    await expect(getText('Finding your location…')).toBeVisible();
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
    await expect(getPin(station)).toHaveAccessibleName(/, visited$/);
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
    getButton,
    getHeading,
    getText,
    getPin,
    getPositionSec,
    openSites,
    openSite,
    startDownload,
    installSite,
    disconnectNetwork,
    startTour,
    emitFix,
    arriveAtStation,
    completeStation,
    expectAudioToAdvance,
    expectVisited,
  };
}
