import { defineStrings } from "../defineStrings";

export const assistant = defineStrings({
  "pt-BR": {
    title: "Assistente",
    unavailable: "O assistente está indisponível, tente de novo.",
    welcomeTitle: "O que você quer saber?",
    welcomeText:
      "Pergunte sobre seus leads, funis, follow-ups e conversas. As respostas vêm dos dados que você pode ver.",
    prompts: [
      "Quais leads estão parados há mais de 14 dias?",
      "Quem está esperando resposta?",
      "Quais são meus follow-ups de hoje?",
      "Quanto vendemos este mês?",
      "Como está o funil?",
      "Quais janelas do WhatsApp vão fechar?"
    ],
    questionField: "Pergunte ao assistente",
    ask: "Perguntar",
    answering: "Consultando seus dados…",
    redacted:
      "Esta resposta citava uma conversa que você não pode mais ver. Pergunte de novo para atualizar.",
    openCitation: {
      lead: "Abrir lead {{name}}",
      company: "Abrir empresa {{name}}",
      contact: "Abrir contato {{name}}",
      conversation: "Abrir conversa com {{name}}"
    },
    summary: {
      title: "Resumo da conversa",
      loading: "Lendo a conversa…",
      messageCount_one: "Com base em {{count}} mensagem.",
      messageCount_other: "Com base nas últimas {{count}} mensagens.",
      skippedAudio_one: "{{count}} áudio ficou fora do resumo.",
      skippedAudio_other: "{{count}} áudios ficaram fora do resumo.",
      saveAsNote: "Salvar como nota",
      saved: "Resumo salvo como nota interna."
    },
    suggest: {
      label: "Sugerir resposta",
      loading: "Preparando sugestão",
      none: "Não encontrei uma resposta que combine com esta conversa."
    }
  },
  en: {
    title: "Assistant",
    unavailable: "Assistant is unavailable, try again.",
    welcomeTitle: "What would you like to know?",
    welcomeText:
      "Ask about your leads, pipelines, follow-ups and conversations. Answers come from the data you can see.",
    prompts: [
      "Which leads are stalled over 14 days?",
      "Who is waiting for a reply?",
      "What are my follow-ups for today?",
      "How much did we sell this month?",
      "How is the pipeline?",
      "Which WhatsApp windows are about to close?"
    ],
    questionField: "Ask the assistant",
    ask: "Ask",
    answering: "Checking your data…",
    redacted:
      "This answer cited a conversation you can no longer see. Ask again to refresh it.",
    openCitation: {
      lead: "Open lead {{name}}",
      company: "Open company {{name}}",
      contact: "Open contact {{name}}",
      conversation: "Open conversation with {{name}}"
    },
    summary: {
      title: "Conversation summary",
      loading: "Reading the conversation…",
      messageCount_one: "Based on {{count}} message.",
      messageCount_other: "Based on the last {{count}} messages.",
      skippedAudio_one: "{{count}} audio message was left out of the summary.",
      skippedAudio_other:
        "{{count}} audio messages were left out of the summary.",
      saveAsNote: "Save as note",
      saved: "Summary saved as an internal note."
    },
    suggest: {
      label: "Suggest",
      loading: "Preparing a suggestion",
      none: "I found no reply that fits this conversation."
    }
  }
});
