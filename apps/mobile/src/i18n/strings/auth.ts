import { defineStrings } from "../defineStrings";

export const auth = defineStrings({
  "pt-BR": {
    headline: "Da conversa ao trato feito.",
    description:
      "WhatsApp, Instagram, Messenger e o chat do site em um só lugar, ao lado do seu funil de vendas.",
    signIn: "Entrar",
    accountHint: "Use a conta criada pela sua empresa.",
    sessionExpired:
      "Sua sessão expirou. Entre de novo: o que você não enviou continua salvo.",
    noMembership: "Nenhuma conta ativa para este login",
    noMembershipHint:
      "Peça ao gerente da sua empresa um convite para {{email}}.",
    signOut: "Sair"
  },
  en: {
    headline: "From first message to done deal.",
    description:
      "WhatsApp, Instagram, Messenger and website chat in one place, next to your sales pipeline.",
    signIn: "Sign in",
    accountHint: "Use the account that your company created.",
    sessionExpired:
      "Your session expired. Sign in again: what you haven't sent is still saved.",
    noMembership: "No active account for this login",
    noMembershipHint: "Ask your company's manager to invite {{email}}.",
    signOut: "Sign out"
  }
});
