const path = require('node:path');
const configFor = require('../plugins/metro/configFor');

const config = configFor(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// expo-sqlite's browser build is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
