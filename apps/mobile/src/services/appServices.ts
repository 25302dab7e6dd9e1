import type { i18n as I18n } from "i18next";
import type { StoreApi } from "zustand/vanilla";
import type { PlatformAdapters } from "../platform/adapters";
import { NotificationManager } from "./notifications/notificationManager";
import {
  createI18nStore,
  createPreferencesStore,
  type Preferences
} from "./preferences";
import { Session } from "./session/session";

export interface AppServices {
  platform: PlatformAdapters;
  preferences: StoreApi<Preferences>;
  i18n: StoreApi<I18n>;
  session: Session;
  notifications: NotificationManager;
}

const servicesByPlatform = new WeakMap<PlatformAdapters, AppServices>();

/**
 * Returns the one set of services of `platform`. They outlive the React tree, which Android
 * unmounts and mounts again while the process and its socket keep running.
 */
export function getAppServices(platform: PlatformAdapters): AppServices {
  const services =
    servicesByPlatform.get(platform) ?? createAppServices(platform);
  servicesByPlatform.set(platform, services);
  return services;
}

function createAppServices(platform: PlatformAdapters): AppServices {
  const preferences = createPreferencesStore(platform.keyValueStore);
  const i18n = createI18nStore(preferences, platform.deviceLocale);
  const session = new Session(platform);
  const notifications = new NotificationManager(platform, session, i18n);
  return { platform, preferences, i18n, session, notifications };
}
