import { defineStrings } from "../defineStrings";

export const quickReplies = defineStrings({
  "pt-BR": {},
  en: {}
});
