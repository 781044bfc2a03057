const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// Config plugins and asset paths are relative to the repository root and only affect native builds.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
