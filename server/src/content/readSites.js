import { existsSync } from 'node:fs';
import path from 'node:path';

import { IdSchema, LANGUAGE_CODES } from '@sacbe/pack-format';
import * as v from 'valibot';

import { findDuplicates } from './findDuplicates.js';
import { findLayoutProblems } from './findLayoutProblems.js';
import { listSubdirectories } from './listSubdirectories.js';
import { readContentFile } from './readContentFile.js';
import { readImages } from './readImages.js';
import { readTranslation } from './readTranslation.js';
import { SiteConfigSchema, SourcesSchema, StationsSchema } from './schemas.js';

const SITE_SUBDIRECTORIES = ['images', ...LANGUAGE_CODES];

/** Reads the files that all languages of a site share. Each is `{ file, value }`. */
function readLayout(siteDirectory, problems) {
  const readSiteFile = (name, schema) =>
    readContentFile(path.join(siteDirectory, name), schema, problems);
  const config = readSiteFile('site.yaml', SiteConfigSchema);
  // The tour of a coming-soon site is a draft, so it is neither checked nor published.
  // An invalid site.yaml gives no status, and must not hide the problems of the other files.
  const hasTour = config.value
    ? config.value.status === 'available'
    : existsSync(path.join(siteDirectory, 'stations.yaml'));
  if (!hasTour) {
    return { config, stations: { value: null }, sources: { value: null } };
  }
  return {
    config,
    stations: readSiteFile('stations.yaml', StationsSchema),
    sources: readSiteFile('sources.yaml', SourcesSchema),
  };
}

function findDirectoryNameProblems(siteDirectory, subdirectories) {
  const idIssues = v.safeParse(IdSchema, path.basename(siteDirectory)).issues ?? [];
  return [
    ...idIssues.map(({ message }) => ({ file: siteDirectory, message })),
    ...subdirectories
      .filter((name) => !SITE_SUBDIRECTORIES.includes(name))
      .map((name) => ({
        file: path.join(siteDirectory, name),
        message: `unknown directory; expected one of ${SITE_SUBDIRECTORIES.join(', ')}`,
      })),
  ];
}

async function readSite(siteDirectory, problems) {
  const subdirectories = listSubdirectories(siteDirectory);
  problems.push(...findDirectoryNameProblems(siteDirectory, subdirectories));

  const layout = readLayout(siteDirectory, problems);
  problems.push(...findLayoutProblems(layout));

  const translations = LANGUAGE_CODES.filter((lang) => subdirectories.includes(lang)).map((lang) =>
    readTranslation(path.join(siteDirectory, lang), layout, problems),
  );
  if (translations.length === 0) {
    problems.push({ file: siteDirectory, message: 'expected at least one language directory' });
  } else if (layout.stations.value && !translations.some(({ stations }) => stations)) {
    const message = 'status=available requires a language that has a stations/ directory';
    problems.push({ file: layout.config.file, field: 'status', message });
  }

  return {
    ...layout.config.value,
    id: path.basename(siteDirectory),
    configFile: layout.config.file,
    stations: layout.stations.value,
    sources: layout.sources.value,
    translations,
    images: await readImages(path.join(siteDirectory, 'images'), layout, problems),
  };
}

/**
 * Reads every site in `contentDirectory`, sorted by `order`, and appends each violation to
 * `problems`. The result is complete only when nothing was appended.
 */
export async function readSites(contentDirectory, problems) {
  const sites = await Promise.all(
    listSubdirectories(contentDirectory).map((siteId) =>
      readSite(path.join(contentDirectory, siteId), problems),
    ),
  );
  const orderedSites = sites
    .filter((site) => site.order)
    .sort((first, second) => first.order - second.order);
  for (const [duplicate, original] of findDuplicates(orderedSites, (site) => site.order)) {
    const message = `duplicate order=${duplicate.order}, first used by ${original.id}`;
    problems.push({ file: duplicate.configFile, field: 'order', message });
  }
  return orderedSites;
}
