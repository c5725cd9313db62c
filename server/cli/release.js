import { releaseContent } from '../src/build/buildContent.js';
import { reportContentError } from '../src/content/ContentError.js';
import { contentDirectory, outputDirectory } from './directories.js';

try {
  const { catalogue, changedKeys } = await releaseContent({ contentDirectory, outputDirectory });
  console.log(`Raised versions: ${changedKeys.join(', ') || 'none'}.`);
  console.log(`Built catalogue version ${catalogue.version} into ${outputDirectory}.`);
} catch (error) {
  reportContentError(error);
}
