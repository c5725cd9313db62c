// Intl.Locale is not used: it rejects "en-US@posix", which Chromium reports under the C locale.
const IMPERIAL_REGION_PATTERN = /-(US|GB)\b/;

/** Creates settings read from the browser's language. The control panel is the Settings app. */
export function createSimulatedSystemSettings(panelStore) {
  async function openSettings() {
    panelStore.setState({
      isOpen: true,
      statusMessage: 'The app opened Settings. Change the location permission here.',
    });
  }

  return {
    getLanguageCodes: () => navigator.languages.map((tag) => tag.split('-')[0]),
    getMeasurementSystem: () =>
      IMPERIAL_REGION_PATTERN.test(navigator.language) ? 'imperial' : 'metric',
    openAppSettings: openSettings,
    openLocationSettings: openSettings,
  };
}
