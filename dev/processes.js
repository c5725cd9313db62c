export const SERVER_PORT = 4000;
export const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Without it, Expo downloads React Native DevTools even when offline. Recheck on an SDK upgrade.
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const METRO_PROCESS = {
  name: 'metro',
  command: `npm exec -w client -- expo start --dev-client --port ${METRO_PORT}`,
  env: EXPO_ENVIRONMENT,
};

export const PREVIEW_PROCESS = {
  name: 'preview',
  command: `npm exec -w dev -- expo start --web --localhost --port ${PREVIEW_PORT}`,
  env: EXPO_ENVIRONMENT,
};
