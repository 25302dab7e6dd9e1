import type { i18n as I18n } from "i18next";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createI18n, resolveLanguage } from "../i18n/createI18n";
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

/** Returns a store of the translations in the preferred language. */
export function createI18nStore(
  preferences: StoreApi<Preferences>,
  deviceLocale: string
): StoreApi<I18n> {
  const createPreferredI18n = (): I18n =>
    createI18n(resolveLanguage(preferences.getState().language, deviceLocale));
  const store = createStore(createPreferredI18n);
  preferences.subscribe((current, previous) => {
    if (current.language !== previous.language)
      store.setState(createPreferredI18n(), true);
  });
  return store;
}
