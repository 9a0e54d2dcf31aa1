const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser build loads SQLite and the barcode decoder as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
