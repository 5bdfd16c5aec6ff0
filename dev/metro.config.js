const { resolve } = require("node:path");

const config = require("../create-metro-config")(__dirname);
config.watchFolders = [resolve(__dirname, "..")];
// In the browser preview, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
