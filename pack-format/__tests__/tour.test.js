import { parseTour } from '../index.js';

const createStation = (overrides) => ({
  id: 'gate',
  order: 1,
  lat: 20.5,
  lng: -87.5,
  lang: 'en',
  titles: { en: 'The Gate' },
  photos: [],
  audioFile: 'audio/gate.m4a',
  durationSec: 90,
  background: '',
  architecture: '',
  significance: '',
  facts: [],
  ...overrides,
});
const createTour = (overrides) => ({
  formatVersion: 1,
  siteName: 'Sample Ruins',
  coverImage: 'cover.webp',
  planImage: 'plan.png',
  bounds: { n: 21, s: 20, e: -87, w: -88 },
  stations: [createStation()],
  ...overrides,
});
const parseStations = (...stations) => parseTour(createTour({ stations })).stations;

it('defaults the optional lists to empty', () => {
  expect(parseTour(createTour())).toMatchObject({ route: [], landmarks: [], credits: [] });
});

it('defaults triggerRadiusM to 25', () => {
  expect(parseStations(createStation())[0].triggerRadiusM).toBe(25);
});

it('sorts the stations by order', () => {
  const stations = parseStations(createStation({ id: 'plaza', order: 2 }), createStation());

  expect(stations.map((station) => station.id)).toEqual(['gate', 'plaza']);
});

it('drops an unknown photo kind', () => {
  const photoDetails = [{ caption: 'From above', credit: 'Illustration', kind: 'aerial' }];

  const [station] = parseStations(createStation({ photoDetails }));

  expect(station.photoDetails[0].kind).toBeNull();
});

it.each([
  ['formatVersion', 2],
  ['planImage', '../plan.png'],
  ['bounds', { n: 20, s: 21, e: -87, w: -88 }],
  ['stations', []],
])('refuses a tour with %s=%j', (field, value) => {
  expect(() => parseTour(createTour({ [field]: value }))).toThrow(`tour.json: field=${field}`);
});

it.each([
  ['triggerRadiusM', 9],
  ['triggerRadiusM', 81],
  ['durationSec', 0],
  ['audioFile', '/gate.m4a'],
  ['lng', 181],
])('refuses a station with %s=%j', (field, value) => {
  expect(() => parseStations(createStation({ [field]: value }))).toThrow(`stations.0.${field}`);
});

it('refuses a station without a title in its language', () => {
  expect(() => parseStations(createStation({ lang: 'de' }))).toThrow('entry for lang in titles');
});

it('refuses two stations with one id', () => {
  expect(() => parseStations(createStation(), createStation({ order: 2 }))).toThrow('duplicate id');
});
