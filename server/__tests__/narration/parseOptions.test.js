import { parseOptions } from '../../src/narration/parseOptions.js';

it.each([
  ['--language en', "Unknown option '--language'"],
  ['--import take.wav --site tulum', 'requires --lang, --station, --credit'],
  ['--cues take.vtt', 'requires --import'],
  [
    '--import a.wav --site tulum --lang en --station wall --credit A --dry-run',
    'cannot be combined',
  ],
])('rejects %s', (commandLine, expectedMessage) => {
  expect(() => parseOptions(commandLine.split(' '))).toThrow(expectedMessage);
});
