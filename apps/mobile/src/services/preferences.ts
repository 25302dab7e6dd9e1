import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "../platform/keyValueStore";

/** Choices that belong to the device rather than to a user. */
export interface Preferences {
  language: "system" | "pt-BR" | "en";
  theme: "system" | "light" | "dark";
}

export function createPreferencesStore(
  keyValueStore: KeyValueStore
): StoreApi<Preferences> {
  return createStore<Preferences>()(
    persist((): Preferences => ({ language: "system", theme: "system" }), {
      name: "preferences",
      storage: createJSONStorage(() => keyValueStore)
    })
  );
}
