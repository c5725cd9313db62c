import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 4000;

// On a phone, localhost is the phone. The host that serves the bundle is known to be reachable.
function getDevelopmentCatalogueUrl(hostUri) {
  if (!hostUri) {
    throw new Error('CATALOGUE_URL was not set for this build, and there is no Metro host to use');
  }
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}/catalogue.json`;
}

/** Returns the settings that app.config.js recorded for this build. */
export function readConfig() {
  const { version, hostUri, extra } = Constants.expoConfig;
  return {
    appVersion: version,
    catalogueUrl: extra.catalogueUrl || getDevelopmentCatalogueUrl(hostUri),
    feedbackEmail: extra.feedbackEmail,
    hasGoogleMapsKey: extra.hasGoogleMapsKey[Platform.OS],
  };
}
