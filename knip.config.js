module.exports = {
  workspaces: {
    '.': {
      entry: ['babel.config.js', 'test/{e2e,screenshots}/*.spec.js'],
      // test/ must load the app's own copies of these, so only client/package.json pins them.
      ignoreDependencies: [
        /^react-native/,
        '@gorhom/bottom-sheet',
        '@shopify/flash-list',
        'expo',
        'p-limit',
      ],
    },
    // knip infers the ignored packages from app.json. Neither workspace imports them.
    client: {
      entry: ['plugins/*.js', '__tests__/**/*.test.js'],
      ignoreDependencies: ['expo-updates'],
    },
    dev: {
      entry: ['server/index.js', '__tests__/**/*.test.js'],
      ignoreDependencies: ['expo-updates', '@expo/metro-runtime'],
    },
  },
};
