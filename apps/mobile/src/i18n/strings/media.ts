import { defineStrings } from "../defineStrings";

export const media = defineStrings({
  "pt-BR": {},
  en: {}
});
