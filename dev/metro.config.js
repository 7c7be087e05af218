const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// With --no-dev, Metro inlines this variable and caches the result without regard to its value.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? config.cacheVersion;

module.exports = config;
