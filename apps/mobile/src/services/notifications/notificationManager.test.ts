import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import {
  allowNotifications,
  flushPromises,
  publishNotifiedMessage
} from "../../../test/notifications";
import { updateProfile } from "../../features/settings/profileMutations";
import { getAppServices } from "../appServices";

let server, device;

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedInDevice(server);
});

function listRegistrations() {
  return server.http.listRequests("patch", "/me").map(request => request.body);
}

async function setStatus(status) {
  updateProfile(device.workspace, { status });
  await flushPromises();
}

async function openApp() {
  device.notifications.enterForeground();
  await flushPromises();
}

it("saves the push token once the user allows notifications", async () => {
  await allowNotifications(device, "ios");

  expect(listRegistrations()).toEqual([
    {
      push_token: device.push.token,
      push_platform: "ios",
      push_language: "pt-BR"
    }
  ]);
});

it("skips registration when the user denies the permission", async () => {
  await openApp();

  expect(device.push.isRegistered).toBe(false);
});

it("repeats a failed registration when the app is opened again", async () => {
  server.http.injectFaults("patch", "/me", [{ status: 503 }]);
  device.push.grantsPermission = true;
  await openApp();

  await openApp();

  expect(listRegistrations()).toHaveLength(2);
});

it("registers again when the language changes", async () => {
  await allowNotifications(device, "ios");

  getAppServices(device.platform).preferences.setState({ language: "en" });
  await flushPromises();

  expect(listRegistrations().at(-1).push_language).toBe("en");
});

it.each([
  ["android", "online", true],
  ["android", "away", true],
  ["android", "offline", false],
  ["ios", "online", false]
])(
  "on %s with status %s, the foreground service runs: %s",
  async (platform, status, expected) => {
    await allowNotifications(device, platform);

    await setStatus(status);

    expect(device.push.isForegroundServiceRunning).toBe(expected);
  }
);

it("starts the foreground service only from the foreground", async () => {
  await allowNotifications(device);
  await setStatus("offline");
  await setStatus("online");
  expect(device.push.isForegroundServiceRunning).toBe(false);

  await openApp();

  expect(device.push.isForegroundServiceRunning).toBe(true);
});

it("ends notifications on the device at a sign-out with no network", async () => {
  await allowNotifications(device);
  await publishNotifiedMessage(server);
  await device.setNetworkMode("airplane");

  await device.session.signOut();

  expect(device.push).toMatchObject({
    isRegistered: false,
    isForegroundServiceRunning: false
  });
  expect(device.push.displayed.size).toBe(0);
});
