import { faults } from '../../../test/fakes/fakeFaults';
import { launchHarness } from './downloadHarness';

jest.useFakeTimers();

describe('the tour of an installed pack', () => {
  let harness;

  async function installEditedStation(changes) {
    await harness.publishUpdate({
      editTour: ({ stations }) => Object.assign(stations[0], changes),
    });
    await harness.downloadPack();
    return harness.getTour().stations[0];
  }

  beforeEach(async () => {
    harness = await launchHarness();
  });

  it('has the site name in the language of the pack', async () => {
    await harness.downloadPack('de');

    expect(harness.getTour('de').siteName).toBe('Ruinen von Tulum');
  });

  it('has the station titles in the language of the pack', async () => {
    await harness.downloadPack('de');

    expect(harness.getTour('de').stations[9].title).toBe('El Castillo (de)');
  });

  it('shows the cover for a station without photos', async () => {
    const station = await installEditedStation({ photos: [] });

    expect(station.photos).toEqual([
      { uri: harness.getTour().coverUri, caption: '', credit: '', kind: null },
    ]);
  });

  it('gives an empty caption to a photo without details', async () => {
    const station = await installEditedStation({ photoDetails: undefined });

    expect(station.photos.map((photo) => photo.caption)).toEqual(['', '']);
  });

  it('builds an audioId from the pack when the manifest has no md5', async () => {
    harness.host.addFault(/manifest/, faults.omitMd5);

    await harness.downloadPack();

    expect(harness.getTour().stations[0].audioId).toBe('en/1/audio/welcome.m4a');
  });
});
