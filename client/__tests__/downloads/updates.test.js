import { faults } from '../../../test/fakes/fakeFaults';
import { createContent } from '../../../test/fakes/fakeFileContent';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchHarnessWithPack, SITE_ID } from './downloadHarness';

jest.useFakeTimers();

let harness;

describe('a newer version of an installed pack', () => {
  let oldTour;

  beforeEach(async () => {
    harness = await launchHarnessWithPack();
    oldTour = harness.getTour();
    await harness.publishUpdate();
  });

  it('makes the pack outdated', () => {
    expect(harness.getState()).toBe('outdated');
  });

  it('replaces the audio once installed', async () => {
    await harness.downloadPack();

    expect(harness.readFirstAudio()).toBe('tulum audio/welcome.m4a en v2');
  });

  it('fetches only the file that changed', async () => {
    await harness.downloadPack();

    expect(harness.listRequestedFiles()).toEqual([expect.stringMatching('audio-welcome')]);
  });

  it('fetches an unchanged file whose local copy is corrupt', async () => {
    const planPath = `${oldTour.directory}/files/images/plan.png`;
    harness.fileSystem.writeContent(planPath, createContent('corrupt', 70_000));

    await harness.downloadPack();

    expect(harness.listRequestedFiles()).toContainEqual(expect.stringMatching('plan.png'));
  });

  it('changes the audioId of the changed audio only', async () => {
    await harness.downloadPack();

    const changedStations = harness
      .getTour()
      .stations.filter((station, index) => station.audioId !== oldTour.stations[index].audioId);
    expect(changedStations.map((station) => station.id)).toEqual(['welcome']);
  });

  it('removes the old version once installed', async () => {
    await harness.downloadPack();

    expect(harness.fileSystem.listFilePaths(oldTour.directory)).toEqual([]);
  });

  it('leaves the old version playable during the transfer', async () => {
    await harness.downloadFraction(0);

    expect(harness.isPlayable(harness.getTour())).toBe(true);
  });

  it('leaves the old version playable after a failure', async () => {
    harness.host.addFault(/audio-welcome/, faults.shortFile);

    await harness.downloadPack();

    expect(harness.isPlayable(harness.getTour())).toBe(true);
  });

  it('leaves exactly the old files after Cancel', async () => {
    const expectedPaths = harness.fileSystem.listFilePaths();
    await harness.downloadFraction(0);

    await harness.downloads.cancelDownload(SITE_ID, 'en');

    expect(harness.fileSystem.listFilePaths()).toEqual(expectedPaths);
  });

  describe('when the disk fills up at 70%', () => {
    beforeEach(async () => {
      const { sizeBytes } = harness.getInstalledPack();
      harness.stores.transferProgress.subscribe(() => {
        if (harness.getBytesDone() > 0.7 * sizeBytes) harness.fileSystem.setFreeSpaceBytes(0);
      });
      await harness.downloadPack();
    });

    it('fails with insufficient_storage', () => {
      expect(harness.getTransfer().error.code).toBe('insufficient_storage');
    });

    it('plays the old version', () => {
      expect(harness.readFirstAudio()).toBe('tulum audio/welcome.m4a en v1');
    });
  });

  describe('when the switch cannot be stored', () => {
    beforeEach(async () => {
      harness.storage.failWrites();
      await harness.downloadPack();
      harness.storage.restoreWrites();
    });

    it('fails with write_failed', () => {
      expect(harness.getTransfer().error.code).toBe('write_failed');
    });

    it('plays the old version after a relaunch', async () => {
      await harness.launch();

      expect(harness.readFirstAudio()).toBe('tulum audio/welcome.m4a en v1');
    });

    it('switches on retry', async () => {
      await harness.downloadPack();

      expect(harness.getInstalledPack().packVersion).toBe(2);
    });
  });

  describe.each([
    ['tour', 'activeTour'],
    ['playback', 'tour'],
  ])('while the %s store holds the old version', (storeName, field) => {
    beforeEach(async () => {
      harness.stores[storeName].setState({ [field]: oldTour });
      await harness.downloadPack();
    });

    it('keeps the old files', () => {
      expect(harness.isPlayable(oldTour)).toBe(true);
    });

    it('removes the old files once they are released', async () => {
      harness.stores[storeName].setState({ [field]: null });
      await flushPromises();

      expect(harness.fileSystem.listFilePaths(oldTour.directory)).toEqual([]);
    });

    it('removes the old files at the next launch', async () => {
      await harness.launch();

      expect(harness.fileSystem.listFilePaths(oldTour.directory)).toEqual([]);
    });
  });
});

describe('a second language', () => {
  beforeEach(async () => {
    harness = await launchHarnessWithPack();
    await harness.downloadPack('de');
  });

  it('fetches no image', () => {
    expect(harness.listRequestedFiles()).not.toContainEqual(expect.stringMatching('images'));
  });

  it('stays playable when the first language is deleted', async () => {
    await harness.downloads.deletePack(SITE_ID, 'en');

    expect(harness.isPlayable(harness.getTour('de'))).toBe(true);
  });
});
