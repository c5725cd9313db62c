/** Returns the site's pack in `lang`, else its most recently installed pack, else null. */
export function selectInstalledPack(installedPacks, siteId, lang) {
  const sitePacks = Object.values(installedPacks)
    .filter((pack) => pack.siteId === siteId)
    .sort((first, second) => second.completedAt - first.completedAt);
  return sitePacks.find((pack) => pack.lang === lang) ?? sitePacks[0] ?? null;
}
