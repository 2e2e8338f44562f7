const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Shared by the production project and the project in dev/, which differ only in their root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  config.resolver.sourceExts.push('sql');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
