import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

const IMPERIAL_SYSTEMS = ['us', 'uk'];

/** Creates the adapter that reads the device's preferences and opens its Settings app. */
export function createSystemSettingsAdapter() {
  return {
    getLanguageCodes: () =>
      getLocales()
        .map((locale) => locale.languageCode)
        .filter(Boolean),

    getMeasurementSystem() {
      const [{ measurementSystem }] = getLocales();
      return IMPERIAL_SYSTEMS.includes(measurementSystem) ? 'imperial' : 'metric';
    },

    openAppSettings: () => Linking.openSettings(),

    // iOS has no public link to the Location Services switch.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
