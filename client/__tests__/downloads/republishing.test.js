import { faults } from '../../../test/fakes/fakeFaults';
import { createContent } from '../../../test/fakes/fakeFileContent';
import { launchHarness, SITE_ID } from './downloadHarness';

jest.useFakeTimers();

let harness;

beforeEach(async () => {
  harness = await launchHarness();
});

describe.each([
  ['a newer version', 2],
  ['the same version with other content', 1],
])('%s, published while a download is paused', (_description, version) => {
  async function publishWhilePaused() {
    await harness.downloadFraction(0.4);
    harness.downloads.pauseDownload(SITE_ID, 'en');
    harness.host.publishPack(SITE_ID, 'en', {
      version,
      editContents: (contents) => contents.set('audio/welcome.m4a', createContent('new', 600_000)),
    });
    harness.host.clearRequestLog();
  }

  it('is found through a catalogue refresh', async () => {
    await publishWhilePaused();

    await harness.downloadPack();

    expect(harness.getInstalledPack().packVersion).toBe(version);
  });

  it('replaces a finished file that changed', async () => {
    await publishWhilePaused();

    await harness.downloadPack();

    expect(harness.readFirstAudio()).toBe('new');
  });

  it('replaces a finished file that changed when manifests have no md5', async () => {
    harness.host.addFault(/manifest/, faults.omitMd5);
    await publishWhilePaused();
    await harness.catalogue.refreshCatalogue();
    harness.host.addFault(/manifest/, faults.omitMd5);

    await harness.downloadPack();

    expect(harness.readFirstAudio()).toBe('new');
  });

  it('reuses a finished file that did not change', async () => {
    await publishWhilePaused();

    await harness.downloadPack();

    expect(harness.listRequestedFiles()).not.toContainEqual(expect.stringMatching('audio-wall'));
  });
});

describe('a newer version, published while files are downloading', () => {
  it('is installed without a retry when an unfetched file is gone', async () => {
    const { releaseFiles, completion } = await harness.downloadFraction(0.4);
    harness.host.publishPack(SITE_ID, 'en', {
      editContents: (contents) => contents.set('audio/south-gate.m4a', createContent('new')),
    });

    releaseFiles();
    await completion;

    expect(harness.readFirstAudio()).toBe('tulum audio/welcome.m4a en v2');
  });
});
