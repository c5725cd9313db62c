import { createFixtureContent } from '../support/fixtureContent.js';

let content;

beforeEach(() => {
  content = createFixtureContent();
});

afterEach(() => content.removeFiles());

const createProblem = (file, field, message) => ({
  file,
  field,
  message: expect.stringContaining(message),
});

// Each case is [text, replacement, expectedField, expectedMessage].
const INVALID_EDITS = {
  'site.yaml': [
    ['status: available', 'status: open', 'status', '"coming_soon"'],
    ['planImage: plan.png', '', 'planImage', 'required when status=available'],
    ['cover.webp', 'Cover.webp', 'coverImage', 'missing file images/Cover.webp'],
    ['n: 20.002, s: 20,', 'n: 20, s: 20.002,', 'bounds', 'n > s'],
    ['n: 20.002,', 'n: 20.002, north: 21,', 'bounds.north', 'unknown field'],
    ['lat: 20.0005', 'lat: 20.5', 'route.0.lat', 'outside the bounds'],
    ['lat: 20.0017', 'lat: 20.17', 'landmarks.temple.lat', 'outside the bounds'],
    ['lat: 20.0017', 'lat: 20,0017', 'landmarks.temple.17', 'unknown field'],
  ],
  'stations.yaml': [
    ['lng: -88.0015', 'lng: 88.0015', 'gate.lng', 'expected -88.002 to -88, received 88.0015'],
    ['lat: 20.0005', 'lat: 20,0005', 'gate.lat', 'Expected number'],
    ['triggerRadiusM: 30', 'triggerRadiusM: 9', 'plaza.triggerRadiusM', '>=10'],
    ['triggerRadiusM: 30', 'triggerRadiusM: 81', 'plaza.triggerRadiusM', '<=80'],
    ['triggerRadiusM: 30', 'triggerRadius: 30', 'plaza.triggerRadius', 'unknown field'],
    ['order: 2', 'order: 1', 'plaza.order', 'duplicate order=1, first used by gate'],
    [/20.001\n {2}lng: -88.001\n/, '20.0007\n  lng: -88.0015\n', 'plaza', '22 m from station gate'],
    ['landmark: temple', 'landmark: tower', 'temple.landmark', 'no landmark with id=tower'],
    ['[sample-survey]', '[other]', 'gate.sources', 'no source with id=other'],
  ],
  'es/site.yaml': [
    ['name: Ruinas de Ejemplo', '', 'name', 'missing field'],
    ['name: Ruinas de Ejemplo', 'name:', 'name', 'missing text'],
    ['temple: Templo', '', 'landmarks.temple', 'missing translation'],
    ['imageCredit: Ilustración', '', 'imageCredit', 'missing field'],
    ['  temple: Templo', '\ttemple: Templo', undefined, 'at line 10, column 1'],
    ['region:', 'name:', undefined, 'keys must be unique at line 2'],
  ],
  'en/stations/gate.yaml': [
    ['This is the gate.', 'This is a gate.', 'narration', 'the audio is older than this text'],
    ['The first fact.', 'Note: a fact.', 'facts.0', 'quote text'],
    [/captions:.*/s, '', 'captions.gate-today.webp', 'missing translation'],
    ['captions:', 'captions:\n  other.webp: Other.', 'captions.other.webp', 'unknown field'],
  ],
  'en/audio/gate.json': [
    ['"endSec": 3.8', '"endSec": 4.2', 'cues.1', 'endSec <= 4'],
    ['"startSec": 2', '"startSec": 3.9', 'cues.1', 'received 3.9 to 3.8'],
  ],
};

describe.each(Object.entries(INVALID_EDITS))('%s', (file, cases) => {
  it.each(cases)('refuses %p changed to %j', async (text, replacement, field, message) => {
    content.replaceText(file, text, replacement);

    expect(await content.listProblems()).toEqual([createProblem(file, field, message)]);
  });
});

it.each([10, 80])('accepts triggerRadiusM=%d', async (radiusM) => {
  content.replaceText('stations.yaml', 'triggerRadiusM: 30', `triggerRadiusM: ${radiusM}`);

  expect(await content.listProblems()).toEqual([]);
});

it.each([
  'site.yaml',
  'stations.yaml',
  'sources.yaml',
  'es/site.yaml',
  'es/stations/plaza.yaml',
  'es/audio/plaza.m4a',
  'es/audio/plaza.json',
])('reports a missing %s', async (file) => {
  content.removePath(file);

  expect(await content.listProblems()).toEqual([{ file, message: 'missing file' }]);
});

it.each([
  ['en/audio/gate.m4a', 'expected complete AAC audio'],
  ['images/gate-today.webp', 'unreadable image'],
  ['images/plan.png', 'unreadable image'],
])('reports a truncated %s', async (file, message) => {
  const bytes = content.readFile(file);
  content.writeFile(file, bytes.subarray(0, bytes.length / 2));

  expect(await content.listProblems()).toEqual([createProblem(file, undefined, message)]);
});

it('reports text that is not UTF-8', async () => {
  const file = 'es/site.yaml';
  content.writeFile(file, Buffer.from(content.readFile(file).toString(), 'latin1'));

  expect(await content.listProblems()).toEqual([createProblem(file, undefined, 'UTF-8')]);
});

it.each([
  ['es', 'spanish', 'unknown directory'],
  ['en/stations/gate.yaml', 'en/stations/tower.yaml', 'unknown file'],
])('reports a copy of %s named %s', async (source, file, message) => {
  content.copyPath(source, file);

  expect(await content.listProblems()).toEqual([createProblem(file, undefined, message)]);
});

it('reports an available site without a pack', async () => {
  content.removePath('en/stations');
  content.removePath('es/stations');

  expect(await content.listProblems()).toEqual([createProblem('site.yaml', 'status', 'stations/')]);
});

it('reports two sites with one order', async () => {
  content.copyPath('.', '../second-site');

  expect(await content.listProblems()).toEqual([
    createProblem('../second-site/site.yaml', 'order', 'duplicate order=100'),
  ]);
});

it('reports every problem in one build', async () => {
  content.replaceText('stations.yaml', 'triggerRadiusM: 30', 'triggerRadiusM: 5\n  a: 1\n  b: 2');
  content.replaceText('stations.yaml', 'order: 3', 'order: 1');
  content.replaceText('en/stations/gate.yaml', 'title:', 'titel:');
  content.removePath('es/audio/plaza.m4a');

  const { message } = await content.build().catch((error) => error);

  expect(message.split('\n')).toEqual([
    expect.stringContaining('gate.yaml: field=title: missing field'),
    expect.stringContaining('gate.yaml: field=titel: unknown field'),
    expect.stringContaining('plaza.m4a: missing file'),
    expect.stringContaining('stations.yaml: field=plaza.triggerRadiusM'),
    expect.stringContaining('stations.yaml: field=plaza.a: unknown field'),
    expect.stringContaining('stations.yaml: field=plaza.b: unknown field'),
    expect.stringContaining('stations.yaml: field=temple.order: duplicate order=1'),
  ]);
});
