const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** One configuration for both Expo projects: the repository root and dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // SQLite runs as WebAssembly in a browser.
  config.resolver.assetExts.push("wasm");
  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
