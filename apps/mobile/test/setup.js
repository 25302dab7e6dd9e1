const { stopRunningDevices } = require("./runningDevices");

// Hooks run in the order of registration. Testing Library's own cleanup yields to the event loop
// before it unmounts, and the timers of a running app would then set state outside `act`.
afterEach(stopRunningDevices);

const { configure } = require("@testing-library/react-native");
require("./failOnConsoleOutput");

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
