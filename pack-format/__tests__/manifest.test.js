import { parseManifest } from '../index.js';

const MANIFEST_URL = 'https://example.com/s1/de/manifest.json';

const createFile = (overrides) => ({ path: 'a.m4a', url: 'a.m4a', sizeBytes: 10, ...overrides });
const createFiles = (fileCount) =>
  Array.from({ length: fileCount }, (_, index) => createFile({ path: `${index}.m4a` }));
const tourFile = createFile({ path: 'tour.json' });
const parseFiles = (files) => parseManifest({ files }, MANIFEST_URL).files;

it('resolves a URL against the manifest', () => {
  const [file] = parseFiles([createFile({ url: '../images/a.webp' }), tourFile]);

  expect(file.url).toBe('https://example.com/s1/images/a.webp');
});

it('converts md5 to lower case', () => {
  const [file] = parseFiles([{ ...tourFile, md5: 'AB'.repeat(16) }]);

  expect(file.md5).toBe('ab'.repeat(16));
});

it.each(['../a', 'audio/../../a', '/a', 'audio//a', 'audio\\a', '.hidden', 'a%2Fb', 'C:a', ''])(
  'refuses path=%j',
  (path) => {
    expect(() => parseFiles([createFile({ path }), tourFile])).toThrow('field=files.0.path');
  },
);

it.each([
  ['url', 'file:///a.m4a'],
  ['url', 'https://'],
  ['url', ''],
  ['sizeBytes', -1],
  ['sizeBytes', 1.5],
  ['md5', 'abc'],
])('refuses %s=%j', (field, value) => {
  const files = [createFile({ [field]: value }), tourFile];

  expect(() => parseFiles(files)).toThrow(`field=files.0.${field}`);
});

it('refuses two paths that differ only in case', () => {
  const files = [tourFile, createFile({ path: 'a.m4a' }), createFile({ path: 'A.m4a' })];

  expect(() => parseFiles(files)).toThrow('duplicate path');
});

it('accepts 5,000 files', () => {
  expect(parseFiles([tourFile, ...createFiles(4999)])).toHaveLength(5000);
});

it('refuses 5,001 files', () => {
  expect(() => parseFiles([tourFile, ...createFiles(5000)])).toThrow('at most 5000 files');
});

it('refuses a pack over 2 GB', () => {
  const files = [tourFile, createFile({ sizeBytes: 2_000_000_000 })];

  expect(() => parseFiles(files)).toThrow('total sizeBytes of at most 2000000000');
});

it('refuses a pack without tour.json', () => {
  expect(() => parseFiles([createFile()])).toThrow('expected path=tour.json');
});

it('refuses a tour.json over 5 MB', () => {
  expect(() => parseFiles([{ ...tourFile, sizeBytes: 5_000_001 }])).toThrow('at most 5000000');
});
