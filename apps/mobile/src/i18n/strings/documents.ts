import { defineStrings } from "../defineStrings";

export const documents = defineStrings({
  "pt-BR": { title: "Documentos" },
  en: { title: "Documents" }
});
