const { createJestProject } = require("../createJestProject");

module.exports = {
  ...createJestProject("android", ["<rootDir>/test/faults/*.test.ts"]),
  displayName: "faults",
  // The parent process enforces the command's --timeout.
  testTimeout: 2 ** 31 - 1
};
