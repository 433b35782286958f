const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { createMetroConfig } = require('../createMetroConfig');

const config = createMetroConfig(__dirname);
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// maplibre-gl loads its worker from a URL, outside the bundle.
cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  join(__dirname, 'public/maplibre-gl-worker.mjs'),
);

module.exports = config;
