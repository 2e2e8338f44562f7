const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** An inline `require` costs a call at each use, which slows the calculations by up to a half. */
function createInlineRequiresBlockList() {
  const directory = path.join(__dirname, 'lib/domain');
  const fileNames = readdirSync(directory, { recursive: true });
  return Object.fromEntries(fileNames.map((name) => [path.join(directory, name), true]));
}

/** Shared by the production project and the project in dev/, which differ only in their root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  config.resolver.sourceExts.push('sql');
  // With `inlineRequires` a module is evaluated when one of its exports is first used.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: { blockList: createInlineRequiresBlockList() },
    },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
