import { defineStrings } from "../defineStrings";

export const templates = defineStrings({
  "pt-BR": {},
  en: {}
});
