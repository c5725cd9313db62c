import { createFixtureContent } from '../support/fixtureContent.js';

let content;

beforeEach(() => {
  content = createFixtureContent();
});

afterEach(() => content.removeFiles());

const VERSIONS_FILE = '../pack-versions.json';

function getVersions({ catalogue }) {
  const { en, es } = catalogue.sites[0].packs;
  return { catalogue: catalogue.version, en: en.version, es: es.version };
}

const editEnglishText = () => content.replaceText('en/stations/gate.yaml', 'The Gate', 'The Arch');

it('starts every version at 1', async () => {
  expect(getVersions(await content.release())).toEqual({ catalogue: 1, en: 1, es: 1 });
});

describe('a later release', () => {
  beforeEach(() => content.release());

  it.each([
    ['a comment', () => content.replaceText('stations.yaml', /^/, '# A comment.\n')],
    ['the line endings', () => content.replaceText('en/stations/gate.yaml', /\n/g, '\r\n')],
    ['an unused image', () => content.copyPath('images/cover.webp', 'images/unused.webp')],
  ])('raises nothing after a change to %s', async (description, editContent) => {
    editContent();

    expect(getVersions(await content.release())).toEqual({ catalogue: 1, en: 1, es: 1 });
  });

  it.each([
    ['text', editEnglishText],
    ['audio', () => content.copyPath('es/audio/gate.m4a', 'en/audio/gate.m4a')],
  ])('raises only the pack whose %s changed', async (description, editContent) => {
    editContent();

    expect(getVersions(await content.release())).toEqual({ catalogue: 2, en: 2, es: 1 });
  });

  it.each([
    ['a coordinate', () => content.replaceText('stations.yaml', '20.0005', '20.0004')],
    ['an image', () => content.copyPath('images/cover.webp', 'images/gate-today.webp')],
  ])('raises every pack after a change to %s', async (description, editContent) => {
    editContent();

    expect(getVersions(await content.release())).toEqual({ catalogue: 2, en: 2, es: 2 });
  });

  it('raises only the catalogue after a change that no pack holds', async () => {
    content.copyPath('en/site.yaml', 'de/site.yaml');

    expect(getVersions(await content.release())).toEqual({ catalogue: 2, en: 1, es: 1 });
  });

  it('writes the version into the manifest', async () => {
    editEnglishText();

    await content.release();

    expect(content.readPack('en').manifest.version).toBe(2);
  });

  it('continues the version of a pack that was withdrawn', async () => {
    content.replaceText('site.yaml', 'status: available', 'status: coming_soon');
    await content.release();
    content.replaceText('site.yaml', 'status: coming_soon', 'status: available');
    editEnglishText();

    expect(getVersions(await content.release())).toEqual({ catalogue: 3, en: 2, es: 1 });
  });
});

describe('a build after a release', () => {
  beforeEach(() => content.release());

  it('finds no change in unchanged content', async () => {
    const { changedKeys } = await content.build();

    expect(changedKeys).toEqual([]);
  });

  it('names what changed', async () => {
    editEnglishText();

    const { changedKeys } = await content.build();

    expect(changedKeys).toEqual(['sample-ruins/en', 'catalogue']);
  });

  it('keeps the released versions', async () => {
    editEnglishText();

    expect(getVersions(await content.build())).toEqual({ catalogue: 1, en: 1, es: 1 });
  });

  it('gives version 1 to an unreleased pack', async () => {
    content.copyPath('en', 'de');

    await content.build();

    expect(content.readPack('de').entry.version).toBe(1);
  });

  it('refuses a damaged pack-versions.json', async () => {
    content.replaceText(VERSIONS_FILE, '"version": 1', '"version": 0');

    await expect(content.build()).rejects.toThrow('pack-versions.json: field=catalogue.version');
  });
});
