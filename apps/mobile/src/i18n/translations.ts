import type { Language } from "./defineStrings";
import { assistant } from "./strings/assistant";
import { auth } from "./strings/auth";
import { common } from "./strings/common";
import { conversation } from "./strings/conversation";
import { documents } from "./strings/documents";
import { errors } from "./strings/errors";
import { followUps } from "./strings/followUps";
import { inbox } from "./strings/inbox";
import { media } from "./strings/media";
import { myDay } from "./strings/myDay";
import { notifications } from "./strings/notifications";
import { outbox } from "./strings/outbox";
import { pipeline } from "./strings/pipeline";
import { quickReplies } from "./strings/quickReplies";
import { records } from "./strings/records";
import { search } from "./strings/search";
import { settings } from "./strings/settings";
import { templates } from "./strings/templates";

const STRING_GROUPS = {
  assistant,
  auth,
  common,
  conversation,
  documents,
  errors,
  followUps,
  inbox,
  media,
  myDay,
  notifications,
  outbox,
  pipeline,
  quickReplies,
  records,
  search,
  settings,
  templates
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
