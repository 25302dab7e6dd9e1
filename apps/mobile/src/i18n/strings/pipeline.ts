import { defineStrings } from "../defineStrings";

export const pipeline = defineStrings({
  "pt-BR": { title: "Funil" },
  en: { title: "Pipeline" }
});
