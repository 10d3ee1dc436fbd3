const config = require('../metro.config');

// In a browser, expo-sqlite runs on WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
