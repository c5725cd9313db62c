import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LANGUAGE_CODES } from '@sacbe/pack-format';

import { buildContent } from '../src/build/buildContent.js';
import { readBuiltPack } from './support/readBuiltPack.js';

const contentDirectory = path.join(__dirname, '../../content');
const SITE_IDS = ['tulum', 'chichen-itza', 'coba', 'ek-balam', 'uxmal', 'palenque', 'calakmul'];

let outputDirectory;
let build;

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'sacbe-dist-'));
  build = await buildContent({ contentDirectory, outputDirectory });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const readTulumPack = (lang) => readBuiltPack(outputDirectory, 'tulum', lang);

it('has a current pack-versions.json, which `npm run content:release` writes', () => {
  expect(build.changedKeys).toEqual([]);
});

it.each(LANGUAGE_CODES)('describes the first seven sites in %s', (lang) => {
  const describedSites = build.catalogue.sites.filter((site) => site.descriptions[lang]);

  expect(describedSites.map((site) => site.id)).toEqual(expect.arrayContaining(SITE_IDS));
});

it('keeps the images of Tulum, the plan included, within 4 MB', () => {
  const imageBytes = readTulumPack('en')
    .manifest.files.filter((file) => file.path.startsWith('images/'))
    .reduce((total, file) => total + file.sizeBytes, 0);

  expect(imageBytes).toBeLessThanOrEqual(4_000_000);
});

describe.each(LANGUAGE_CODES)('the Tulum pack in %s', (lang) => {
  it('has 16 distinct tracks', () => {
    const tracks = readTulumPack(lang).manifest.files.filter((file) => file.path.endsWith('.m4a'));

    expect(new Set(tracks.map((file) => file.md5)).size).toBe(16);
  });

  it('lasts at least 24 minutes', () => {
    expect(readTulumPack(lang).entry.durationSec).toBeGreaterThanOrEqual(24 * 60);
  });

  it('has every cue inside its track', () => {
    const invalidCues = readTulumPack(lang).tour.stations.flatMap((station) =>
      station.transcript.filter((cue) => cue.startSec < 0 || cue.endSec > station.durationSec),
    );

    expect(invalidCues).toEqual([]);
  });

  it('is at most 14 MB', () => {
    expect(readTulumPack(lang).entry.sizeBytes).toBeLessThanOrEqual(14_000_000);
  });
});
