const { withXcodeProject } = require('expo/config-plugins');

const SETTING_NAME = 'INFOPLIST_KEY_CFBundleDisplayName';

/** expo-sharing has no option for its extension's display name, which is "expo-sharing-extension". */
module.exports = function withShareExtensionName(config) {
  return withXcodeProject(config, (modConfig) => {
    for (const { buildSettings } of Object.values(modConfig.modResults.pbxXCBuildConfigurationSection())) {
      if (buildSettings?.[SETTING_NAME]) buildSettings[SETTING_NAME] = `"${modConfig.name}"`;
    }
    return modConfig;
  });
};
