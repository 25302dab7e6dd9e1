import type { Language } from "./defineStrings";
import { auth } from "./strings/auth";
import { common } from "./strings/common";
import { conversation } from "./strings/conversation";
import { errors } from "./strings/errors";
import { inbox } from "./strings/inbox";
import { outbox } from "./strings/outbox";
import { settings } from "./strings/settings";

const STRING_GROUPS = {
  auth,
  common,
  conversation,
  errors,
  inbox,
  outbox,
  settings
};

export type Translations = {
  [Name in keyof typeof STRING_GROUPS]: (typeof STRING_GROUPS)[Name]["pt-BR"];
};

export function getTranslations(language: Language): Translations {
  const entries = Object.entries(STRING_GROUPS).map(([name, group]) => [
    name,
    group[language]
  ]);
  return Object.fromEntries(entries) as Translations;
}
