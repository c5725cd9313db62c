/**
 * Builds the Tour that screens and controllers read from a validated `tour.json`.
 * `resolveFile(path)` returns `{ uri, md5 }`, and is called for every file that the tour names.
 */
export function createTour({ pack, tourDocument, resolveFile }) {
  const { siteId, lang, packVersion, directory } = pack;
  const { formatVersion, coverImage, planImage, previewImages, stations, ...siteFields } =
    tourDocument;
  const getUri = (path) => resolveFile(path).uri;

  function createPhoto(path, details) {
    return { uri: getUri(path), caption: '', credit: '', kind: null, ...details };
  }

  function createStation(station) {
    const { lang: titleLang, titles, photos, photoDetails, audioFile, ...stationFields } = station;
    const audio = resolveFile(audioFile);
    return {
      ...stationFields,
      title: titles[titleLang],
      photos:
        photos.length > 0
          ? photos.map((path, index) => createPhoto(path, photoDetails[index]))
          : [createPhoto(coverImage)],
      audioUri: audio.uri,
      audioId: audio.md5 ?? `${lang}/${packVersion}/${audioFile}`,
    };
  }

  return {
    ...siteFields,
    siteId,
    lang,
    packVersion,
    directory,
    coverUri: getUri(coverImage),
    planUri: getUri(planImage),
    previewUris: previewImages.map(getUri),
    stations: stations.map(createStation),
  };
}
