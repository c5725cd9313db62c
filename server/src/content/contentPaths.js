import path from 'node:path';

/** Returns the paths of one station's files in `languageDirectory` (`content/<site>/<lang>`). */
export function getStationPaths(languageDirectory, stationId) {
  return {
    textPath: path.join(languageDirectory, 'stations', `${stationId}.yaml`),
    audioPath: path.join(languageDirectory, 'audio', `${stationId}.m4a`),
    audioMetadataPath: path.join(languageDirectory, 'audio', `${stationId}.json`),
  };
}
