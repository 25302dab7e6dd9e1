import { defineStrings } from "../defineStrings";

export const records = defineStrings({
  "pt-BR": {},
  en: {}
});
