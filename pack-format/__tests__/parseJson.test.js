import { PackFormatError, parseJson } from '../index.js';

it('decodes JSON after a byte-order mark', () => {
  expect(parseJson('catalogue', '\uFEFF{"version":1}')).toEqual({ version: 1 });
});

it.each(['', '{"version":', '<!doctype html>'])('refuses the text %j', (text) => {
  expect(() => parseJson('catalogue', text)).toThrow(PackFormatError);
});
