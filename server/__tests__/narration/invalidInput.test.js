import { createNarrationFixture } from './narrationFixture.js';

let fixture;

beforeEach(() => {
  fixture = createNarrationFixture();
  fixture.writeNarration('A cove.', { station: 'cove' });
});

afterEach(() => fixture.removeFiles());

it('renders no track while a later one holds digits', () => {
  fixture.writeNarration('Ships came in 1518.');

  expect(() => fixture.runCommand()).toThrow('wall.yaml: field=narration: "1518" needs a spoken');

  expect(fixture.listAudioFiles()).toEqual([]);
});

it('reports every number without a spoken form at once', () => {
  fixture.writeNarration('Ships came in 1518.\nStephens came in 1842.');

  expect(() => fixture.runCommand()).toThrow(/"1518".*\n.*"1842"/);
});

it('names the key of a pronunciation that is not text', () => {
  fixture.writePronunciations({ Zama: null });

  expect(() => fixture.runCommand()).toThrow('pronunciation.yaml: field=Zama');
});

it('rejects a filter that matches no station', () => {
  expect(() => fixture.runCommand('--station', 'cave')).toThrow(/No file matches .*cave\.yaml/);
});

it('does not replace audio that has no metadata', () => {
  fixture.writeFile('content/tulum/en/audio/cove.m4a', 'a recording');

  expect(() => fixture.runCommand()).toThrow('cove.m4a: has no metadata');
});

it('does not replace audio whose metadata is invalid', () => {
  fixture.writeFile('content/tulum/en/audio/cove.m4a', 'a recording');
  fixture.writeFile('content/tulum/en/audio/cove.json', '{ "origin": "recor');

  expect(() => fixture.runCommand()).toThrow('cove.json: invalid syntax');
});

it('rejects a sentence for which the engine writes no audio', () => {
  fixture.programs['RHVoice-test'] = () => {};

  expect(() => fixture.runCommand()).toThrow('produced silence for "A cove."');
});

it('rejects a voice that is not installed', () => {
  fixture.writeNarration('Uma muralha.', { lang: 'pt' });

  expect(() => fixture.runCommand()).toThrow(/Leticia-F123.*voice data not found/);
});

describe('the Polish voice', () => {
  beforeEach(() => {
    fixture.writeNarration('To jest mur.', { lang: 'pl' });
    fixture.writeFile('polish/voices/natan/voice.info', '');
  });

  it('is rejected without a licence file, as in Debian 12', () => {
    expect(() => fixture.runCommand('--lang', 'pl')).toThrow('set RHVOICE_POLISH_DATA_PATH');
  });

  it('is rejected under a non-commercial licence', () => {
    fixture.writeFile('polish/voices/natan/LICENSE', 'CC BY-NC-ND 4.0');

    expect(() => fixture.runCommand('--lang', 'pl')).toThrow('expected CC0 1.0');
  });

  it('is accepted under CC0', () => {
    fixture.writeFile('polish/voices/natan/LICENSE', 'CC0 1.0 Universal');

    fixture.runCommand('--lang', 'pl');

    expect(fixture.spokenTexts).toEqual(['To jest mur.']);
  });
});
