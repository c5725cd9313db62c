import * as fc from 'fast-check';

import { faults } from '../../../test/fakes/fakeFaults';
import { createFakePackHost } from '../../../test/fakes/fakePackHost';
import { createHarness, SITE_ID } from './downloadHarness';

jest.useFakeTimers();

const PACK_PATH_PATTERN = /^packs\/\w[\w.-]*-en\/(temporary|\d+-[0-9a-f]{32})(\/\w[\w.-]*)+$/;
const REFUSAL_CODES = ['invalid_format', 'http_error', 'corrupt_file', 'insufficient_storage'];
// These fields decide where files are written and read, so they get half of the mutations.
const LOCATION_FIELD_PATTERN = /^(id|path|url|version|sizeBytes|md5)$|Url$|Image$|File$/;

const mutationArbitrary = fc.record({
  isLocationField: fc.boolean(),
  fieldIndex: fc.nat(),
  value: fc.oneof(
    fc.constantFrom('..', '../x', '/x', 'x/../../y', 'x\\..\\y', '%2e%2e', 'x\0', '', 'x//y'),
    fc.constantFrom('images', 'tour.json', 'tour.json/x', '__proto__', 'toString', 'file:///x'),
    fc.constantFrom(undefined, null, -1, 0, 1.5, 1e21, 3e9, [], {}),
    fc.jsonValue({ maxDepth: 1 }),
  ),
});

function listFields(parent) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.keys(parent).flatMap((key) => [{ parent, key }, ...listFields(parent[key])]);
}

function mutateDocument(document, mutations) {
  const allFields = listFields(document);
  const locationFields = allFields.filter(({ key }) => LOCATION_FIELD_PATTERN.test(key));
  for (const { isLocationField, fieldIndex, value } of mutations) {
    const fields = isLocationField ? locationFields : allFields;
    const { parent, key } = fields[fieldIndex % fields.length];
    parent[key] = value;
  }
}

function createMutatedHost(documentName, mutations) {
  const host = createFakePackHost({ siteIds: [SITE_ID], languageCodes: [] });
  const editDocument = (name) => (document) => {
    if (name === documentName) mutateDocument(document, mutations);
  };
  host.publishPack(SITE_ID, 'en', { stationCount: 2, editTour: editDocument('tour') });
  host.addFault(/catalogue\.json$/, faults.createJsonEdit(editDocument('catalogue')));
  host.addFault(/manifest\.json$/, faults.createJsonEdit(editDocument('manifest')));
  return host;
}

/** Returns an array that receives the destination of every write. */
function recordWrittenPaths(fileSystem) {
  const writtenPaths = [];
  const destinationGetters = {
    writeText: (path) => path,
    copyFile: (_sourcePath, path) => path,
    moveFile: (_sourcePath, path) => path,
    downloadFile: ({ path }) => path,
  };
  for (const [methodName, getDestination] of Object.entries(destinationGetters)) {
    const writeFile = fileSystem[methodName];
    fileSystem[methodName] = (...parameters) => {
      writtenPaths.push(getDestination(...parameters));
      return writeFile(...parameters);
    };
  }
  return writtenPaths;
}

/** Downloads the only site. Returns 'accepted', 'refused', or the state that is neither. */
async function getDownloadOutcome(harness) {
  await harness.launch();
  const { errorCode } = harness.stores.catalogueRequest.getState();
  if (errorCode) return errorCode === 'invalid_format' ? 'refused' : { errorCode };

  const [site] = harness.stores.catalogue.getState().catalogue.sites;
  await harness.downloads.startDownload(site?.id ?? SITE_ID, 'en');
  await harness.launch();
  const [tour] = Object.values(harness.stores.library.getState().tours);
  if (tour) return harness.isPlayable(tour) ? 'accepted' : { tour };

  const [{ error }] = Object.values(harness.stores.downloads.getState().transfers);
  const hasNamedValue = /\w=/.test(error.message);
  return REFUSAL_CODES.includes(error.code) && hasNamedValue ? 'refused' : { error };
}

describe.each(['catalogue', 'manifest', 'tour'])('a mutated %s document', (documentName) => {
  function checkMutations(seed, checkHarness) {
    const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 });
    const property = fc.asyncProperty(mutationsArbitrary, (mutations) =>
      checkHarness(createHarness(createMutatedHost(documentName, mutations))),
    );
    return fc.assert(property, { seed, numRuns: 150, unbiased: true });
  }

  it('is either accepted whole or refused clearly', () =>
    checkMutations(1843, async (harness) => {
      const outcome = await getDownloadOutcome(harness);

      expect(['accepted', 'refused']).toContainEqual(outcome);
    }));

  it('causes no write outside the pack directory', () =>
    checkMutations(1450, async (harness) => {
      const writtenPaths = recordWrittenPaths(harness.fileSystem);

      await getDownloadOutcome(harness);

      expect(writtenPaths.filter((path) => !PACK_PATH_PATTERN.test(path))).toEqual([]);
    }));
});
