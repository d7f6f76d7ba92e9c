const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The Python runtime ships as opaque assets; Metro must not compile its worker script.
config.resolver.assetExts.push('wasm', 'bin');

module.exports = config;
