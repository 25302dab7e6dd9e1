// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance, type i18n as I18n } from "i18next";
import type { Preferences } from "../services/preferences";
import type { Language } from "./defineStrings";
import { getTranslations } from "./translations";

export function resolveLanguage(
  preference: Preferences["language"],
  deviceLocale: string
): Language {
  if (preference !== "system") return preference;
  return deviceLocale.startsWith("en") ? "en" : "pt-BR";
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance({
    lng: language,
    resources: { [language]: { translation: getTranslations(language) } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false }
  });
  void i18n.init();
  return i18n;
}
