const { spawnSync } = require('node:child_process');
const path = require('node:path');

const CLIENT_DIRECTORY = path.join(__dirname, '../../client');

const RELEASE_SETTINGS = {
  CATALOGUE_URL: 'https://example.com/catalogue.json',
  FEEDBACK_EMAIL: 'feedback@example.com',
};

// The result must not depend on the network, client/.env or the developer's shell.
const ISOLATED_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  NODE_ENV: undefined,
  CATALOGUE_URL: undefined,
  FEEDBACK_EMAIL: undefined,
  GOOGLE_MAPS_ANDROID_API_KEY: undefined,
  GOOGLE_MAPS_IOS_API_KEY: undefined,
};

/** Runs Expo CLI in client/ and returns its stdout. Throws with its output if it fails. */
function runExpo(args, env = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    { cwd: CLIENT_DIRECTORY, env: { ...ISOLATED_ENV, ...env }, encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with status=${status}\n${stdout}${stderr}`);
  }
  return stdout;
}

module.exports = { RELEASE_SETTINGS, runExpo };
