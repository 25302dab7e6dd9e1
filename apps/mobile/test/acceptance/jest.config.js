const { createJestProject } = require("../createJestProject");

module.exports = {
  ...createJestProject("android", ["<rootDir>/test/acceptance/*.test.tsx"]),
  displayName: "acceptance",
  globalSetup: "<rootDir>/test/acceptance/support/startStack.mjs",
  globalTeardown: "<rootDir>/test/acceptance/support/stopStack.mjs",
  testTimeout: 120_000
};
