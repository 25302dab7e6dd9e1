import { defineStrings } from "../defineStrings";

export const notifications = defineStrings({
  "pt-BR": {
    channels: {
      messages: "Mensagens de clientes",
      assignments: "Conversas atribuídas a mim",
      followUps: "Lembretes de follow-up",
      connection: "Conexão em segundo plano"
    },
    assignment: "Esta conversa agora está com você.",
    windowClosing:
      "Ainda sem resposta. A janela do WhatsApp fecha em menos de 2 horas.",
    test: "As notificações estão funcionando.",
    summary: "{{conversationCount}} conversas têm novidades.",
    serviceTitle: "Pronto para receber mensagens",
    serviceBody: "Para parar, fique offline nos Ajustes."
  },
  en: {
    channels: {
      messages: "Customer messages",
      assignments: "Conversations assigned to me",
      followUps: "Follow-up reminders",
      connection: "Background connection"
    },
    assignment: "This conversation is now assigned to you.",
    windowClosing:
      "Still unanswered. The WhatsApp window closes in under 2 hours.",
    test: "Notifications are working.",
    summary: "{{conversationCount}} conversations have updates.",
    serviceTitle: "Ready to receive messages",
    serviceBody: "To stop, go offline in Settings."
  }
});
