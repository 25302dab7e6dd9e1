import { defineStrings } from "../defineStrings";

export const outbox = defineStrings({
  "pt-BR": {
    title: "Não enviados",
    banner_one: "{{count}} item não foi enviado. Toque para ver.",
    banner_other: "{{count}} itens não foram enviados. Toque para ver.",
    empty: "Nenhum envio com falha.",
    messageTo: "Mensagem para {{name}}",
    noteAbout: "Nota interna sobre {{name}}",
    openConversation: "Abrir conversa",
    discardTitle: "Descartar este item?",
    discardMessage:
      "Ele será apagado sem ser enviado, junto com as alterações ligadas a ele."
  },
  en: {
    title: "Unsent",
    banner_one: "{{count}} item wasn't sent. Tap to review.",
    banner_other: "{{count}} items weren't sent. Tap to review.",
    empty: "Nothing has failed to send.",
    messageTo: "Message to {{name}}",
    noteAbout: "Internal note about {{name}}",
    openConversation: "Open conversation",
    discardTitle: "Discard this item?",
    discardMessage:
      "It will be erased without being sent, along with any changes linked to it."
  }
});
