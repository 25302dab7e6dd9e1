const path = require("node:path");

const ES_MODULE_PACKAGES = [
  "@?react-native[^/]*",
  "@react-navigation",
  "@gorhom",
  "@shopify",
  "uuid"
];

// Tests use the real clock, in the time zone where it is now noon, so none runs across midnight.
// The sign in an Etc/GMT name is the opposite of the UTC offset's.
const hoursAfterUtcNoon = new Date().getUTCHours() - 12;
process.env.TZ = `Etc/GMT${hoursAfterUtcNoon < 0 ? "" : "+"}${hoursAfterUtcNoon}`;

/** Returns the Jest configuration that runs `testMatch` as `platform`, "ios" or "android". */
function createJestProject(platform, testMatch) {
  return {
    displayName: platform,
    rootDir: path.dirname(__dirname),
    testMatch,
    preset: "@react-native/jest-preset",
    haste: {
      defaultPlatform: platform,
      platforms: ["android", "ios", "native"]
    },
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    transform: {
      "^.+\\.(js|ts|tsx)$": "<rootDir>/test/sharedBabelTransformer.js",
      "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js"
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`
    ],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@shopify/flash-list/jestSetup"
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"]
  };
}

module.exports = { createJestProject };
