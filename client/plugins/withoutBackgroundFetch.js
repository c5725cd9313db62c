const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the `fetch` background mode, which expo-task-manager adds and the app does not use.
 * Info.plist mods run in reverse order of registration, so this plugin is listed first.
 */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
