const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches index.ts with the API's address compiled in, and would reuse it in a build for another address.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;
// Metro's default leaves one core unused, which halves its speed on two.
config.maxWorkers = availableParallelism();

module.exports = config;
