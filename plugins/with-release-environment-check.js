const tsx = require('tsx/cjs/api');

/** Fails a release build whose environment the app would refuse at launch. */
module.exports = function withReleaseEnvironmentCheck(config) {
  // An export without an API URL only checks that the code bundles; it refuses to launch.
  const isConfiguredRelease = process.env.NODE_ENV === 'production' && process.env.EXPO_PUBLIC_API_URL;
  if (process.env.EAS_BUILD === 'true' || isConfiguredRelease) {
    const { parseAppConfig } = tsx.require('../src/shared/config/app-config.ts', module.filename);
    parseAppConfig(process.env, { isRelease: true });
  }
  return config;
};
