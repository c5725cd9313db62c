import { flushPromises } from '../../../test/support/flushPromises';
import {
  arriveAtStation,
  emitTwoFixes,
  finishNarration,
  getStation,
  getStationVisit,
  launchWithPack,
  launchWithTour,
  playStation,
  relaunchServices,
  SITE_ID,
} from '../../../test/support/launchServices';
import { computeDestination } from '../../src/utils/bearing';

const MINUTE_MS = 60_000;

function createTimedFix(app, { stationId, ageMs }) {
  const { lat, lng } = getStation(app, stationId);
  return { lat, lng, accuracyM: 10, timestampMs: app.adapters.clock.getNowMs() - ageMs };
}

describe('an automatic start', () => {
  it('plays the trigger sound before the narration', async () => {
    const app = await launchWithTour();

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.audio.history).toEqual(['triggerSound', 'El Castillo']);
  });

  it('omits the trigger sound when the setting is off', async () => {
    const app = await launchWithTour();
    app.services.settings.updateSettings({ triggerSound: false });

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.audio.history).toEqual(['El Castillo']);
  });

  it('gives one haptic cue', async () => {
    const app = await launchWithTour();

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.haptics.cueTimesMs).toHaveLength(1);
  });

  it('plays from 0:00 despite a saved position', async () => {
    const app = await launchWithTour();
    await playStation(app, 'castillo');
    app.adapters.audio.advancePlayback(40);
    app.services.playback.stopPlayback();

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.audio.getStatus()).toMatchObject({ isPlaying: true, positionSec: 0 });
  });

  it('does not occur while auto-play is switched off', async () => {
    const app = await launchWithTour();
    app.services.tour.toggleAutoPlay();

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.audio.history).toEqual([]);
  });

  it('does not occur when the auto-play default is off', async () => {
    const app = await launchWithPack();
    app.services.settings.updateSettings({ autoPlay: false });
    await app.services.tour.startTour(SITE_ID);

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.audio.history).toEqual([]);
  });
});

describe('the sequence of fixes', () => {
  it('restarts the count after an inaccurate fix', async () => {
    const app = await launchWithTour();
    const { lat, lng } = getStation(app, 'castillo');

    [10, 31, 10].forEach((accuracyM) => app.adapters.location.emitFix({ lat, lng, accuracyM }));
    await flushPromises();

    expect(app.adapters.audio.history).toEqual([]);
  });

  it('ignores fixes older than 15 s', async () => {
    const app = await launchWithTour();
    const fixes = [18_000, 16_000].map((ageMs) =>
      createTimedFix(app, { stationId: 'castillo', ageMs }),
    );

    app.adapters.location.emitBatch(fixes);
    await flushPromises();

    expect(app.adapters.audio.history).toEqual([]);
  });

  it('starts only the earliest arrival of an unsorted batch', async () => {
    const app = await launchWithTour();
    const fixes = [
      { stationId: 'cove', ageMs: 0 },
      { stationId: 'castillo', ageMs: 4000 },
      { stationId: 'cove', ageMs: 2000 },
      { stationId: 'castillo', ageMs: 6000 },
    ].map((fixOptions) => createTimedFix(app, fixOptions));

    app.adapters.location.emitBatch(fixes);
    await flushPromises();

    expect(app.adapters.audio.history).toEqual(['triggerSound', 'El Castillo']);
  });

  it('writes nothing to storage for fixes that trigger nothing', async () => {
    const app = await launchWithTour();
    const writeCount = app.adapters.storage.writtenKeys.length;

    await emitTwoFixes(
      app,
      computeDestination(getStation(app, 'wall'), { distanceM: 60, bearingDeg: 0 }),
    );

    expect(app.adapters.storage.writtenKeys).toHaveLength(writeCount);
  });
});

describe('the cooldown', () => {
  async function launchAfterCastillo() {
    const app = await launchWithTour();
    await arriveAtStation(app, 'castillo');
    await finishNarration(app);
    return app;
  }

  it('ends after 30 minutes', async () => {
    const app = await launchAfterCastillo();
    app.adapters.clock.advanceTime(30 * MINUTE_MS);

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.audio.getStatus().isPlaying).toBe(true);
  });

  it('does not let the second nearest station play to a stationary visitor', async () => {
    const app = await launchAfterCastillo();
    // Also within the radius of the House of the Columns.
    const coordinate = computeDestination(getStation(app, 'castillo'), {
      distanceM: 14,
      bearingDeg: 28,
    });

    await emitTwoFixes(app, coordinate);

    expect(app.adapters.audio.getStatus().isPlaying).toBe(false);
  });

  it('survives a relaunch', async () => {
    const app = await relaunchServices(await launchAfterCastillo());
    await app.services.tour.startTour(SITE_ID);

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.audio.history).toEqual([]);
  });

  it('never blocks manual play', async () => {
    const app = await launchAfterCastillo();

    await playStation(app, 'castillo');

    expect(app.adapters.audio.getStatus()).toMatchObject({ isPlaying: true, positionSec: 0 });
  });

  it('treats a stored time in the future as now', async () => {
    const app = await launchAfterCastillo();
    app.adapters.clock.advanceTime(-600 * MINUTE_MS);

    app.adapters.location.emitFix(getStation(app, 'castillo'));

    expect(getStationVisit(app, 'castillo').autoTriggeredAt).toBe(app.adapters.clock.getNowMs());
  });
});
