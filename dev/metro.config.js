const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.venv[\\/]/];
// expo-sqlite imports a WebAssembly file when it is bundled for the browser.
config.resolver.assetExts.push('wasm');

// Start Metro with dev/ as the working directory. NativeWind locates its compiled styles relative to
// it, and from any other directory the iOS and Android bundles have none.
module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
