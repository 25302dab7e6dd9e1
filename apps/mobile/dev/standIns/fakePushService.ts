import type {
  LocalNotification,
  PushMessage,
  PushService
} from "../../src/platform/pushService";

/** The system's notification tray, in memory. Like the real one, it outlives the app's process. */
export class FakePushService implements PushService {
  /** What the user answers to the permission prompt. */
  grantsPermission = false;
  isPermitted = false;
  promptCount = 0;
  systemSettingsOpenCount = 0;
  isRegistered = false;
  isForegroundServiceRunning = false;
  badgeCount = 0;
  readonly token = crypto.randomUUID();
  /** Every notification that alerted the user, oldest first. */
  readonly alerts: LocalNotification[] = [];
  readonly displayed = new Map<string, LocalNotification>();
  readonly scheduled = new Map<
    string,
    { notification: LocalNotification; time: Date }
  >();
  private listener: ((message: PushMessage) => void) | null = null;
  private launchMessage: PushMessage | null = null;

  constructor(public platform: PushService["platform"]) {}

  /** Shows a notification on demand. */
  emitNotification(fields: Partial<LocalNotification> = {}): LocalNotification {
    const notification = {
      id: crypto.randomUUID(),
      channel: { id: "messages", name: "Mensagens" },
      title: "Ana Souza",
      body: "Bom dia",
      url: "trato://inbox",
      ...fields
    };
    this.alerts.push(notification);
    this.displayed.set(notification.id, notification);
    return notification;
  }

  /** Shows the scheduled notifications whose time is `now` or earlier. */
  emitDueNotifications(now = new Date()): void {
    for (const [id, { notification, time }] of this.scheduled) {
      if (time > now) continue;
      this.scheduled.delete(id);
      this.emitNotification(notification);
    }
  }

  pressNotification(id: string): void {
    const notification = this.displayed.get(id);
    if (!notification) throw new Error(`notification ${id} is not displayed`);
    this.displayed.delete(id);
    if (this.listener) this.listener(notification);
    else this.launchMessage = notification;
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermitted);
  }

  requestPermission(): Promise<boolean> {
    this.promptCount += 1;
    this.isPermitted = this.grantsPermission;
    return this.hasPermission();
  }

  openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
    return Promise.resolve();
  }

  register(): Promise<string> {
    this.isRegistered = true;
    return Promise.resolve(this.token);
  }

  unregister(): Promise<void> {
    this.isRegistered = false;
    this.badgeCount = 0;
    this.displayed.clear();
    this.scheduled.clear();
    return this.stopForegroundService();
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listener = listener;
    if (this.launchMessage) listener(this.launchMessage);
    this.launchMessage = null;
    return () => {
      this.listener = null;
    };
  }

  showNotification(notification: LocalNotification): Promise<void> {
    this.emitNotification(notification);
    return Promise.resolve();
  }

  scheduleNotification(
    notification: LocalNotification,
    time: Date
  ): Promise<void> {
    this.scheduled.set(notification.id, { notification, time });
    return Promise.resolve();
  }

  isScheduled(id: string): Promise<boolean> {
    return Promise.resolve(this.scheduled.has(id));
  }

  cancelNotification(id: string): Promise<void> {
    this.displayed.delete(id);
    this.scheduled.delete(id);
    return Promise.resolve();
  }

  setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
    return Promise.resolve();
  }

  startForegroundService(): Promise<void> {
    this.isForegroundServiceRunning = true;
    return Promise.resolve();
  }

  stopForegroundService(): Promise<void> {
    this.isForegroundServiceRunning = false;
    return Promise.resolve();
  }
}
