import type { Language } from "../../i18n/defineStrings";
import { createSerialQueue } from "../../platform/serialQueue";
import { buildRequest } from "../api/requests";
import { buildServiceContent } from "./content";
import { logFailure, type NotificationContext } from "./context";
import { fetchUpcomingFollowUps, updateReminders } from "./reminders";
import { updateTray } from "./tray";

/** Synchronizes the system's notifications and the server's push registration with a workspace. */
export class WorkspaceNotifier {
  private readonly unsubscribers: (() => void)[];
  private readonly inputsByTask = new Map<string, string>();
  private readonly failedTasks = new Set<string>();
  private readonly enqueueReport = createSerialQueue();
  private isRegistered = false;
  private isUpdateScheduled = false;
  private isClosed = false;

  constructor(private readonly context: NotificationContext) {
    const { workspace, device, i18n } = context;
    const dataStores = [
      workspace.cache.revisions,
      workspace.outbox.entries,
      workspace.sync.resetCount,
      i18n
    ];
    const retryTriggers = [workspace.realtime.status, device];
    this.unsubscribers = [
      ...dataStores.map(store => store.subscribe(() => this.scheduleUpdate())),
      ...retryTriggers.map(store => store.subscribe(() => this.retryTasks()))
    ];
    this.scheduleUpdate();
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  private retryTasks(): void {
    this.failedTasks.forEach(name => this.inputsByTask.delete(name));
    this.failedTasks.clear();
    this.scheduleUpdate();
  }

  // A microtask, because an update writes to the cache that triggers it. Unlike a timer, it also
  // runs in the background with no foreground service.
  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return;
    this.isUpdateScheduled = true;
    Promise.resolve()
      .then(() => {
        this.isUpdateScheduled = false;
        if (!this.isClosed) this.applyUpdate();
      })
      .catch(logFailure);
  }

  private applyUpdate(): void {
    const { push, workspace, device } = this.context;
    const { isPermitted } = device.getState();
    if (isPermitted === null) return;
    updateTray(this.context);
    if (push.platform === "android") this.updateForegroundService();
    if (!isPermitted) return;
    const revisions = workspace.cache.revisions.getState();
    this.runOnChange(
      "reminders",
      [revisions.follow_up, revisions.user, this.getLanguage()],
      () => updateReminders(this.context)
    );
    if (workspace.realtime.status.getState() === "online") this.updateServer();
  }

  private updateForegroundService(): void {
    const { push, workspace, device, i18n } = this.context;
    const { isPermitted, foregroundSinceMs } = device.getState();
    if (!isPermitted || workspace.getUser().status === "offline") {
      this.runOnChange("service", [], () => push.stopForegroundService());
    } else if (foregroundSinceMs !== null) {
      // Android refuses a start from the background, and may have stopped the service there.
      this.runOnChange("service", [foregroundSinceMs, this.getLanguage()], () =>
        push.startForegroundService(buildServiceContent(i18n.getState().t))
      );
    }
  }

  private updateServer(): void {
    const { workspace, delivery } = this.context;
    this.runOnChange("registration", [this.getLanguage()], () =>
      this.registerDevice()
    );
    this.runOnChange("followUps", [workspace.sync.resetCount.getState()], () =>
      fetchUpcomingFollowUps(workspace)
    );
    if (!this.isRegistered || !delivery.getState().hasGateway) return;
    const reminders = Object.entries(delivery.getState().reminders).map(
      ([id, { dueAt }]) => ({ follow_up_id: id, due_at: dueAt })
    );
    const request = buildRequest("post", "/notifications/local-reminders", {
      body: { reminders }
    });
    this.runOnChange("reminderReport", reminders, () =>
      this.enqueueReport(() => workspace.api.sendRequest(request))
    );
  }

  private async registerDevice(): Promise<void> {
    const { push, workspace, delivery } = this.context;
    const token = await push.register().catch((error: unknown) => {
      // Such as a build without the push entitlement. An earlier token stays valid.
      delivery.setState(state => ({ hasGateway: state.hasGateway ?? false }));
      throw error;
    });
    const body = {
      push_token: token,
      push_platform: push.platform,
      push_language: this.getLanguage()
    };
    await workspace.api.sendRequest(buildRequest("patch", "/me", { body }));
    const { data: profile } = await workspace.api.sendRequest(
      buildRequest("get", "/me", {})
    );
    delivery.setState({
      hasGateway: push.platform === "ios" && profile.is_push_gateway_configured
    });
    this.isRegistered = true;
    this.scheduleUpdate();
  }

  private getLanguage(): Language {
    return this.context.i18n.getState().language as Language;
  }

  /**
   * Runs `task` if `inputs` differ from those of its last run. A failed task runs again when the
   * connection or the device's state changes.
   */
  private runOnChange(
    name: string,
    inputs: unknown[],
    task: () => unknown
  ): void {
    const serializedInputs = JSON.stringify(inputs);
    if (this.inputsByTask.get(name) === serializedInputs) return;
    this.inputsByTask.set(name, serializedInputs);
    Promise.resolve(task()).catch((error: unknown) => {
      this.failedTasks.add(name);
      logFailure(error);
    });
  }
}
