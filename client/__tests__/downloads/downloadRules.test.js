import { getDownloadState } from '../../src/domain/downloadState';
import { selectInstalledPack } from '../../src/domain/packSelection';

describe('getDownloadState', () => {
  const installedPack = { packVersion: 2 };

  it.each([
    ['none', { cataloguePack: { version: 2 } }],
    ['downloaded', { installedPack, cataloguePack: { version: 2 } }],
    ['downloaded', { installedPack, cataloguePack: { version: 1 } }],
    ['downloaded', { installedPack }],
    ['outdated', { installedPack, cataloguePack: { version: 3 } }],
    ['queued', { transfer: { state: 'queued' } }],
    ['paused', { transfer: { state: 'paused' } }],
    ['downloading', { installedPack, transfer: { state: 'downloading' } }],
    ['failed', { installedPack, transfer: { state: 'failed' } }],
  ])('returns %s for %j', (expectedState, records) => {
    expect(getDownloadState(records)).toBe(expectedState);
  });
});

describe('selectInstalledPack', () => {
  const installedPacks = {
    'tulum-en': { siteId: 'tulum', lang: 'en', completedAt: 1 },
    'tulum-fr': { siteId: 'tulum', lang: 'fr', completedAt: 2 },
    'coba-ja': { siteId: 'coba', lang: 'ja', completedAt: 3 },
  };

  it('prefers the selected language', () => {
    expect(selectInstalledPack(installedPacks, 'tulum', 'en')).toBe(installedPacks['tulum-en']);
  });

  it("falls back to the site's most recently installed pack", () => {
    expect(selectInstalledPack(installedPacks, 'tulum', 'ja')).toBe(installedPacks['tulum-fr']);
  });

  it('returns null for a site with no pack', () => {
    expect(selectInstalledPack(installedPacks, 'uxmal', 'en')).toBeNull();
  });
});
