import { parseArgs } from 'node:util';

import { NarrationError } from './NarrationError.js';

export const USAGE = `Usage: npm run content:synthesize -- [options]
  --site <id>, --lang <code>, --station <id>   select tracks (default: all)
  --dry-run         check and print the spoken text; write nothing
  --import <file>   import a WAV, MP3 or M4A recording as the one selected track
  --credit <text>   the speaker of the recording (required with --import)
  --cues <file>     WebVTT cues of the recording`;

const OPTIONS = {
  site: { type: 'string' },
  lang: { type: 'string' },
  station: { type: 'string' },
  'dry-run': { type: 'boolean' },
  import: { type: 'string' },
  credit: { type: 'string' },
  cues: { type: 'string' },
  help: { type: 'boolean' },
};
const REQUIRED_IMPORT_OPTIONS = ['import', 'site', 'lang', 'station', 'credit'];

const createUsageError = (message) => new NarrationError(`${message}\n${USAGE}`);

function parseValues(commandArguments) {
  try {
    return parseArgs({ args: commandArguments, options: OPTIONS }).values;
  } catch (error) {
    throw createUsageError(error.message);
  }
}

/** Returns the option values in `commandArguments`; throws on an invalid combination. */
export function parseOptions(commandArguments) {
  const options = parseValues(commandArguments);
  const isImport = ['import', 'credit', 'cues'].some((name) => name in options);
  if (!isImport) return options;

  const missingNames = REQUIRED_IMPORT_OPTIONS.filter((name) => !options[name]?.trim());
  if (missingNames.length > 0) {
    throw createUsageError(`Importing a recording requires --${missingNames.join(', --')}`);
  }
  if (options['dry-run']) throw createUsageError('--dry-run cannot be combined with --import');
  return options;
}
