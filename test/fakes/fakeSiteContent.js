import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeRouteLengthM, LANGUAGE_CODES, TOUR_FORMAT_VERSION } from '@sacbe/pack-format';
import { parse as parseYaml } from 'yaml';

import { createContent } from './fakeFileContent';

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');
const DURATION_SEC = 100;
const CUE_DURATION_SEC = 25;
const AUDIO_SIZE_BYTES = 600_000;
const IMAGE_SIZE_BYTES = 70_000;
const PHOTO_KINDS = ['today', 'detail'];
const PREVIEW_IMAGES = ['images/welcome-today.webp', 'images/wall-today.webp'];

/** Site names by site id and language. Other languages use the English name. */
export const SITE_NAMES = {
  tulum: { en: 'Tulum', de: 'Ruinen von Tulum', ja: 'トゥルム', ru: 'Тулум', zh: '图卢姆' },
  'chichen-itza': { en: 'Chichén Itzá', de: 'Ruinen von Chichén Itzá' },
  coba: { en: 'Cobá', de: 'Ruinen von Cobá' },
  'ek-balam': { en: 'Ek Balam', de: 'Ruinen von Ek Balam' },
  uxmal: { en: 'Uxmal', de: 'Ruinen von Uxmal' },
  palenque: { en: 'Palenque', de: 'Ruinen von Palenque' },
  calakmul: { en: 'Calakmul', de: 'Ruinen von Calakmul' },
};

const readTulumYaml = (name) =>
  parseYaml(readFileSync(path.join(CONTENT_DIRECTORY, 'tulum', `${name}.yaml`), 'utf8'));

// Every fake tour has the real geometry and English titles of Tulum.
const { bounds, centre, landmarks, route } = readTulumYaml('site');
const landmarkNames = readTulumYaml('en/site').landmarks;
const tulumStations = readTulumYaml('stations').map((station) => ({
  ...station,
  title: readTulumYaml(`en/stations/${station.id}`).title,
}));

/** Returns `text` for English, and for example "El Castillo (fr)" for another language. */
const localizeText = (text, lang) => (lang === 'en' ? text : `${text} (${lang})`);

function createSiteText(siteId, lang) {
  const names = SITE_NAMES[siteId] ?? { en: siteId };
  return {
    siteName: names[lang] ?? names.en,
    region: localizeText('Yucatán Peninsula, Mexico', lang),
    tagline: localizeText(`Tagline of ${names.en}`, lang),
    description: localizeText(`Description of ${names.en}`, lang),
  };
}

/** An `index` beyond the real stations repeats them under new ids. */
function createStation(index, lang) {
  const { lat, lng, triggerRadiusM, landmark, title, ...station } =
    tulumStations[index % tulumStations.length];
  const id = index < tulumStations.length ? station.id : `${station.id}-${index}`;
  const createText = (label) => localizeText(`${label} of ${title}`, lang);
  return {
    id,
    order: index + 1,
    lat,
    lng,
    triggerRadiusM,
    landmarkId: landmark,
    lang,
    titles: { [lang]: localizeText(title, lang) },
    photos: PHOTO_KINDS.map((kind) => `images/${id}-${kind}.webp`),
    photoDetails: PHOTO_KINDS.map((kind, photoIndex) => ({
      caption: createText(`Caption ${photoIndex + 1}`),
      credit: 'Illustration',
      kind,
    })),
    audioFile: `audio/${id}.m4a`,
    durationSec: DURATION_SEC,
    transcript: Array.from({ length: DURATION_SEC / CUE_DURATION_SEC }, (_, cueIndex) => ({
      startSec: cueIndex * CUE_DURATION_SEC,
      endSec: (cueIndex + 1) * CUE_DURATION_SEC,
      text: createText(`Sentence ${cueIndex + 1}`),
    })),
    background: createText('Background'),
    architecture: createText('Architecture'),
    significance: createText('Significance'),
    facts: [createText('Fact 1'), createText('Fact 2')],
    sourceIds: ['stephens-1843'],
  };
}

/** Returns a `tour.json` document. */
export function createTourDocument({ siteId, lang, stationCount = tulumStations.length }) {
  return {
    formatVersion: TOUR_FORMAT_VERSION,
    ...createSiteText(siteId, lang),
    visitTips: [localizeText('Bring water.', lang)],
    coverImage: 'images/cover.webp',
    planImage: 'images/plan.png',
    previewImages: [...PREVIEW_IMAGES],
    bounds: { ...bounds },
    route: route.map((point) => ({ ...point })),
    landmarks: landmarks.map((landmark) => ({
      ...landmark,
      name: localizeText(landmarkNames[landmark.id], lang),
    })),
    sources: [{ id: 'stephens-1843', title: 'Incidents of Travel in Yucatan' }],
    credits: [localizeText('The stories are spoken by synthetic voices.', lang)],
    stations: Array.from({ length: stationCount }, (_, index) => createStation(index, lang)),
  };
}

/**
 * Returns the content of a tour's media files by path. Images are the same in every language and
 * version. Audio differs by language, and the first station's audio also by version.
 */
export function createMediaContents({ siteId, lang, version, tourDocument }) {
  const { coverImage, planImage, previewImages, stations } = tourDocument;
  const createImageEntry = (imagePath) => [
    imagePath,
    createContent(`${siteId} ${imagePath}`, IMAGE_SIZE_BYTES),
  ];
  const stationEntries = stations.flatMap(({ audioFile, photos }, index) => {
    const audioBody = `${siteId} ${audioFile} ${lang} v${index === 0 ? version : 1}`;
    return [
      [audioFile, createContent(audioBody, AUDIO_SIZE_BYTES)],
      ...photos.map(createImageEntry),
    ];
  });
  return new Map([
    ...stationEntries,
    ...[coverImage, planImage, ...previewImages].map(createImageEntry),
  ]);
}

/** Returns a catalogue entry. A site with no `packs` is coming soon. */
export function createCatalogueSite(siteId, packs) {
  const createTranslations = (field) =>
    Object.fromEntries(LANGUAGE_CODES.map((lang) => [lang, createSiteText(siteId, lang)[field]]));
  const site = {
    id: siteId,
    slug: siteId,
    status: 'coming_soon',
    names: createTranslations('siteName'),
    regions: createTranslations('region'),
    taglines: createTranslations('tagline'),
    descriptions: createTranslations('description'),
    coverImage: `${siteId}/images/cover.webp`,
    centre,
    bounds,
    packs,
  };
  if (Object.keys(packs).length === 0) return site;
  return {
    ...site,
    status: 'available',
    planImage: `${siteId}/images/plan.png`,
    previewImages: PREVIEW_IMAGES.map((imagePath) => `${siteId}/${imagePath}`),
    stationCount: tulumStations.length,
    routeLengthM: Math.round(computeRouteLengthM(route)),
  };
}
