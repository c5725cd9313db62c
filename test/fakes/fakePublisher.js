import { sumSizeBytes, TOUR_FILE_PATH } from '@sacbe/pack-format';

import { computeContentMd5, createContent } from './fakeFileContent';
import {
  createCatalogueSite,
  createMediaContents,
  createTourDocument,
  SITE_NAMES,
} from './fakeSiteContent';

export const CATALOGUE_PATH = 'catalogue.json';

const createJsonContent = (document) => createContent(JSON.stringify(document));

/** Creates the in-memory equivalent of the pack builder's output directory. */
export function createFakePublisher(siteIds = Object.keys(SITE_NAMES)) {
  const packsBySiteId = Object.fromEntries(siteIds.map((siteId) => [siteId, {}]));
  const contentsByPackPath = new Map();

  /**
   * Publishes a pack, by default as its next version, and removes the files that it replaces.
   * `editTour(tourDocument)` and `editContents(contentsByPath)` change the pack in place.
   * Returns the pack's catalogue entry and its `manifest`.
   */
  function publishPack(siteId, lang, options = {}) {
    packsBySiteId[siteId] ??= {};
    const packs = packsBySiteId[siteId];
    const version = options.version ?? (packs[lang]?.version ?? 0) + 1;
    const tourDocument = createTourDocument({ siteId, lang, stationCount: options.stationCount });
    const durationSec = tourDocument.stations.reduce(
      (sum, station) => sum + station.durationSec,
      0,
    );
    const contentsByPath = createMediaContents({ siteId, lang, version, tourDocument });
    options.editTour?.(tourDocument);
    contentsByPath.set(TOUR_FILE_PATH, createJsonContent(tourDocument));
    options.editContents?.(contentsByPath);

    const contentsByUrl = new Map();
    function hostFile(path, content) {
      const md5 = computeContentMd5(content);
      const url = `${md5.slice(0, 8)}-${path.replaceAll('/', '-')}`;
      contentsByUrl.set(url, content);
      return { path, url, sizeBytes: content.sizeBytes, md5 };
    }
    const files = [...contentsByPath].map(([path, content]) => hostFile(path, content));
    const manifest = { version, files };
    const manifestFile = hostFile('manifest.json', createJsonContent(manifest));

    const packPath = `${siteId}/${lang}`;
    const sizeBytes = sumSizeBytes(files);
    contentsByPackPath.set(packPath, contentsByUrl);
    packs[lang] = {
      version,
      sizeBytes,
      manifestUrl: `${packPath}/${manifestFile.url}`,
      durationSec,
    };
    return { ...packs[lang], manifest };
  }

  function readContent(hostPath) {
    if (hostPath === CATALOGUE_PATH) {
      const sites = Object.entries(packsBySiteId).map((entry) => createCatalogueSite(...entry));
      return createJsonContent({ version: 1, sites });
    }
    const [siteId, lang, url] = hostPath.split('/');
    return contentsByPackPath.get(`${siteId}/${lang}`)?.get(url);
  }

  return { publishPack, readContent, getPack: (siteId, lang) => packsBySiteId[siteId][lang] };
}
