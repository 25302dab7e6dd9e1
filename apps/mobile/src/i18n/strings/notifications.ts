import { defineStrings } from "../defineStrings";

export const notifications = defineStrings({
  "pt-BR": {},
  en: {}
});
