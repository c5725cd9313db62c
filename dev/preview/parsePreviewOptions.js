import { SERVER_PORT } from '../processes';

/** Returns `fontScale`, or throws unless it is a positive number. */
export function validateFontScale(fontScale) {
  if (!Number.isFinite(fontScale) || fontScale <= 0) {
    throw new Error(`fontScale must be a positive number, received ${fontScale}`);
  }
  return fontScale;
}

/** Reads `catalogueUrl`, `controls=hidden`, `insets=phone` and `fontScale` from the query. */
export function parsePreviewOptions(pageUrl) {
  const { hostname, searchParams } = new URL(pageUrl);
  const defaultCatalogueUrl = `http://${hostname}:${SERVER_PORT}/catalogue.json`;
  return {
    catalogueUrl: searchParams.get('catalogueUrl') ?? defaultCatalogueUrl,
    hasControlPanel: searchParams.get('controls') !== 'hidden',
    hasPhoneInsets: searchParams.get('insets') === 'phone',
    fontScale: validateFontScale(Number(searchParams.get('fontScale') ?? 1)),
  };
}
