// Expo's dev server calls this on every reload, and Node 20 lacks it.
require('promise.withresolvers/auto');

const config = require('../metro.config');

// In a browser, expo-sqlite runs on WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
