const path = require("node:path");

const lucideCommonJs = path.dirname(require.resolve("lucide-react-native"));

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/{src,plugins}/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/src/test/phoneStandIns.ts"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { ...preset.transform["\\.[jt]sx?$"][1], configFile: require.resolve("./babel.config.js") },
      ],
    },
    moduleNameMapper: { "^lucide-react-native/(icons/.*)$": `${lucideCommonJs}/$1.js` },
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  // A file's first test also pays for compiling the app.
  testTimeout: 120_000,
};
