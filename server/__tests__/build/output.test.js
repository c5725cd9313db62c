import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { computeMd5 } from '../../src/content/computeMd5.js';
import { createFixtureContent } from '../support/fixtureContent.js';

let content;

beforeEach(() => {
  content = createFixtureContent();
});

afterEach(() => content.removeFiles());

describe('catalogue', () => {
  it('describes the site', async () => {
    const { catalogue } = await content.build();

    expect(catalogue.sites).toMatchObject([
      {
        id: 'sample-ruins',
        slug: 'sample-ruins',
        status: 'available',
        names: { en: 'Sample Ruins', es: 'Ruinas de Ejemplo' },
        centre: { lat: 20.001, lng: -88.001 },
        stationCount: 3,
        routeLengthM: 153,
        packs: { en: { version: 1, durationSec: 15 }, es: { version: 1, durationSec: 15 } },
      },
    ]);
  });

  it('sorts the sites by order', async () => {
    content.copyPath('.', '../second-site');
    content.replaceText('../second-site/site.yaml', 'order: 100', 'order: 1');

    const { catalogue } = await content.build();

    expect(catalogue.sites.map((site) => site.id)).toEqual(['second-site', 'sample-ruins']);
  });

  it('gives only catalogue text for a language without stations', async () => {
    content.removePath('es/stations');

    const [site] = (await content.build()).catalogue.sites;

    expect(site.names.es).toBe('Ruinas de Ejemplo');
    expect(Object.keys(site.packs)).toEqual(['en']);
  });

  it('publishes no pack for the unfinished tour of a coming-soon site', async () => {
    content.replaceText('site.yaml', 'status: available', 'status: coming_soon');
    content.removePath('en/audio');

    const { catalogue } = await content.build();

    expect(catalogue.sites[0].packs).toEqual({});
  });
});

describe('manifest', () => {
  beforeEach(() => content.build());

  it('lists each file under an unhashed path', () => {
    const paths = content.readPack('en').manifest.files.map((file) => file.path);

    expect(paths).toEqual([
      'tour.json',
      'audio/gate.m4a',
      'audio/plaza.m4a',
      'audio/temple.m4a',
      'images/cover.webp',
      'images/gate-today.webp',
      'images/plan.png',
      'images/plaza-today.webp',
      'images/temple-today.webp',
    ]);
  });

  it('describes the bytes at each URL', () => {
    const { manifest, readFile } = content.readPack('en');

    const expectedFiles = manifest.files
      .map((file) => readFile(file.path))
      .map((bytes) => ({ sizeBytes: bytes.length, md5: computeMd5(bytes) }));

    expect(manifest.files).toMatchObject(expectedFiles);
  });

  it('puts the content hash in each URL', () => {
    const { files } = content.readPack('en').manifest;

    expect(files.filter((file) => !file.url.includes(file.md5.slice(0, 12)))).toEqual([]);
  });

  it('adds up to sizeBytes in the catalogue', () => {
    const { entry, manifest } = content.readPack('en');

    expect(entry.sizeBytes).toBe(manifest.files.reduce((total, file) => total + file.sizeBytes, 0));
  });

  it('shares the images between languages', () => {
    const listImages = (lang) =>
      content.readPack(lang).manifest.files.filter((file) => file.path.startsWith('images/'));

    expect(listImages('es')).toEqual(listImages('en'));
  });
});

