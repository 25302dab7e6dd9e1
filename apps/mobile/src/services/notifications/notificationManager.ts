import type { i18n as I18n } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PlatformAdapters } from "../../platform/adapters";
import type { Session, SessionState } from "../session/session";
import { SUMMARY_ID } from "./content";
import {
  createDeliveryStore,
  logFailure,
  type DeliveryState,
  type DeviceState
} from "./context";
import { WorkspaceNotifier } from "./workspaceNotifier";

const HAS_PROMPTED_KEY = "notifications.hasPrompted";

/** Notifies whoever is signed in, with or without a React tree. */
export class NotificationManager {
  readonly device = createStore<DeviceState>(() => ({
    isPermitted: null,
    foregroundSinceMs: null,
    openConversationId: null
  }));
  readonly delivery: StoreApi<DeliveryState>;
  private notifier: WorkspaceNotifier | null = null;

  constructor(
    private readonly platform: PlatformAdapters,
    session: Session,
    private readonly i18n: StoreApi<I18n>
  ) {
    this.delivery = createDeliveryStore(platform.keyValueStore);
    this.handleSessionState(session.store.getState());
    session.store.subscribe(state => this.handleSessionState(state));
  }

  /** Reports that the signed-in user sees the app. The first time, it asks for the permission. */
  enterForeground(): void {
    this.device.setState({ foregroundSinceMs: Date.now() });
    this.platform.push.cancelNotification(SUMMARY_ID).catch(logFailure);
    this.refreshPermission().catch(logFailure);
  }

  enterBackground(): void {
    this.device.setState({ foregroundSinceMs: null });
  }

  setOpenConversation(openConversationId: string | null): void {
    this.device.setState({ openConversationId });
  }

  close(): void {
    this.notifier?.close();
    this.notifier = null;
  }

  private handleSessionState(state: SessionState): void {
    const { platform, i18n, device, delivery } = this;
    const { push } = platform;
    const wasSignedIn = this.notifier !== null;
    this.close();
    if (state.status === "signedIn") {
      const { workspace } = state;
      const context = { push, workspace, i18n, device, delivery };
      this.notifier = new WorkspaceNotifier(context);
    } else if (wasSignedIn) {
      delivery.setState(delivery.getInitialState());
      push.unregister().catch(logFailure);
    }
  }

  private async refreshPermission(): Promise<void> {
    const { push, keyValueStore } = this.platform;
    const hasPrompted = keyValueStore.getItem(HAS_PROMPTED_KEY) !== null;
    keyValueStore.setItem(HAS_PROMPTED_KEY, "true");
    const isPermitted = hasPrompted
      ? await push.hasPermission()
      : await push.requestPermission();
    this.device.setState({ isPermitted });
  }
}
