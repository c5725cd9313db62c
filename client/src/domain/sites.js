import { computeRouteLengthM, LANGUAGE_CODES } from '@sacbe/pack-format';

import { getPackKey } from './packKey';
import { selectInstalledPack } from './packSelection';
import { sumDurationSec } from './stations';

function selectTranslation(translations, lang) {
  return translations[lang] ?? translations.en ?? Object.values(translations)[0];
}

function describeCatalogueSite(site, lang) {
  return {
    id: site.id,
    isAvailable: site.status === 'available',
    name: selectTranslation(site.names, lang) ?? site.slug,
    region: selectTranslation(site.regions, lang) ?? '',
    tagline: selectTranslation(site.taglines, lang) ?? '',
    description: selectTranslation(site.descriptions, lang) ?? '',
    coverUri: site.coverImage,
    previewUris: site.previewImages,
    stationCount: site.stationCount,
    routeLengthM: site.routeLengthM,
    durationSec: selectTranslation(site.packs, lang)?.durationSec,
    packs: site.packs,
  };
}

/** Images and totals come from the pack, so they need no catalogue, network or image cache. */
function describeInstalledSite(tour, catalogueSite, lang) {
  return {
    id: tour.siteId,
    isAvailable: true,
    name: catalogueSite?.names[lang] ?? tour.siteName,
    region: catalogueSite?.regions[lang] ?? tour.region,
    tagline: catalogueSite?.taglines[lang] ?? tour.tagline,
    description: catalogueSite?.descriptions[lang] ?? tour.description,
    coverUri: tour.coverUri,
    previewUris: tour.previewUris,
    stationCount: tour.stations.length,
    routeLengthM: computeRouteLengthM(tour.route),
    durationSec: sumDurationSec(tour.stations),
    packs: catalogueSite?.packs ?? {},
  };
}

/**
 * Returns the sites as screens present them in `lang`: those of the catalogue, then any installed
 * site that it does not list. `tours` holds one tour for each installed site.
 */
export function listSites({ catalogueSites, tours, lang }) {
  const sitesById = new Map(
    catalogueSites.map((site) => [site.id, describeCatalogueSite(site, lang)]),
  );
  for (const tour of tours) {
    const catalogueSite = catalogueSites.find((site) => site.id === tour.siteId);
    sitesById.set(tour.siteId, describeInstalledSite(tour, catalogueSite, lang));
  }
  return [...sitesById.values()];
}

/**
 * Returns the language of the pack whose download state represents `site`: `lang` when the site
 * has it, else one that is transferring or installed, else null.
 */
export function selectPackLanguage({ installedPacks, transfers }, site, lang) {
  if (site.packs[lang] || installedPacks[getPackKey(site.id, lang)]) return lang;
  const transferLang = LANGUAGE_CODES.find((code) => transfers[getPackKey(site.id, code)]);
  return transferLang ?? selectInstalledPack(installedPacks, site.id, lang)?.lang ?? null;
}
