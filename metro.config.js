const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's default configuration, with the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.venv[\\/]/];

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
