import { defineStrings } from "../defineStrings";

export const conversation = defineStrings({
  "pt-BR": {
    title: "Conversa",
    empty: "Nenhuma mensagem ainda.",
    messageField: "Mensagem",
    send: "Enviar",
    unassigned: "Sem responsável",
    assignedToYou: "Com você",
    assignedTo: "Com {{name}}",
    teammate: "outra pessoa",
    assignToMe: "Assumir",
    takeOverTitle: "Assumir esta conversa?",
    takeOverMessage: "Ela está com {{name}} e passará para você.",
    window: {
      hoursLeft: "{{count}} h",
      lastHour: "<1 h",
      closed: "Fechada",
      openLabel: "Janela do WhatsApp aberta: {{time}}",
      closedLabel: "Janela do WhatsApp fechada",
      closedNotice:
        "Já se passaram 24 horas desde a última mensagem do cliente."
    },
    statuses: {
      queued: "Na fila",
      sent: "Enviada",
      delivered: "Entregue",
      read: "Lida",
      failed: "Não enviada"
    },
    kinds: {
      text: "Mensagem",
      image: "Foto",
      audio: "Áudio",
      video: "Vídeo",
      file: "Arquivo",
      template: "Modelo",
      sticker: "Figurinha",
      location: "Localização",
      contact_card: "Contato",
      order: "Pedido",
      link: "Publicação",
      note: "Nota interna",
      system: "O cliente mudou de número",
      deleted: "Mensagem apagada",
      unsupported: "Mensagem que o Trato não consegue exibir"
    }
  },
  en: {
    title: "Conversation",
    empty: "No messages yet.",
    messageField: "Message",
    send: "Send",
    unassigned: "Unassigned",
    assignedToYou: "Assigned to you",
    assignedTo: "Assigned to {{name}}",
    teammate: "a teammate",
    assignToMe: "Assign to me",
    takeOverTitle: "Take over this conversation?",
    takeOverMessage: "It's assigned to {{name}} and will move to you.",
    window: {
      hoursLeft: "{{count}} h",
      lastHour: "<1 h",
      closed: "Closed",
      openLabel: "WhatsApp window open: {{time}}",
      closedLabel: "WhatsApp window closed",
      closedNotice: "It's been over 24 hours since the customer's last message."
    },
    statuses: {
      queued: "Queued",
      sent: "Sent",
      delivered: "Delivered",
      read: "Read",
      failed: "Failed"
    },
    kinds: {
      text: "Message",
      image: "Photo",
      audio: "Audio",
      video: "Video",
      file: "File",
      template: "Template",
      sticker: "Sticker",
      location: "Location",
      contact_card: "Contact",
      order: "Order",
      link: "Post",
      note: "Internal note",
      system: "The customer changed number",
      deleted: "Deleted message",
      unsupported: "A message that Trato can't display"
    }
  }
});
