const { getDefaultConfig } = require('expo/metro-config');

const { writeTilerPage } = require('./src/tiler/buildTilerPage');

writeTilerPage();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('geoid', 'pbf');

module.exports = config;
