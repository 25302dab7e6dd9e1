import { defineStrings } from "../defineStrings";

export const myDay = defineStrings({
  "pt-BR": { title: "Meu dia" },
  en: { title: "My Day" }
});
