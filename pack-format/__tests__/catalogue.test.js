import { PackFormatError, parseCatalogue } from '../index.js';

const CATALOGUE_URL = 'https://example.com/guide/catalogue.json';

const pack = { version: 2, sizeBytes: 48211000, manifestUrl: 'https://host/s1/de/manifest.json' };
const createSite = (overrides) => ({
  id: 's1',
  slug: 'clifftop',
  status: 'available',
  packs: { de: pack },
  ...overrides,
});
const parseSites = (...sites) => parseCatalogue({ version: 3, sites }, CATALOGUE_URL).sites;

it('accepts a site with only the required fields', () => {
  expect(parseSites(createSite())).toMatchObject([{ id: 's1', names: {}, packs: { de: pack } }]);
});

it('accepts a catalogue without sites', () => {
  expect(parseSites()).toEqual([]);
});

it.each([
  ['images/cover.webp', 'https://example.com/guide/images/cover.webp'],
  ['/cover.webp', 'https://example.com/cover.webp'],
  ['http://example.org/cover.webp', 'http://example.org/cover.webp'],
])('resolves the URL %s', (coverImage, expectedUrl) => {
  expect(parseSites(createSite({ coverImage }))[0].coverImage).toBe(expectedUrl);
});

it('ignores an unknown field', () => {
  expect(parseSites(createSite({ openingHours: '8-17' }))).toEqual(parseSites(createSite()));
});

it('ignores an unknown language', () => {
  const [site] = parseSites(createSite({ names: { de: 'Tulum', ko: '툴룸' } }));

  expect(site.names).toEqual({ de: 'Tulum' });
});

it.each([
  { id: '../s2' },
  { id: '__proto__' },
  { id: 'constructor' },
  { id: 's2', status: 'closed' },
  { id: 's2', coverImage: 'file:///cover.webp' },
  { id: 's2', centre: { lat: 91, lng: 0 } },
  { id: 's2', packs: { de: { ...pack, sizeBytes: -1 } } },
])('skips a site with %j', (overrides) => {
  expect(parseSites(createSite(overrides), createSite())).toMatchObject([{ id: 's1' }]);
});

it('keeps the first of two sites with one id', () => {
  const sites = parseSites(createSite(), createSite({ slug: 'repeated' }));

  expect(sites).toMatchObject([{ slug: 'clifftop' }]);
});

it('names the field when every site is invalid', () => {
  expect(() => parseSites(createSite({ status: 'closed' }))).toThrow('field=0.status');
});

it.each([null, '<html>', {}, { version: 1 }, { version: '1', sites: [] }])(
  'refuses the document %j',
  (input) => {
    expect(() => parseCatalogue(input, CATALOGUE_URL)).toThrow(PackFormatError);
  },
);
