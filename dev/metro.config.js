const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// Expo watches the workspaces, and the app's source is outside them.
config.watchFolders.push(path.join(__dirname, '..', 'src'), path.join(__dirname, '..', 'assets'));
// Metro's default leaves one core unused, which halves its speed on two.
config.maxWorkers = availableParallelism();

module.exports = config;
