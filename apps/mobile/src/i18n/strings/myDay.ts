import { defineStrings } from "../defineStrings";

export const myDay = defineStrings({
  "pt-BR": {
    title: "Meu dia",
    scopes: { mine: "Meus", team: "Equipe" },
    indicators: {
      open_conversations: "Conversas abertas",
      unread_conversations: "Conversas não lidas",
      unanswered_conversations: "Sem resposta há mais de 1\u00a0h",
      overdue_follow_ups: "Follow-ups atrasados",
      won_this_month: "Leads ganhos no mês"
    },
    singularIndicators: {
      open_conversations: "Conversa aberta",
      unread_conversations: "Conversa não lida",
      unanswered_conversations: "Sem resposta há mais de 1\u00a0h",
      overdue_follow_ups: "Follow-up atrasado",
      won_this_month: "Lead ganho no mês"
    },
    emptyIndicators: {
      open_conversations: "Nenhuma conversa aberta.",
      unread_conversations: "Tudo lido por aqui.",
      unanswered_conversations: "Nenhum cliente espera há mais de 1 hora.",
      overdue_follow_ups: "Nenhum follow-up atrasado.",
      won_this_month: "Nenhum lead ganho neste mês ainda."
    },
    indicatorsFailed:
      "Não foi possível atualizar os indicadores. Toque para tentar de novo.",
    overdue: "Atrasados",
    upcoming: "Próximos 7 dias",
    showAllOverdue: "Ver todos os atrasados",
    empty: "Nenhum follow-up. Adicione um em qualquer lead ou empresa."
  },
  en: {
    title: "My Day",
    scopes: { mine: "Mine", team: "Team" },
    indicators: {
      open_conversations: "Open conversations",
      unread_conversations: "Unread",
      unanswered_conversations: "Unanswered over 1\u00a0h",
      overdue_follow_ups: "Overdue follow-ups",
      won_this_month: "Leads won this month"
    },
    singularIndicators: {
      open_conversations: "Open conversation",
      unread_conversations: "Unread",
      unanswered_conversations: "Unanswered over 1\u00a0h",
      overdue_follow_ups: "Overdue follow-up",
      won_this_month: "Lead won this month"
    },
    emptyIndicators: {
      open_conversations: "No open conversations.",
      unread_conversations: "You've read everything.",
      unanswered_conversations: "No customer has waited over 1 hour.",
      overdue_follow_ups: "No overdue follow-ups.",
      won_this_month: "No leads won this month yet."
    },
    indicatorsFailed: "Couldn't update the indicators. Tap to retry.",
    overdue: "Overdue",
    upcoming: "Upcoming",
    showAllOverdue: "See all overdue",
    empty: "No follow-ups. Add one from any lead or company."
  }
});
