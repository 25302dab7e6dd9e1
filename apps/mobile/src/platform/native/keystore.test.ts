import { setGenericPassword } from "react-native-keychain";
import { nativeKeystore } from "./keystore";

const mockCredentials = new Map();

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock" },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: "no-auth" },
  getGenericPassword: async ({ service }) =>
    mockCredentials.get(service) ?? false,
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockCredentials.set(service, { username, password })
  ),
  resetGenericPassword: async ({ service }) => mockCredentials.delete(service)
}));

it("reads the secret that was written", async () => {
  await nativeKeystore.writeSecret("tokens");

  expect(await nativeKeystore.readSecret()).toBe("tokens");
});

it("reads null after deleteSecret", async () => {
  await nativeKeystore.writeSecret("tokens");
  await nativeKeystore.deleteSecret();

  expect(await nativeKeystore.readSecret()).toBeNull();
});

it("keeps the secret readable while the phone is locked", async () => {
  await nativeKeystore.writeSecret("tokens");

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: "after-first-unlock",
    storage: "no-auth"
  });
});
