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
    banner: {
      unassigned: "Ninguém assumiu esta conversa.",
      pending: "Pendente: aguardando o cliente",
      closed: "Resolvida"
    },
    menu: {
      open: "Ações da conversa",
      createLead: "Criar lead",
      followUp: "Agendar follow-up",
      summarize: "Resumir",
      openContact: "Abrir contato"
    },
    changeStatus: {
      open: "Reabrir",
      pending: "Marcar como pendente",
      closed: "Resolver"
    },
    statusChanged: {
      open: "Conversa reaberta.",
      pending: "Conversa marcada como pendente.",
      closed: "Conversa resolvida."
    },
    transfer: {
      action: "Transferir",
      title: "Transferir para",
      accessNotice: "Depois de transferir, você deixa de ver esta conversa.",
      empty: "Não há mais ninguém na equipe para receber esta conversa.",
      release: "Deixar sem responsável",
      done: "Conversa transferida para {{name}}.",
      released: "A conversa ficou sem responsável."
    },
    moreOptions: "Mais opções",
    attach: "Anexar",
    discardAttachmentsTitle: "Sair sem enviar?",
    discardAttachmentsMessage_one: "O anexo que você escolheu será descartado.",
    discardAttachmentsMessage_other:
      "Os {{count}} anexos que você escolheu serão descartados.",
    tooLong: "Texto longo demais ({{counter}}). Divida em partes.",
    note: {
      start: "Escrever nota interna",
      notice: "Só a equipe vê. O cliente não recebe.",
      save: "Salvar nota",
      exit: "Sair da nota interna"
    },
    reply: "Responder",
    cancelReply: "Cancelar resposta",
    quoteHidden: "Neste canal, o cliente não vê a citação.",
    copy: "Copiar",
    copied: "Mensagem copiada.",
    loadOlder: "Carregar anteriores",
    jumpToLatest: "Ir para a última mensagem",
    newMessages_one: "{{count}} mensagem nova",
    newMessages_other: "{{count}} mensagens novas",
    highlighted: "Mensagem em destaque",
    messageNotFound: "Essa mensagem não está mais na conversa.",
    edited: "Editada {{time}}",
    reaction: "Reação: {{emoji}}",
    forwarded: "Encaminhada",
    buttonReply: "Tocou no botão",
    newNumber: "O cliente mudou para o número {{phone}}",
    openMap: "Abrir no mapa",
    order: { product: "Produto", total: "Total: {{amount}}" },
    sentFrom: {
      whatsapp: "Pelo WhatsApp Business",
      instagram: "Pelo Instagram",
      messenger: "Pelo Messenger",
      webchat: "Pelo site"
    },
    links: {
      ad: "Veio de um anúncio",
      product: "Perguntou sobre um produto",
      share: "Publicação compartilhada",
      story_mention: "Mencionou você em um story",
      story_reply: "Respondeu ao seu story"
    },
    window: {
      hoursLeft: "{{count}} h",
      lastHour: "<1 h",
      closed: "Fechada",
      openLabel: "Janela do WhatsApp aberta: {{time}}",
      closedLabel: "Janela do WhatsApp fechada",
      closedNotice:
        "O cliente não escreve há mais de 24 horas. Para retomar, o WhatsApp exige um modelo.",
      neverOpened: "Para começar uma conversa, o WhatsApp exige um modelo.",
      templateQueued:
        "Modelo na fila de envio. Você poderá escrever assim que o cliente responder.",
      awaitingReply:
        "Modelo enviado. Você poderá escrever assim que o cliente responder.",
      deadline_one:
        "O {{channel}} só aceita respostas até 24 horas depois da última mensagem do cliente. Você poderá responder quando ele escrever de novo.",
      deadline_other:
        "O {{channel}} só aceita respostas até {{count}} dias depois da última mensagem do cliente. Você poderá responder quando ele escrever de novo."
    },
    disconnected: {
      agent:
        "O canal {{channel}} está desconectado. Para responder, peça ao gerente para reconectá-lo.",
      manager:
        "O canal {{channel}} está desconectado. Para responder, reconecte-o em Canais, no painel do Trato."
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
    assignedToYou: "With you",
    assignedTo: "With {{name}}",
    teammate: "a teammate",
    assignToMe: "Assign to me",
    takeOverTitle: "Take over this conversation?",
    takeOverMessage: "It's assigned to {{name}} and will move to you.",
    banner: {
      unassigned: "No one has taken this conversation.",
      pending: "Pending: waiting for the customer",
      closed: "Resolved"
    },
    menu: {
      open: "Conversation actions",
      createLead: "Create lead",
      followUp: "Schedule follow-up",
      summarize: "Summarize",
      openContact: "Open contact"
    },
    changeStatus: {
      open: "Reopen",
      pending: "Mark as pending",
      closed: "Resolve"
    },
    statusChanged: {
      open: "Conversation reopened.",
      pending: "Conversation marked as pending.",
      closed: "Conversation resolved."
    },
    transfer: {
      action: "Transfer",
      title: "Transfer to",
      accessNotice:
        "After the transfer, you'll no longer see this conversation.",
      empty: "There's no one else on the team to take this conversation.",
      release: "Leave unassigned",
      done: "Conversation transferred to {{name}}.",
      released: "The conversation is now unassigned."
    },
    moreOptions: "More options",
    attach: "Attach",
    discardAttachmentsTitle: "Leave without sending?",
    discardAttachmentsMessage_one:
      "The attachment you chose will be discarded.",
    discardAttachmentsMessage_other:
      "The {{count}} attachments you chose will be discarded.",
    tooLong: "Text is too long ({{counter}}). Split it into parts.",
    note: {
      start: "Write internal note",
      notice: "Only your team sees it, not the customer.",
      save: "Save note",
      exit: "Leave internal note"
    },
    reply: "Reply",
    cancelReply: "Cancel reply",
    quoteHidden: "On this channel, the customer won't see the quote.",
    copy: "Copy",
    copied: "Message copied.",
    loadOlder: "Load earlier messages",
    jumpToLatest: "Go to the latest message",
    newMessages_one: "{{count}} new message",
    newMessages_other: "{{count}} new messages",
    highlighted: "Highlighted message",
    messageNotFound: "That message is no longer in the conversation.",
    edited: "Edited {{time}}",
    reaction: "Reaction: {{emoji}}",
    forwarded: "Forwarded",
    buttonReply: "Tapped a button",
    newNumber: "The customer's number changed to {{phone}}",
    openMap: "Open in maps",
    order: { product: "Product", total: "Total: {{amount}}" },
    sentFrom: {
      whatsapp: "From WhatsApp Business",
      instagram: "From Instagram",
      messenger: "From Messenger",
      webchat: "From the website"
    },
    links: {
      ad: "Came from an ad",
      product: "Asked about a product",
      share: "Shared post",
      story_mention: "Mentioned you in a story",
      story_reply: "Replied to your story"
    },
    window: {
      hoursLeft: "{{count}} h",
      lastHour: "<1 h",
      closed: "Closed",
      openLabel: "WhatsApp window open: {{time}}",
      closedLabel: "WhatsApp window closed",
      closedNotice:
        "The customer last wrote over 24 hours ago. To continue, WhatsApp requires a template.",
      neverOpened: "To start a conversation, WhatsApp requires a template.",
      templateQueued:
        "Template queued. You can write as soon as the customer replies.",
      awaitingReply:
        "Template sent. You can write as soon as the customer replies.",
      deadline_one:
        "{{channel}} accepts replies only within 24 hours of the customer's last message. You can reply when they write again.",
      deadline_other:
        "{{channel}} accepts replies only within {{count}} days of the customer's last message. You can reply when they write again."
    },
    disconnected: {
      agent:
        "{{channel}} is disconnected. To reply, ask your manager to reconnect it.",
      manager:
        "{{channel}} is disconnected. To reply, reconnect it in the Trato console."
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
