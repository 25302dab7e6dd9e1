import PushNotificationIOS from "@react-native-community/push-notification-ios";
import { Platform } from "react-native";
import notifee, { EventType } from "react-native-notify-kit";
import { createInMemoryKeyValueStore } from "../../../dev/standIns/storage";
import { NativePushService } from "./pushService";

jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock")
);
jest.mock("@react-native-community/push-notification-ios", () => ({
  addEventListener: jest.fn(),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(async () => ({})),
  abandonPermissions: jest.fn()
}));

const NOTIFICATION = {
  id: "1",
  channel: { id: "messages", name: "Mensagens" },
  title: "A & B",
  body: "<b>2</b>\n3",
  url: "trato://inbox"
};

afterEach(() => jest.clearAllMocks());

function createService(
  platform,
  keyValueStore = createInMemoryKeyValueStore()
) {
  jest.replaceProperty(Platform, "OS", platform);
  return new NativePushService(keyValueStore);
}

function emitRegistrationEvent(type, value) {
  const { calls } = PushNotificationIOS.addEventListener.mock;
  calls.find(([eventType]) => eventType === type)[1](value);
}

it("keeps one installation id on Android", async () => {
  const keyValueStore = createInMemoryKeyValueStore();
  const token = await createService("android", keyValueStore).register();

  expect(await createService("android", keyValueStore).register()).toBe(token);
});

it("resolves to the device token on iOS", async () => {
  const registration = createService("ios").register();

  emitRegistrationEvent("register", "a1b2");

  await expect(registration).resolves.toBe("a1b2");
});

it("rejects when iOS refuses the registration", async () => {
  const registration = createService("ios").register();

  emitRegistrationEvent("registrationError", { message: "no entitlement" });

  await expect(registration).rejects.toThrow("no entitlement");
});

it("stops remote notifications on iOS when it unregisters", async () => {
  await createService("ios").unregister();

  expect(PushNotificationIOS.abandonPermissions).toHaveBeenCalled();
});

it.each([
  ["android", { title: "A &amp; B", body: "&lt;b>2&lt;/b><br>3" }],
  ["ios", { title: NOTIFICATION.title, body: NOTIFICATION.body }]
])("shows markup as text on %s", async (platform, expected) => {
  await createService(platform).showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(expected);
});

it("cancels a notification only after it is displayed", async () => {
  const service = createService("android");

  await Promise.all([
    service.showNotification(NOTIFICATION),
    service.cancelNotification(NOTIFICATION.id)
  ]);

  expect(
    notifee.cancelNotification.mock.invocationCallOrder[0]
  ).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[0]);
});

it("schedules a notification whose time has just passed", async () => {
  const startTimeMs = Date.now();

  await createService("android").scheduleNotification(
    NOTIFICATION,
    new Date(0)
  );

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBeGreaterThan(startTimeMs);
});

it("delivers a press that precedes the first listener", async () => {
  const service = createService("ios");
  const listener = jest.fn();
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification: { data: { url: "trato://inbox" } } }
  });

  service.onMessage(listener);

  expect(listener.mock.calls).toEqual([[{ url: "trato://inbox" }]]);
});

it("delivers the notification that launched the app on Android", async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { data: { url: "trato://inbox" } }
  });

  const message = new Promise(resolve =>
    createService("android").onMessage(resolve)
  );

  await expect(message).resolves.toEqual({ url: "trato://inbox" });
});

it("keeps the headless task pending until the service stops", async () => {
  const service = createService("android");
  const handleCompletion = jest.fn();
  notifee.registerForegroundService.mock.lastCall[0]().then(handleCompletion);
  await service.startForegroundService(NOTIFICATION);
  expect(handleCompletion).not.toHaveBeenCalled();

  await service.stopForegroundService();

  expect(handleCompletion).toHaveBeenCalled();
});
