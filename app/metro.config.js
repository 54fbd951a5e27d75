const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These are written into the bundle, and a cache that ignored them would ship the last build's values.
config.cacheVersion = [config.cacheVersion, process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_BUGSNAG_KEY].join();

module.exports = config;
