import { faults } from '../../../test/fakes/fakeFaults';
import { createContent } from '../../../test/fakes/fakeFileContent';
import { launchHarness } from './downloadHarness';

jest.useFakeTimers();

let harness;

const createRefusal = (text) => ({
  code: 'invalid_format',
  message: expect.stringContaining(text),
});

beforeEach(async () => {
  harness = await launchHarness();
});

describe('a manifest', () => {
  async function downloadEditedManifest(editManifest) {
    harness.host.addFault(/manifest/, faults.createJsonEdit(editManifest));
    await harness.downloadPack();
    return harness.getTransfer()?.error;
  }

  it.each([
    [{ path: '../installed.json' }, 'field=files.0.path'],
    [{ path: 'audio/../../installed.json' }, 'field=files.0.path'],
    [{ path: '/audio/welcome.m4a' }, 'field=files.0.path'],
    [{ path: '..\\installed.json' }, 'field=files.0.path'],
    [{ path: '%2e%2e/installed.json' }, 'field=files.0.path'],
    [{ path: 'tour.json' }, 'duplicate path'],
    [{ path: 'Tour.JSON' }, 'duplicate path'],
    [{ path: 'images' }, 'both a file and a directory'],
    [{ path: 'tour.json/audio/welcome.m4a' }, 'both a file and a directory'],
    [{ url: 'file:///audio/welcome.m4a' }, 'expected an HTTP(S) URL'],
    [{ sizeBytes: -1 }, 'field=files.0.sizeBytes'],
    [{ sizeBytes: 2_000_000_000 }, 'at most 2000000000'],
  ])('is refused for a file with %j', async (changes, expectedText) => {
    const error = await downloadEditedManifest(({ files }) => Object.assign(files[0], changes));

    expect(error).toMatchObject(createRefusal(expectedText));
  });

  it('is refused for over 5,000 files', async () => {
    const error = await downloadEditedManifest((manifest) => {
      manifest.files = Array(5001).fill(manifest.files[0]);
    });

    expect(error).toMatchObject(createRefusal('at most 5000 files'));
  });

  it('is refused for over 5 MB of JSON', async () => {
    const error = await downloadEditedManifest((manifest) => {
      manifest.padding = 'x'.repeat(5_000_000);
    });

    expect(error).toMatchObject(createRefusal('at most 5000000 bytes'));
  });

  it('is refused without tour.json', async () => {
    const error = await downloadEditedManifest(({ files }) => files.pop());

    expect(error).toMatchObject(createRefusal('expected path=tour.json'));
  });
});

describe('a tour.json', () => {
  async function downloadPublication(options) {
    await harness.publishUpdate(options);
    await harness.downloadPack();
    return harness.getTransfer()?.error;
  }

  it.each([
    'audio/castillo.m4a',
    'images/cove-detail.webp',
    'images/cover.webp',
    'images/plan.png',
  ])('is refused when the manifest lacks %s', async (path) => {
    const error = await downloadPublication({ editContents: (contents) => contents.delete(path) });

    expect(error).toMatchObject(createRefusal(`path=${path} is not in the manifest`));
  });

  it.each([
    [{ formatVersion: 2 }, 'field=formatVersion'],
    [{ stations: [] }, 'field=stations'],
    [{ planImage: '../manifest.json' }, 'field=planImage'],
    [{ previewImages: ['images/other.webp'] }, 'is not in the manifest'],
    [{ sources: [{ id: 'inah', title: 'INAH', url: 'tel:123' }] }, 'expected an HTTP(S) URL'],
  ])('is refused for %j', async (changes, expectedText) => {
    const error = await downloadPublication({ editTour: (tour) => Object.assign(tour, changes) });

    expect(error).toMatchObject(createRefusal(expectedText));
  });

  it('is not installed when it is not JSON', async () => {
    await downloadPublication({
      editContents: (contents) => contents.set('tour.json', createContent('{"')),
    });

    expect(harness.getInstalledPack()).toBeUndefined();
  });
});
