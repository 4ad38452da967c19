const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel inlines the address, but Metro's cache key ignores the environment and would keep the previous one.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
