import { defineStrings } from "../defineStrings";

export const quickReplies = defineStrings({
  "pt-BR": {
    title: "Respostas rápidas",
    hint: "Ou digite / no começo da mensagem",
    search: "Buscar por atalho ou título",
    empty:
      "Nenhuma resposta rápida ainda. O gerente pode criá-las no painel do Trato.",
    noMatch: "Nenhuma resposta com esse atalho ou título.",
    unresolved: "Complete antes de enviar:",
    fillToken: "Completar {{token}}"
  },
  en: {
    title: "Quick replies",
    hint: "Or type / at the start of a message",
    search: "Search by shortcut or title",
    empty:
      "No quick replies yet. A manager can create them in the Trato console.",
    noMatch: "No reply has that shortcut or title.",
    unresolved: "Fill in before sending:",
    fillToken: "Fill in {{token}}"
  }
});
