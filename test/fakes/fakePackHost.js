import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_CODES } from '@sacbe/pack-format';

import { createContent } from './fakeFileContent';
import { CATALOGUE_PATH, createFakePublisher } from './fakePublisher';

const BASE_URL = 'https://packs.example/';

/** Matches the URL of any file in a pack, but not the catalogue or a manifest. */
export const PACK_FILE_PATTERN = /(?<!catalogue\.json|manifest\.json)$/;

/** Creates a host for `readContent(hostPath)`, with a request log and faults. */
function createHost(readContent) {
  const requestedUrls = [];
  const faultRules = new Set();

  async function handleRequest(url) {
    requestedUrls.push(url);
    const content = url.startsWith(BASE_URL) && readContent(url.slice(BASE_URL.length));
    let response = content ? { status: 200, content } : { status: 404, content: createContent('') };
    for (const { urlPattern, applyFault } of [...faultRules]) {
      if (urlPattern.test(url)) response = await applyFault(response);
    }
    return response;
  }

  /** Applies one of fakeFaults.js to URLs that match the RegExp. Returns a function to remove it. */
  function addFault(urlPattern, applyFault) {
    const rule = { urlPattern, applyFault };
    faultRules.add(rule);
    return () => faultRules.delete(rule);
  }

  /** Serves pack files up to `byteCount`, then holds them. Returns a function to release them. */
  function holdAfterBytes(byteCount) {
    let servedBytes = 0;
    let resolveRelease;
    const release = new Promise((resolve) => {
      resolveRelease = resolve;
    });
    addFault(PACK_FILE_PATTERN, async (response) => {
      if (servedBytes >= byteCount) await release;
      servedBytes += response.content.sizeBytes;
      return response;
    });
    return resolveRelease;
  }

  return {
    catalogueUrl: `${BASE_URL}${CATALOGUE_PATH}`,
    requestedUrls,
    handleRequest,
    addFault,
    holdAfterBytes,
    clearFaults: () => faultRules.clear(),
    clearRequestLog: () => requestedUrls.splice(0),
  };
}

/**
 * Creates an in-memory host, by default with seven sites. Tulum has a 12 MB pack in each of
 * `languageCodes`. A file's URL ends like `-audio-castillo.m4a` or `-manifest.json`.
 */
export function createFakePackHost({ siteIds, languageCodes = LANGUAGE_CODES, stationCount } = {}) {
  const { publishPack, getPack, readContent } = createFakePublisher(siteIds);
  languageCodes.forEach((lang) => publishPack('tulum', lang, { stationCount }));
  return { ...createHost(readContent), publishPack, getPack };
}

/** Creates a host that serves the pack builder's `outputDirectory`. */
export function createDirectoryPackHost(outputDirectory) {
  return createHost((hostPath) => {
    const filePath = path.join(outputDirectory, hostPath);
    return existsSync(filePath) && createContent(readFileSync(filePath));
  });
}
