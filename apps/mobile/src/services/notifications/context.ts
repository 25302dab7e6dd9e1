import type { Records } from "@trato/shared/api";
import type { i18n as I18n } from "i18next";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "../../platform/keyValueStore";
import type {
  LocalNotification,
  PushService
} from "../../platform/pushService";
import { ApiError, NetworkError, SessionEndedError } from "../api/errors";
import { logWarning } from "../logger";
import type { Workspace } from "../workspace";

export interface DeviceState {
  /** Null until the system has answered. */
  isPermitted: boolean | null;
  /** When the app came to the foreground, by the device's clock. Null in the background. */
  foregroundSinceMs: number | null;
  openConversationId: string | null;
}

export interface Reminder {
  dueAt: string;
  /** Null once the reminder has fired and was cancelled from the tray. */
  notification: LocalNotification | null;
}

/** What the system's notifications hold for the signed-in user. It survives a restart. */
export interface DeliveryState {
  /** Whether the push gateway reaches this device. Null until the server has answered. */
  hasGateway: boolean | null;
  /** The notification that each group shows in the tray, oldest first. */
  displayed: Records["notification"][];
  /** The scheduled and the recently fired reminders, by follow-up id. */
  reminders: Record<string, Reminder>;
}

export interface NotificationContext {
  push: PushService;
  workspace: Workspace;
  i18n: StoreApi<I18n>;
  device: StoreApi<DeviceState>;
  delivery: StoreApi<DeliveryState>;
}

export function createDeliveryStore(
  keyValueStore: KeyValueStore
): StoreApi<DeliveryState> {
  return createStore<DeliveryState>()(
    persist(
      (): DeliveryState => ({ hasGateway: null, displayed: [], reminders: {} }),
      {
        name: "notifications.delivery",
        storage: createJSONStorage(() => keyValueStore)
      }
    )
  );
}

/** Returns how far the server's clock is ahead of the device's. */
export function getClockOffsetMs(workspace: Workspace): number {
  return workspace.getCurrentTime().getTime() - Date.now();
}

/** Logs the failure of background work, unless it is a request that will be sent again. */
export function logFailure(error: unknown): void {
  const isRequestFailure = [ApiError, NetworkError, SessionEndedError].some(
    errorClass => error instanceof errorClass
  );
  if (!isRequestFailure) logWarning("notifications", error);
}
