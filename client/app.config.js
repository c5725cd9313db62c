const locationPrompts = require('./locationPrompts.json');

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const DEVELOPMENT_FEEDBACK_EMAIL = 'feedback@example.com';

function validateReleaseSettings({ CATALOGUE_URL = '', FEEDBACK_EMAIL = '' }) {
  const errors = [];
  if (!URL.canParse(CATALOGUE_URL) || new URL(CATALOGUE_URL).protocol !== 'https:') {
    errors.push(`CATALOGUE_URL must be an HTTPS URL, received "${CATALOGUE_URL}".`);
  }
  if (!EMAIL_PATTERN.test(FEEDBACK_EMAIL)) {
    errors.push(`FEEDBACK_EMAIL must be an email address, received "${FEEDBACK_EMAIL}".`);
  }
  if (errors.length > 0) {
    const hint = 'Set the values in client/.env (see client/.env.example).';
    throw new Error(['Cannot make a release build.', ...errors, hint].join('\n'));
  }
}

// Android words its own permission dialog, so only iOS takes a prompt.
const locales = Object.fromEntries(
  Object.entries(locationPrompts).map(([languageTag, prompt]) => [
    languageTag,
    { ios: { NSLocationWhenInUseUsageDescription: prompt } },
  ]),
);

/** Extends app.json with the translated location prompt and the settings from the environment. */
module.exports = ({ config }) => {
  // Expo CLI sets this for `expo export`, and for the `export:embed --dev false` that Gradle and
  // Xcode run in a release build.
  if (process.env.NODE_ENV === 'production') validateReleaseSettings(process.env);

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return {
    ...config,
    locales,
    ios: {
      ...config.ios,
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSLocationWhenInUseUsageDescription: locationPrompts.en,
      },
    },
    plugins: [
      ...config.plugins,
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      catalogueUrl: process.env.CATALOGUE_URL,
      feedbackEmail: process.env.FEEDBACK_EMAIL || DEVELOPMENT_FEEDBACK_EMAIL,
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
  };
};
