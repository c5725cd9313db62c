const expoPreset = require('jest-expo/jest-preset');

// These packages resolve to ES modules, so Babel has to transform them.
const ESM_PACKAGES = ['p-limit', 'yaml', 'yocto-queue'];

const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
);

function createClientProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/client/__tests__/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.js'],
    transformIgnorePatterns,
  };
}

module.exports = {
  // The default leaves one core idle, which doubles the run on a two-core machine.
  maxWorkers: '100%',
  // The first test that renders the app also compiles React Native.
  testTimeout: 120_000,
  projects: [
    createClientProject('ios'),
    createClientProject('android'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{dev,pack-format,server}/__tests__/**/*.test.js'],
      transformIgnorePatterns,
    },
  ],
};
