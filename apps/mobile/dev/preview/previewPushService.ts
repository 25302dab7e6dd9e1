import type { LocalNotification } from "../../src/platform/pushService";
import { FakePushService } from "../standIns/fakePushService";

const SCHEDULE_POLL_INTERVAL_MS = 1000;

/** Also shows each notification through the browser, if the developer allows it. */
export class PreviewPushService extends FakePushService {
  constructor() {
    super("android");
    this.grantsPermission = this.isPermitted = true;
    setInterval(() => this.emitDueNotifications(), SCHEDULE_POLL_INTERVAL_MS);
  }

  emitNotification(fields?: Partial<LocalNotification>): LocalNotification {
    const notification = super.emitNotification(fields);
    void this.showInBrowser(notification);
    return notification;
  }

  private async showInBrowser({
    id,
    title,
    body
  }: LocalNotification): Promise<void> {
    if ((await Notification.requestPermission()) !== "granted") return;
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      if (this.displayed.has(id)) this.pressNotification(id);
    };
  }
}
