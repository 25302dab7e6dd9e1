import { defineStrings } from "../defineStrings";

export const records = defineStrings({
  "pt-BR": {
    types: { lead: "Lead", company: "Empresa", contact: "Contato" },
    fields: {
      name: "Nome",
      phone: "Telefone",
      email: "E-mail",
      tax_id: "CNPJ",
      tags: "Etiquetas"
    },
    placeholders: {
      name: "",
      phone: "DDD e número",
      email: "nome@empresa.com.br",
      tax_id: "00.000.000/0000-00",
      tags: "Separe por vírgula: vip, atacado"
    },
    validation: {
      nameRequired: "Informe o nome.",
      phoneRequired: "Informe o telefone.",
      noteRequired: "Escreva a nota.",
      tooLong: "Use no máximo {{maxLength, number}} caracteres.",
      phone: "Telefone inválido. Inclua o DDD: 11\u00a098765\u00a04321.",
      email: "E-mail inválido. Use o formato nome@empresa.com.br.",
      cnpj: "CNPJ inválido. Confira os 14 caracteres.",
      tags: "Use até {{maxCount}} etiquetas, com até {{maxLength}} caracteres cada."
    },
    company: {
      create: "Nova empresa",
      edit: "Editar empresa",
      search: "Buscar empresa",
      none: "Sem empresa",
      notCached: "Empresa atual",
      empty: "Nenhuma empresa cadastrada ainda."
    },
    lead: {
      plural: "Leads",
      create: "Criar lead",
      edit: "Editar lead",
      linkCompany: "Vincular a uma empresa",
      linkCompanyReason: "Para adicionar outros contatos"
    },
    contact: {
      create: "Novo contato",
      add: "Adicionar contato",
      edit: "Editar contato",
      empty: "Nenhum contato ainda. Adicione a pessoa com quem você negocia.",
      conversations: "Conversas",
      knownOpen: "Já tem este telefone. Toque para abrir.",
      knownUse: "Já tem este telefone. Toque para usar este contato.",
      openExisting: "Abrir contato",
      useExisting: "Usar contato"
    },
    actions: {
      call: "Ligar",
      email: "E-mail",
      whatsApp: "WhatsApp"
    },
    whatsApp: {
      newConversation: "Nova conversa",
      start: "Iniciar conversa",
      optional: "Opcional",
      knownContact: "Já está nos contatos",
      templateHint:
        "No WhatsApp, a primeira mensagem precisa ser um modelo aprovado.",
      chooseChannel: "Conversar por qual número?",
      noChannel:
        "Nenhum WhatsApp conectado. Um gerente pode conectar um número no painel."
    },
    card: {
      add: "Adicionar a um funil",
      addAnother: "Adicionar a outro funil",
      edit: "Editar valor e responsável"
    },
    tabs: {
      contacts: "Contatos",
      notes: "Notas",
      followUps: "Follow-ups",
      history: "Histórico"
    },
    note: {
      add: "Adicionar nota",
      create: "Nova nota",
      edit: "Editar nota",
      delete: "Excluir nota",
      body: "Nota",
      placeholder: "Só a sua equipe vê as notas.",
      readMore: "Ler mais",
      unsent: "Ainda não enviada",
      empty:
        "Nenhuma nota. Anote o que a equipe precisa saber sobre este cliente.",
      deleteTitle: "Excluir esta nota?",
      deleteMessage: "Ela será excluída para toda a equipe."
    },
    followUp: {
      add: "Adicionar follow-up",
      completed: "Concluídos",
      empty: "Nenhum follow-up. Agende o próximo passo com este cliente."
    },
    history: {
      empty:
        "Mensagens, mudanças de etapa, notas e follow-ups concluídos aparecem aqui.",
      created: "Lead criado",
      createdFromConversation:
        "Lead criado a partir de uma conversa no {{channel}}",
      entered: "Entrou no funil em {{to}}",
      moved: "Movido de {{from}} para {{to}}",
      followUpDone: "Follow-up concluído"
    },
    details: "Dados",
    copy: "Copiar",
    copied: "Copiado",
    showAllTags: "Mostrar todas as etiquetas",
    showMore: "Mostrar mais",
    partialList:
      "Pode haver mais. Por enquanto, só aparece o que está salvo neste aparelho.",
    phoneNotCached:
      "O telefone e o e-mail ainda não estão salvos neste aparelho.",
    reviewFailedEdit: "Toque para rever o que você digitou."
  },
  en: {
    types: { lead: "Lead", company: "Company", contact: "Contact" },
    fields: {
      name: "Name",
      phone: "Phone",
      email: "E-mail",
      tax_id: "CNPJ",
      tags: "Tags"
    },
    placeholders: {
      name: "",
      phone: "Area code and number",
      email: "name@company.com",
      tax_id: "00.000.000/0000-00",
      tags: "Separate with commas: vip, retail"
    },
    validation: {
      nameRequired: "Enter a name.",
      phoneRequired: "Enter a phone number.",
      noteRequired: "Write the note.",
      tooLong: "Use at most {{maxLength, number}} characters.",
      phone: "Invalid phone. Include the area code: 11\u00a098765\u00a04321.",
      email: "Invalid e-mail. Use the format name@company.com.",
      cnpj: "Invalid CNPJ. Check its 14 characters.",
      tags: "Use up to {{maxCount}} tags of up to {{maxLength}} characters each."
    },
    company: {
      create: "New company",
      edit: "Edit company",
      search: "Search companies",
      none: "No company",
      notCached: "Current company",
      empty: "No companies yet."
    },
    lead: {
      plural: "Leads",
      create: "Create lead",
      edit: "Edit lead",
      linkCompany: "Link to a company",
      linkCompanyReason: "To add other contacts"
    },
    contact: {
      create: "New contact",
      add: "Add contact",
      edit: "Edit contact",
      empty: "No contacts yet. Add the person you deal with.",
      conversations: "Conversations",
      knownOpen: "Already has this number. Tap to open.",
      knownUse: "Already has this number. Tap to use this contact.",
      openExisting: "Open contact",
      useExisting: "Use contact"
    },
    actions: {
      call: "Call",
      email: "E-mail",
      whatsApp: "WhatsApp"
    },
    whatsApp: {
      newConversation: "New conversation",
      start: "Start conversation",
      optional: "Optional",
      knownContact: "Already a contact",
      templateHint:
        "On WhatsApp, the first message must be an approved template.",
      chooseChannel: "Message from which number?",
      noChannel:
        "No WhatsApp is connected. A manager can connect a number in the console."
    },
    card: {
      add: "Add to a pipeline",
      addAnother: "Add to another pipeline",
      edit: "Edit value and owner"
    },
    tabs: {
      contacts: "Contacts",
      notes: "Notes",
      followUps: "Follow-ups",
      history: "History"
    },
    note: {
      add: "Add note",
      create: "New note",
      edit: "Edit note",
      delete: "Delete note",
      body: "Note",
      placeholder: "Only your team sees notes.",
      readMore: "Read more",
      unsent: "Not sent yet",
      empty:
        "No notes. Write down what the team should know about this customer.",
      deleteTitle: "Delete this note?",
      deleteMessage: "It will be deleted for the whole team."
    },
    followUp: {
      add: "Add follow-up",
      completed: "Completed",
      empty: "No follow-ups. Schedule the next step with this customer."
    },
    history: {
      empty:
        "Messages, stage moves, notes and completed follow-ups appear here.",
      created: "Lead created",
      createdFromConversation:
        "Lead created from a conversation on {{channel}}",
      entered: "Entered the pipeline at {{to}}",
      moved: "Moved from {{from}} to {{to}}",
      followUpDone: "Follow-up completed"
    },
    details: "Details",
    copy: "Copy",
    copied: "Copied",
    showAllTags: "Show all tags",
    showMore: "Show more",
    partialList:
      "There may be more. For now, this shows only what is saved on this phone.",
    phoneNotCached: "The number and e-mail aren't saved on this phone yet.",
    reviewFailedEdit: "Tap to review what you typed."
  }
});
