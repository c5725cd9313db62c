import { TOUR_FORMAT_VERSION } from '@sacbe/pack-format';

import { getAudioFile, getImageFile } from './outputFiles.js';

function createStation(site, translation, station) {
  const { lang } = translation;
  const { text } = station;
  return {
    id: station.id,
    siteId: site.id,
    order: station.order,
    lat: station.lat,
    lng: station.lng,
    triggerRadiusM: station.triggerRadiusM,
    landmarkId: station.landmark,
    titles: { [lang]: text.title },
    photos: station.photos.map((photo) => getImageFile(site, photo.file).packPath),
    photoDetails: station.photos.map((photo) => ({
      caption: text.captions[photo.file],
      credit: photo.credit ?? translation.text.imageCredit,
      kind: photo.kind,
    })),
    stationId: station.id,
    lang,
    audioFile: getAudioFile(site, lang, station).packPath,
    // Rounded up, so that the last cue ends inside the integer duration.
    durationSec: Math.ceil(station.audio.durationSec),
    transcript: station.cues,
    narration: station.cues.length === 0 ? text.narration : undefined,
    background: text.background,
    architecture: text.architecture,
    significance: text.significance,
    facts: text.facts,
    sourceIds: station.sources,
  };
}

/** Returns the `tour.json` document of one `translation` of `site`. */
export function createTour(site, translation) {
  const { text, stations } = translation;
  const getImagePath = (imageName) => getImageFile(site, imageName).packPath;
  return {
    formatVersion: TOUR_FORMAT_VERSION,
    siteName: text.name,
    region: text.region,
    tagline: text.tagline,
    description: text.description,
    visitTips: text.visitTips,
    coverImage: getImagePath(site.coverImage),
    planImage: getImagePath(site.planImage),
    previewImages: site.previewImages.map(getImagePath),
    bounds: site.bounds,
    route: site.route,
    landmarks: site.landmarks.map((landmark) => ({
      ...landmark,
      name: text.landmarks[landmark.id],
    })),
    sources: site.sources,
    credits: [...new Set([...text.credits, ...stations.map((station) => station.audioCredit)])],
    stations: stations.map((station) => createStation(site, translation, station)),
  };
}
