const assert = require('node:assert/strict');
const { describe, it } = require('node:test');

const { RELEASE_SETTINGS, runExpo } = require('./runExpo');

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

function introspectConfig(env) {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], env));
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, infoPlist: ios.infoPlist, manifest, application: manifest.application[0] };
}

function findAttributes(elements, name) {
  return elements.find((element) => element.$['android:name'] === name)?.$;
}

function listPermissions(manifest, mergeRule) {
  return manifest['uses-permission']
    .filter((element) => element.$['tools:node'] === mergeRule)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

const { config, infoPlist, manifest, application } = introspectConfig(RELEASE_SETTINGS);

describe('Info.plist', () => {
  it('declares only the background modes that a tour uses', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), ['audio', 'location']);
  });

  it('describes only when-in-use location access', () => {
    const locationKeys = Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'));

    assert.deepEqual(locationKeys, ['NSLocationWhenInUseUsageDescription']);
  });

  for (const permission of ['LocationWhenInUse', 'Microphone', 'Motion']) {
    it(`has the app's own ${permission} description`, () => {
      assert.match(infoPlist[`NS${permission}UsageDescription`], /Sacbé/);
    });
  }

  it('has a location prompt in every content language', async () => {
    const { LANGUAGE_CODES } = await import('@sacbe/pack-format');

    const translatedCodes = Object.entries(config.locales)
      .filter(([, locale]) => locale.ios.NSLocationWhenInUseUsageDescription)
      .map(([languageTag]) => new Intl.Locale(languageTag).language);

    assert.deepEqual(translatedCodes, LANGUAGE_CODES);
  });

  it('has no Google Maps key by default', () => {
    assert.equal(infoPlist.GMSApiKey, undefined);
  });
});

describe('AndroidManifest.xml', () => {
  // Introspection omits library manifests, which add ACCESS_NETWORK_STATE.
  it('requests only the permissions that the app uses', () => {
    assert.deepEqual(listPermissions(manifest, undefined), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries add', () => {
    assert.deepEqual(listPermissions(manifest, 'remove'), [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares the media playback service', () => {
    const serviceName = 'expo.modules.audio.service.AudioControlsService';

    const attributes = findAttributes(application.service, serviceName);

    assert.equal(attributes['android:foregroundServiceType'], 'mediaPlayback');
  });

  it('disables backup', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('has no Google Maps key by default', () => {
    assert.equal(findAttributes(application['meta-data'], MAPS_KEY_NAME), undefined);
  });
});

describe('with an Android Google Maps key', () => {
  const build = introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' });

  it('writes the key to the manifest', () => {
    const attributes = findAttributes(build.application['meta-data'], MAPS_KEY_NAME);

    assert.equal(attributes['android:value'], 'android-key');
  });

  it('reports a key for Android only', () => {
    assert.deepEqual(build.config.extra.hasGoogleMapsKey, { android: true, ios: false });
  });
});

describe('with an iOS Google Maps key', () => {
  const build = introspectConfig({ GOOGLE_MAPS_IOS_API_KEY: 'ios-key' });

  it('writes the key to Info.plist', () => {
    assert.equal(build.infoPlist.GMSApiKey, 'ios-key');
  });

  it('reports a key for iOS only', () => {
    assert.deepEqual(build.config.extra.hasGoogleMapsKey, { android: false, ios: true });
  });
});

describe('dependencies', () => {
  it('match the versions that the Expo SDK expects', () => {
    assert.doesNotThrow(() => runExpo(['install', '--check']));
  });
});
