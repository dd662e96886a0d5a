const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro config of the app or of the dev workspace, whichever is at `projectRoot`. */
function createMetroConfig(projectRoot, extraAssetExtensions = []) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('ogg', ...extraAssetExtensions);
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
