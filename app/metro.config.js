const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build loads SQLite and the title font as assets.
config.resolver.assetExts.push('wasm', 'woff2');

// Evaluates a module at its first use, so that start-up pays for no form, schema or picker.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A release build inlines these settings, but Metro's cache key leaves them out.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_API_PORT].join();

module.exports = config;
