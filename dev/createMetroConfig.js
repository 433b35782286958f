const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

/** Returns the Metro configuration of a development entry point, which imports from `src`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts = [...appConfig.resolver.assetExts];
  return config;
}

module.exports = { createMetroConfig };
