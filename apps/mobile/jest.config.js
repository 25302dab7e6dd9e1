const { createJestProject } = require("./test/createJestProject");

module.exports = {
  testTimeout: 60_000,
  projects: [
    createJestProject("android", ["<rootDir>/src/**/*.test.ts?(x)"]),
    createJestProject("ios", [
      "<rootDir>/src/**/*.test.tsx",
      // It is slow, and its SQL is the same on both platforms.
      "!**/largeCache.test.tsx"
    ]),
    "../../packages/shared"
  ]
};
