import { waitFor } from "@testing-library/react-native";
import { createTestDevice } from "./testDevice";

const GRANT = {
  code: "code",
  codeVerifier: "verifier",
  redirectUri: "test:/oauth"
};

export function createSignedOutDevice(server) {
  return createTestDevice({
    apiUrl: "http://localhost",
    httpAdapter: server.http.httpAdapter,
    openSocket: server.sockets.openSocket,
    browserSignIn: { requestAuthorization: jest.fn(async () => GRANT) }
  });
}

/** Returns a device that is signed in to the FakeServer `server` and connected, with no UI. */
export async function createSignedInDevice(server) {
  const device = await createSignedOutDevice(server);
  await device.session.signIn();
  await waitUntilOnline(device);
  return device;
}

export async function renderSignedInApp(server) {
  const device = await createSignedInDevice(server);
  await device.renderApp();
  return device;
}

export function waitUntilOnline(device) {
  return waitFor(
    () => expect(device.workspace.realtime.status.getState()).toBe("online"),
    { interval: 5 }
  );
}
