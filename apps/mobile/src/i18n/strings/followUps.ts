import { defineStrings } from "../defineStrings";

export const followUps = defineStrings({
  "pt-BR": {},
  en: {}
});
