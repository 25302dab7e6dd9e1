import { createNativeKeyValueStore } from "./keyValueStore";

// Under Jest, react-native-mmkv uses its own in-memory implementation.
jest.mock("react-native-nitro-modules", () => ({}));

it("returns the value that was set", () => {
  const store = createNativeKeyValueStore();
  store.setItem("theme", "dark");

  expect(store.getItem("theme")).toBe("dark");
});

it("returns null for a removed key", () => {
  const store = createNativeKeyValueStore();
  store.setItem("theme", "dark");
  store.removeItem("theme");

  expect(store.getItem("theme")).toBeNull();
});
