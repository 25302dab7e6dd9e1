/** Android lists each channel by `name` in the system settings, where the user sets its sound. */
export interface NotificationChannel {
  id: string;
  name: string;
}

export interface PushMessage {
  /** The `trato://` link that the notification opens. */
  url: string;
}

export interface LocalNotification extends PushMessage {
  /** A notification replaces the displayed one that has the same id, local or remote. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
}

/** The system's notifications. Calls that change them take effect in the order they were made. */
export interface PushService {
  readonly platform: "android" | "ios";

  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, and resolves to whether the user allowed notifications. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;

  /** Resolves to the device token on iOS, which needs a network; on Android, an installation id. */
  register(): Promise<string>;
  /** Ends remote delivery and the foreground service, and cancels every notification. */
  unregister(): Promise<void>;
  /** Reports each notification that the user opens, including the one that launched the app. */
  onMessage(listener: (message: PushMessage) => void): () => void;

  showNotification(notification: LocalNotification): Promise<void>;
  /** The system shows `notification` at `time` by the device's clock, even with the app closed. */
  scheduleNotification(
    notification: LocalNotification,
    time: Date
  ): Promise<void>;
  isScheduled(id: string): Promise<boolean>;
  /** Cancels a displayed or scheduled notification. */
  cancelNotification(id: string): Promise<void>;
  /** Sets the number on the app's icon. Android derives its own from the notifications. */
  setBadgeCount(count: number): Promise<void>;

  /** Android only: keeps the process and its timers running. Call it from the foreground. */
  startForegroundService(notification: LocalNotification): Promise<void>;
  stopForegroundService(): Promise<void>;
}
