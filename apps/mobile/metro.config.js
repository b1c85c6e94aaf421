const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.ts"),
  // As in a browser, so that a class is the same size everywhere.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
