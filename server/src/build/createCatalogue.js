import { computeRouteLengthM, parseCatalogue } from '@sacbe/pack-format';

import { computeMd5 } from '../content/computeMd5.js';
import { VALIDATION_BASE_URL } from './createPacks.js';
import { getImageFile } from './outputFiles.js';

/** Returns the catalogue entry of `site`. `getReference(outputFile)` fills each URL field. */
function createSiteEntry(site, packs, getReference) {
  const getImageReference = (imageName) => getReference(getImageFile(site, imageName));
  const getTranslations = (field) =>
    Object.fromEntries(site.translations.map(({ lang, text }) => [lang, text[field]]));
  const packEntries = packs
    .filter((pack) => pack.siteId === site.id)
    .map(({ lang, version, sizeBytes, durationSec, manifestFile }) => [
      lang,
      { version, sizeBytes, manifestUrl: getReference(manifestFile), durationSec },
    ]);
  return {
    id: site.id,
    slug: site.id,
    status: site.status,
    names: getTranslations('name'),
    descriptions: getTranslations('description'),
    regions: getTranslations('region'),
    taglines: getTranslations('tagline'),
    coverImage: getImageReference(site.coverImage),
    planImage: site.planImage && getImageReference(site.planImage),
    previewImages: site.previewImages.map(getImageReference),
    centre: site.centre,
    bounds: site.bounds,
    stationCount: site.stations?.length,
    routeLengthM: site.route.length > 1 ? Math.round(computeRouteLengthM(site.route)) : undefined,
    packs: Object.fromEntries(packEntries),
  };
}

/** Returns a hash that changes exactly when the sources of the catalogue or of a pack change. */
export function hashCatalogueSources(sites, packs) {
  const siteEntries = sites.map((site) => createSiteEntry(site, [], (file) => file.sourceHash));
  return computeMd5(JSON.stringify([siteEntries, packs.map((pack) => pack.sourceHash)]));
}

/** Returns the `catalogue.json` document. Each of `packs` has its `version` and `manifestFile`. */
export function createCatalogue({ version, sites, packs }) {
  const siteEntries = sites.map((site) => createSiteEntry(site, packs, (file) => file.outputPath));
  // parseCatalogue skips an invalid site that has valid siblings, so each is validated alone.
  for (const siteEntry of siteEntries) {
    parseCatalogue({ version, sites: [siteEntry] }, VALIDATION_BASE_URL);
  }
  return { version, sites: siteEntries };
}
