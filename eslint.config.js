const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// A directory of client/src may import only from its own layer and the layers after it.
const CLIENT_LAYERS = [
  ['navigation'],
  ['screens'],
  ['styles'],
  ['components', 'hooks'],
  ['services'],
  ['stores'],
  ['domain', 'i18n'],
  ['utils', 'theme'],
];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'expo-audio',
  'expo-clipboard',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-location',
  'expo-mail-composer',
  'expo-network',
  'expo-task-manager',
  'react-native-maps',
];

const getClientPaths = (directories) => directories.map((name) => `./client/src/${name}`);

const layerZones = CLIENT_LAYERS.map((directories, layerIndex) => ({
  target: getClientPaths(directories),
  from: getClientPaths(['adapters', ...CLIENT_LAYERS.slice(0, layerIndex).flat()]),
  message: 'This import goes against the dependency direction in docs/architecture.md.',
}));

const releaseZone = {
  target: ['./client/src', './client/App.js', './client/index.js', './server/src'],
  from: ['./dev', './test'],
  message: 'Code that ships imports nothing from dev/ or test/.',
};

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'client/android/', 'client/ios/', 'test-results/'] },
  ...expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'error',
    },
  },
  {
    files: ['client/App.js', 'client/src/**'],
    ignores: ['client/src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...DEVICE_PACKAGES.map((name) => ({ name, message: 'Only adapters import device APIs.' })),
      ],
    },
  },
  {
    files: ['*.js', 'client/{__tests__,plugins}/**', 'client/*.config.js', '{dev,server,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/{e2e,native,screenshots}/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['**/__tests__/**'], ...jestPlugin.configs['flat/recommended'] },
];
