import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';
import { getStation, launchServices, SITE_ID } from '../../../test/support/launchServices';

const IDLE_DURATION_MS = 15 * 60_000;
const TRIGGER_SOUND_DURATION_SEC = 1;

// The timers are never advanced: Android suspends them while the screen is locked.
jest.useFakeTimers();

let device;
let app;

async function deliverArrivalAfterIdlePeriod(stationId) {
  jest.setSystemTime(Date.now() + IDLE_DURATION_MS);
  const { lat, lng } = getStation(app, stationId);
  const timestampsMs = [Date.now() - 2000, Date.now()];
  await device.location.deliverFixes(
    timestampsMs.map((timestampMs) => ({ lat, lng, accuracyM: 10, timestampMs })),
  );
  await device.audio.advancePlayback(TRIGGER_SOUND_DURATION_SEC);
}

async function readStoredVisit(stationId) {
  const { state } = JSON.parse(await app.adapters.storage.getItem('sacbe.visits'));
  return state.visitsBySite[SITE_ID][stationId];
}

describe('the device adapters and services, with the screen locked for 15 idle minutes', () => {
  beforeEach(async () => {
    device = installNativeMocks();
    app = await launchServices(device.createAdapters());
    app.services.settings.updateSettings({ lang: 'en' });
    await app.services.downloads.startDownload(SITE_ID, 'en');
    await app.services.tour.startTour(SITE_ID);
    await device.appState.setState('background');

    await deliverArrivalAfterIdlePeriod('castillo');
  });

  it('start the narration on arrival', () => {
    expect(device.audio.getAudibleSources()).toEqual([getStation(app, 'castillo').audioUri]);
  });

  it('set the lock-screen metadata', () => {
    expect(device.audio.state.lockScreen.metadata).toEqual({
      title: 'El Castillo',
      artist: 'Tulum',
      artworkUrl: getStation(app, 'castillo').photos[0].uri,
    });
  });

  it('save the position', async () => {
    await device.audio.advancePlayback(32);

    expect((await readStoredVisit('castillo')).positionSec).toBe(30);
  });

  it('mark the station visited', async () => {
    await device.audio.advancePlayback(81);

    expect((await readStoredVisit('castillo')).visited).toBe(true);
  });

  it('start the next narration after a second idle period', async () => {
    await device.audio.advancePlayback(100);

    await deliverArrivalAfterIdlePeriod('cove');

    expect(device.audio.getAudibleSources()).toEqual([getStation(app, 'cove').audioUri]);
  });

  it('start a queued narration when the current one ends', async () => {
    await deliverArrivalAfterIdlePeriod('cove');

    await device.audio.advancePlayback(105);

    expect(device.audio.getAudibleSources()).toEqual([getStation(app, 'cove').audioUri]);
  });

  it('play an arrival from during a phone call once the call has ended', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await device.audio.advancePlayback(100);
    await device.audio.startPhoneCall();
    await deliverArrivalAfterIdlePeriod('cove');
    await device.audio.endPhoneCall();

    await deliverArrivalAfterIdlePeriod('cove');

    expect(device.audio.getAudibleSources()).toEqual([getStation(app, 'cove').audioUri]);
  });

  it('stay silent on an arrival during a phone call', async () => {
    await device.audio.startPhoneCall();

    await deliverArrivalAfterIdlePeriod('cove');

    expect(device.audio.getAudibleSources()).toEqual([]);
  });
});
