import { assertNoProblems } from '../content/ContentError.js';
import { readSites } from '../content/readSites.js';
import { createCatalogue, hashCatalogueSources } from './createCatalogue.js';
import { createManifestFile, createPacks } from './createPacks.js';
import { getImageFile } from './outputFiles.js';
import { incrementPackVersions, readPackVersions, writePackVersions } from './packVersions.js';
import { writeOutput } from './writeOutput.js';

const INITIAL_VERSION = 1;

async function loadContent(contentDirectory) {
  const problems = [];
  const sites = await readSites(contentDirectory, problems);
  const versions = readPackVersions(contentDirectory, problems);
  assertNoProblems(problems);
  const packs = sites.flatMap(createPacks);
  return { sites, packs, versions, catalogueHash: hashCatalogueSources(sites, packs) };
}

function writeContent({ sites, packs, versions }, outputDirectory) {
  const versionedPacks = packs.map((pack) => {
    const version = versions.packs[pack.key]?.version ?? INITIAL_VERSION;
    return { ...pack, version, manifestFile: createManifestFile(pack, version) };
  });
  const version = versions.catalogue?.version ?? INITIAL_VERSION;
  const catalogue = createCatalogue({ version, sites, packs: versionedPacks });
  const files = [
    ...sites.flatMap((site) => [...site.images.keys()].map((name) => getImageFile(site, name))),
    ...versionedPacks.flatMap((pack) => [...pack.files, pack.manifestFile]),
  ];
  writeOutput({ outputDirectory, files, catalogue });
  return catalogue;
}

/**
 * Builds `contentDirectory` into `outputDirectory` at the versions of the last release.
 * Returns `{ catalogue, changedKeys }`; the keys name what has changed since that release.
 * Throws a ContentError that lists every problem, before it writes anything.
 */
export async function buildContent({ contentDirectory, outputDirectory }) {
  const content = await loadContent(contentDirectory);
  const { changedKeys } = incrementPackVersions(content);
  return { catalogue: writeContent(content, outputDirectory), changedKeys };
}

/** Increments and saves the version of each changed key, then builds as `buildContent` does. */
export async function releaseContent({ contentDirectory, outputDirectory }) {
  const content = await loadContent(contentDirectory);
  const { versions, changedKeys } = incrementPackVersions(content);
  writePackVersions(contentDirectory, versions);
  return { catalogue: writeContent({ ...content, versions }, outputDirectory), changedKeys };
}
