import { defineStrings } from "../defineStrings";

export const search = defineStrings({
  "pt-BR": { title: "Busca" },
  en: { title: "Search" }
});
