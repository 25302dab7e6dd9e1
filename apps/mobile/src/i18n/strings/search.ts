import { defineStrings } from "../defineStrings";

export const search = defineStrings({
  "pt-BR": {
    title: "Busca",
    field: "Buscar clientes e mensagens",
    hint: "Busque por nome, telefone, e-mail, CNPJ, etiqueta ou trecho de mensagem.",
    recent: "Abertos recentemente",
    groups: {
      leads: "Leads",
      companies: "Empresas",
      contacts: "Contatos",
      messages: "Mensagens"
    },
    showMore: "Mostrar mais {{hiddenCount}}",
    messageNumber: "Conversar no WhatsApp",
    saveNumber: "Salvar como contato",
    empty: "Nada encontrado. Tente outra palavra ou parte do telefone.",
    offlineResults:
      "Sem conexão: estes são só os resultados salvos neste aparelho.",
    offlineEmpty:
      "Nada encontrado neste aparelho. A busca continua quando a internet voltar."
  },
  en: {
    title: "Search",
    field: "Search customers and messages",
    hint: "Search by name, phone, e-mail, CNPJ, tag or words in a message.",
    recent: "Recently opened",
    groups: {
      leads: "Leads",
      companies: "Companies",
      contacts: "Contacts",
      messages: "Messages"
    },
    showMore: "Show {{hiddenCount}} more",
    messageNumber: "Message on WhatsApp",
    saveNumber: "Save as a contact",
    empty: "Nothing found. Try another word or part of the phone number.",
    offlineResults:
      "You're offline: these are only the results saved on this phone.",
    offlineEmpty:
      "Nothing found on this phone. The search continues once you're connected."
  }
});
