module.exports = {
  displayName: "shared",
  transform: {
    "\\.ts$": ["babel-jest", { presets: ["module:@react-native/babel-preset"] }]
  }
};
