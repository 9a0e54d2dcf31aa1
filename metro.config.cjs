const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser build loads SQLite and the barcode decoder as WebAssembly.
config.resolver.assetExts.push('wasm');
// Babel writes this setting into the code, and Metro would go on serving the cached old value.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