describe('tour.json', () => {
  async function buildTour(lang) {
    await content.build();
    return content.readPack(lang).tour;
  }

  it('holds every field of a station', async () => {
    const tour = await buildTour('es');

    expect(tour.stations[2]).toEqual({
      id: 'temple',
      siteId: 'sample-ruins',
      stationId: 'temple',
      lang: 'es',
      order: 3,
      lat: 20.0015,
      lng: -88.0005,
      triggerRadiusM: 25,
      landmarkId: 'temple',
      titles: { es: 'El Templo' },
      photos: ['images/temple-today.webp'],
      photoDetails: [
        { caption: 'Así se ve hoy el templo.', credit: 'Sample Archive, CC0', kind: 'today' },
      ],
      audioFile: 'audio/temple.m4a',
      durationSec: 6,
      transcript: [
        { startSec: 0, endSec: 1.8, text: 'Este es el templo.' },
        { startSec: 2, endSec: 5.8, text: 'Aquí termina el recorrido.' },
      ],
      background: 'Cómo surgió el templo.',
      architecture: 'Cómo se construyó el templo.',
      significance: 'Por qué importa el templo.',
      facts: ['El primer dato.', 'El segundo dato.', 'El tercer dato.'],
      sourceIds: ['sample-survey'],
    });
  });

  it('sorts the stations by order', async () => {
    content.replaceText('stations.yaml', 'order: 1', 'order: 4');

    const tour = await buildTour('en');

    expect(tour.stations.map((station) => station.id)).toEqual(['plaza', 'temple', 'gate']);
  });

  it('translates the landmarks', async () => {
    const tour = await buildTour('es');

    expect(tour.landmarks).toEqual([{ id: 'temple', name: 'Templo', lat: 20.0017, lng: -88.0005 }]);
  });

  it('gives imageCredit to a photo without a credit', async () => {
    const tour = await buildTour('es');

    expect(tour.stations[0].photoDetails[0].credit).toBe('Ilustración');
  });

  it('appends each distinct audio credit to the credits', async () => {
    content.replaceText('en/audio/plaza.json', 'Test tones', 'Studio recording');

    const tour = await buildTour('en');

    expect(tour.credits).toEqual(['This site is invented.', 'Test tones', 'Studio recording']);
  });

  it('holds the narration text of a recording without cues', async () => {
    content.replaceText('en/audio/gate.json', /"cues": \[.*\]/s, '"cues": []');

    const tour = await buildTour('en');

    expect(tour.stations[0].narration).toBe('This is the gate.\n\nWalk on to the plaza.');
  });
});

describe('output directory', () => {
  let previousHashes;

  beforeEach(async () => {
    await content.build();
    previousHashes = content.hashOutput();
  });

  it('is identical after a second build', async () => {
    rmSync(content.outputDirectory, { recursive: true });

    await content.build();

    expect(content.hashOutput()).toEqual(previousHashes);
  });

  it.each([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['decomposed accents', (text) => text.normalize('NFD')],
  ])('is identical for files saved with %s', async (description, convertText) => {
    const files = ['stations.yaml', 'es/site.yaml', 'es/stations/gate.yaml', 'es/audio/gate.json'];
    for (const file of files) {
      content.writeFile(file, convertText(content.readFile(file).toString()));
    }

    await content.build();

    expect(content.hashOutput()).toEqual(previousHashes);
  });

  it('is unchanged after a build of invalid content', async () => {
    content.replaceText('en/site.yaml', 'Sample Ruins', 'Renamed Ruins');
    content.removePath('es/audio/gate.m4a');

    await expect(content.build()).rejects.toThrow('gate.m4a: missing file');

    expect(content.hashOutput()).toEqual(previousHashes);
  });

  it('keeps the previous files when a write fails', async () => {
    content.replaceText('en/site.yaml', 'Sample Ruins', 'Renamed Ruins');
    content.copyPath('en', 'de');
    writeFileSync(path.join(content.outputDirectory, 'sites/sample-ruins/de'), 'not a directory');

    await expect(content.build()).rejects.toMatchObject({ syscall: 'mkdir' });

    expect(content.hashOutput()).toEqual(expect.arrayContaining(previousHashes));
  });

  it('loses the files that a new build replaces', async () => {
    content.replaceText('en/site.yaml', 'Sample Ruins', 'Renamed Ruins');

    await content.build();

    expect(content.hashOutput()).toHaveLength(previousHashes.length);
  });
});
