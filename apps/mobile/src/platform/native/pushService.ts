import PushNotificationIOS from "@react-native-community/push-notification-ios";
import { Linking, Platform } from "react-native";
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings
} from "react-native-notify-kit";
import { v4 as createUuid } from "uuid";
import type { KeyValueStore } from "../keyValueStore";
import type {
  LocalNotification,
  PushMessage,
  PushService
} from "../pushService";
import { createSerialQueue } from "../serialQueue";

const INSTALLATION_ID_KEY = "push.installationId";
const SMALL_ICON_DRAWABLE = "ic_notification";
// The library rejects a trigger whose time has passed.
const MIN_TRIGGER_DELAY_MS = 1000;

/**
 * Create it while the bundle loads, because Android delivers events with no React tree.
 *
 * AndroidManifest.xml gives `app.notifee.core.ForegroundService` its `foregroundServiceType`.
 *
 * The AppDelegate forwards the two remote registration callbacks to RNCPushNotificationIOS. It is
 * also the UNUserNotificationCenter delegate, and implements only `willPresent`, which the library
 * calls for remote notifications: it presents the one whose identifier is "test" and no other,
 * because in the foreground the app shows them from the socket. With `didReceive` implemented,
 * the library would not report presses on remote notifications.
 */
export class NativePushService implements PushService {
  readonly platform = Platform.OS === "ios" ? "ios" : "android";
  // The library runs its Android calls on a thread pool, in any order.
  private readonly enqueue = createSerialQueue();
  private listener: ((message: PushMessage) => void) | null = null;
  private undeliveredMessage: PushMessage | null = null;
  private hasReadLaunchNotification = false;
  private finishServiceTask: (() => void) | null = null;

  constructor(private readonly keyValueStore: KeyValueStore) {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(event =>
      Promise.resolve(this.handleEvent(event))
    );
    // React Native runs timers in the background only while a headless task, like this one, is
    // pending. The socket's heartbeat timeout and reconnection need them.
    notifee.registerForegroundService(
      () =>
        new Promise(resolve => {
          this.finishServiceTask = resolve;
        })
    );
  }

  async hasPermission(): Promise<boolean> {
    return isAuthorized(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<boolean> {
    return isAuthorized(await notifee.requestPermission());
  }

  openSystemSettings(): Promise<void> {
    return this.platform === "ios"
      ? Linking.openSettings()
      : notifee.openNotificationSettings();
  }

  async register(): Promise<string> {
    if (this.platform === "ios") return requestDeviceToken();
    const installationId =
      this.keyValueStore.getItem(INSTALLATION_ID_KEY) ?? createUuid();
    this.keyValueStore.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  async unregister(): Promise<void> {
    // Despite its name, this calls unregisterForRemoteNotifications and keeps the permission.
    if (this.platform === "ios") PushNotificationIOS.abandonPermissions();
    await Promise.all([
      this.stopForegroundService(),
      this.enqueue(() => notifee.cancelAllNotifications()),
      this.setBadgeCount(0)
    ]);
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listener = listener;
    if (this.undeliveredMessage) listener(this.undeliveredMessage);
    this.undeliveredMessage = null;
    // iOS reports the launch notification as a press event.
    if (this.platform === "android" && !this.hasReadLaunchNotification) {
      this.hasReadLaunchNotification = true;
      void notifee
        .getInitialNotification()
        .then(initial => this.deliverMessage(initial?.notification));
    }
    return () => {
      if (this.listener === listener) this.listener = null;
    };
  }

  showNotification(notification: LocalNotification): Promise<void> {
    return this.enqueue(async () => {
      await createAlertChannel(notification);
      await notifee.displayNotification(convertNotification(notification));
    });
  }

  scheduleNotification(
    notification: LocalNotification,
    time: Date
  ): Promise<void> {
    return this.enqueue(async () => {
      await createAlertChannel(notification);
      await notifee.createTriggerNotification(
        convertNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(time.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS)
        }
      );
    });
  }

  isScheduled(id: string): Promise<boolean> {
    return this.enqueue(async () =>
      (await notifee.getTriggerNotificationIds()).includes(id)
    );
  }

  cancelNotification(id: string): Promise<void> {
    return this.enqueue(() => notifee.cancelNotification(id));
  }

  setBadgeCount(count: number): Promise<void> {
    return this.enqueue(() => notifee.setBadgeCount(count));
  }

  startForegroundService(notification: LocalNotification): Promise<void> {
    return this.enqueue(async () => {
      const channelId = await notifee.createChannel({
        ...notification.channel,
        importance: AndroidImportance.LOW,
        vibration: false,
        badge: false
      });
      await notifee.displayNotification({
        ...convertNotification(notification),
        android: {
          channelId,
          smallIcon: SMALL_ICON_DRAWABLE,
          asForegroundService: true
        }
      });
    });
  }

  stopForegroundService(): Promise<void> {
    return this.enqueue(async () => {
      this.finishServiceTask?.();
      this.finishServiceTask = null;
      await notifee.stopForegroundService();
    });
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) this.deliverMessage(detail.notification);
  }

  private deliverMessage(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url !== "string") return;
    if (this.listener) this.listener({ url });
    else this.undeliveredMessage = { url };
  }
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function requestDeviceToken(): Promise<string> {
  // The library can remove only its newest listener of each type.
  PushNotificationIOS.removeEventListener("register");
  PushNotificationIOS.removeEventListener("registrationError");
  return new Promise((resolve, reject) => {
    PushNotificationIOS.addEventListener("register", resolve);
    PushNotificationIOS.addEventListener("registrationError", ({ message }) =>
      reject(new Error(`remote notification registration failed: ${message}`))
    );
    // With the permission granted, this shows no prompt and only registers.
    PushNotificationIOS.requestPermissions().catch(reject);
  });
}

function createAlertChannel({ channel }: LocalNotification): Promise<string> {
  return notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: "default"
  });
}

function convertNotification(notification: LocalNotification): Notification {
  const { id, channel, url } = notification;
  if (Platform.OS === "ios") {
    const { title, body } = notification;
    const ios = { threadId: id, sound: "default" };
    return { id, title, body, data: { url }, ios };
  }
  const body = escapeHtml(notification.body);
  return {
    id,
    title: escapeHtml(notification.title),
    body,
    data: { url },
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON_DRAWABLE,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Android 7 has no channels.
      importance: AndroidImportance.HIGH,
      sound: "default"
    }
  };
}

/** On Android the library parses every text as HTML. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, "&amp;")
    .replace(/</g, "&lt;")
    .replace(/\n/g, "<br>");
}
