import type { StoreApi } from "zustand/vanilla";
import type { PlatformAdapters } from "../platform/adapters";
import { createPreferencesStore, type Preferences } from "./preferences";
import { Session } from "./session/session";

export interface AppServices {
  platform: PlatformAdapters;
  preferences: StoreApi<Preferences>;
  session: Session;
}

const servicesByPlatform = new WeakMap<PlatformAdapters, AppServices>();

/**
 * Returns the one set of services of `platform`. They outlive the React tree, which Android
 * unmounts and mounts again while the process and its socket keep running.
 */
export function getAppServices(platform: PlatformAdapters): AppServices {
  const services = servicesByPlatform.get(platform) ?? {
    platform,
    preferences: createPreferencesStore(platform.keyValueStore),
    session: new Session(platform)
  };
  servicesByPlatform.set(platform, services);
  return services;
}
