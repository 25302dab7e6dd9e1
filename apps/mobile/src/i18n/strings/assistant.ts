import { defineStrings } from "../defineStrings";

export const assistant = defineStrings({
  "pt-BR": { title: "Assistente" },
  en: { title: "Assistant" }
});
