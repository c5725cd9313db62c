import { createTourDocument } from '../../../test/fakes/fakeSiteContent';
import { emitTwoFixes, launchWithTour, SITE_ID } from '../../../test/support/launchServices';
import { computeDestination } from '../../src/utils/bearing';

// The fake tour has the coordinates and radii of content/tulum/stations.yaml.
const { stations } = createTourDocument({ siteId: SITE_ID, lang: 'en' });
const BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

describe.each(stations)('station $id', (station) => {
  it.each(BEARINGS_DEG)('starts from 15 m away on bearing %i', async (bearingDeg) => {
    const app = await launchWithTour();

    await emitTwoFixes(app, computeDestination(station, { distanceM: 15, bearingDeg }));

    expect(app.adapters.audio.getStatus()).toMatchObject({
      title: station.titles.en,
      isPlaying: true,
    });
  });
});
