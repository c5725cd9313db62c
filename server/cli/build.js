import { buildContent } from '../src/build/buildContent.js';
import { reportContentError } from '../src/content/ContentError.js';
import { contentDirectory, outputDirectory } from './directories.js';

try {
  const { catalogue, changedKeys } = await buildContent({ contentDirectory, outputDirectory });
  console.log(`Built ${catalogue.sites.length} sites into ${outputDirectory}.`);
  if (changedKeys.length > 0) {
    console.log('pack-versions.json is stale: run `npm run content:release` before publishing.');
  }
} catch (error) {
  reportContentError(error);
}
