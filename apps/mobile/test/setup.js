const { configure } = require("@testing-library/react-native");

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);

// The test renderer has no native views, and the sheet warns about each missing handle.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({
  findNodeHandle: () => 1
}));

require("react-native-reanimated").setUpTests();

configure({ asyncUtilTimeout: 20_000 });
