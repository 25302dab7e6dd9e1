import { defineStrings } from "../defineStrings";

export const inbox = defineStrings({
  "pt-BR": {
    title: "Conversas",
    filters: {
      all: "Todas",
      mine: "Minhas",
      unassigned: "Sem responsável",
      unread: "Não lidas",
      unanswered: "Sem resposta"
    },
    empty: {
      all: "Nenhuma conversa por aqui. Quando um cliente escrever, ela aparece na hora.",
      mine: "Nenhuma conversa com você. Abra uma sem responsável e toque em Assumir.",
      unassigned: "Todas as conversas já têm responsável.",
      unread: "Tudo lido por aqui.",
      unanswered: "Nenhum cliente esperando resposta.",
      scoped: "Nenhuma conversa com estes filtros."
    },
    filter: "Filtrar conversas",
    clearFilter: "Limpar filtros",
    status: "Situação",
    statuses: {
      unresolved: "Abertas e pendentes",
      open: "Abertas",
      pending: "Pendentes",
      closed: "Resolvidas"
    },
    changeStatus: { open: "Reabrir", pending: "Pendente", closed: "Resolver" },
    draft: "Rascunho:",
    wait: {
      minutes: "há {{count}} min",
      hours: "há {{count}} h",
      days_one: "há {{count}} dia",
      days_other: "há {{count}} dias"
    },
    channel: "Canal",
    allChannels: "Todos os canais",
    channelTypes: {
      whatsapp: "WhatsApp",
      instagram: "Instagram",
      messenger: "Messenger",
      webchat: "Chat do site"
    },
    unreadCount_one: "{{count}} não lida",
    unreadCount_other: "{{count}} não lidas"
  },
  en: {
    title: "Inbox",
    filters: {
      all: "All",
      mine: "Mine",
      unassigned: "Unassigned",
      unread: "Unread",
      unanswered: "Unanswered"
    },
    empty: {
      all: "No conversations here. When a customer writes, it shows up right away.",
      mine: "Nothing is assigned to you. Open an unassigned conversation and tap Assign to me.",
      unassigned: "Every conversation has an assignee.",
      unread: "You've read everything.",
      unanswered: "No customer is waiting for a reply.",
      scoped: "No conversation matches these filters."
    },
    filter: "Filter conversations",
    clearFilter: "Clear filters",
    status: "Status",
    statuses: {
      unresolved: "Open and pending",
      open: "Open",
      pending: "Pending",
      closed: "Resolved"
    },
    changeStatus: { open: "Reopen", pending: "Pending", closed: "Resolve" },
    draft: "Draft:",
    wait: {
      minutes: "{{count}} min ago",
      hours: "{{count}} h ago",
      days_one: "{{count}} day ago",
      days_other: "{{count}} days ago"
    },
    channel: "Channel",
    allChannels: "All channels",
    channelTypes: {
      whatsapp: "WhatsApp",
      instagram: "Instagram",
      messenger: "Messenger",
      webchat: "Website chat"
    },
    unreadCount_one: "{{count}} unread",
    unreadCount_other: "{{count}} unread"
  }
});
