import { Platform } from 'react-native';

import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';
import createExpoConfig from '../../app.config';
import appJson from '../../app.json';

/** Returns the config that the app reads in a build made with the environment variables `env`. */
function readBuildConfig({ env = {}, hostUri }) {
  const replacedEnv = jest.replaceProperty(process, 'env', env);
  const expoConfig = createExpoConfig({ config: appJson.expo });
  replacedEnv.restore();

  const device = installNativeMocks();
  Object.assign(device.system.state.expoConfig, expoConfig, { hostUri });
  return device.createAdapters().config;
}

describe('config', () => {
  const METRO_HOST_URI = '192.168.1.20:8081';
  const CATALOGUE_URL = 'https://example.org/catalogue.json';

  it('holds the settings of a release build', () => {
    const env = { NODE_ENV: 'production', CATALOGUE_URL, FEEDBACK_EMAIL: 'team@example.org' };

    expect(readBuildConfig({ env })).toEqual({
      appVersion: appJson.expo.version,
      catalogueUrl: CATALOGUE_URL,
      feedbackEmail: 'team@example.org',
      hasGoogleMapsKey: false,
    });
  });

  it.each([
    [METRO_HOST_URI, 'http://192.168.1.20:4000/catalogue.json'],
    ['laptop.local', 'http://laptop.local:4000/catalogue.json'],
    ['[fd00::20]:8081', 'http://[fd00::20]:4000/catalogue.json'],
  ])('derives the default catalogueUrl from hostUri=%s', (hostUri, expectedUrl) => {
    const config = readBuildConfig({ env: { CATALOGUE_URL: '' }, hostUri });

    expect(config.catalogueUrl).toBe(expectedUrl);
  });

  it('prefers CATALOGUE_URL to the Metro host', () => {
    const config = readBuildConfig({ env: { CATALOGUE_URL }, hostUri: METRO_HOST_URI });

    expect(config.catalogueUrl).toBe(CATALOGUE_URL);
  });

  it('throws when there is no source for catalogueUrl', () => {
    expect(() => readBuildConfig({})).toThrow('CATALOGUE_URL was not set');
  });

  it.each([
    ['GOOGLE_MAPS_ANDROID_API_KEY', 'android'],
    ['GOOGLE_MAPS_IOS_API_KEY', 'ios'],
  ])('counts %s as a key on %s only', (name, platform) => {
    const config = readBuildConfig({ env: { [name]: 'key' }, hostUri: METRO_HOST_URI });

    expect(config.hasGoogleMapsKey).toBe(Platform.OS === platform);
  });
});
