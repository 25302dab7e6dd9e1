import { defineStrings } from "../defineStrings";

export const common = defineStrings({
  "pt-BR": {
    back: "Voltar",
    cancel: "Cancelar",
    close: "Fechar",
    discard: "Descartar",
    retry: "Tentar de novo",
    loading: "Carregando",
    today: "Hoje",
    yesterday: "Ontem",
    tomorrow: "Amanhã",
    weekdays: [
      "Domingo",
      "Segunda",
      "Terça",
      "Quarta",
      "Quinta",
      "Sexta",
      "Sábado"
    ],
    datePattern: "dd/MM/yy",
    offlineBanner: "Sem conexão. Enviaremos tudo quando ela voltar.",
    offlineEmpty:
      "Isto ainda não está salvo neste aparelho. Aparece aqui quando a internet voltar.",
    crash: "Algo deu errado. O que você ainda não enviou continua salvo.",
    save: "Salvar",
    edit: "Editar",
    delete: "Excluir",
    undo: "Desfazer",
    open: "Abrir",
    clearSearch: "Limpar busca",
    discardInputTitle: "Sair sem salvar?",
    discardInputMessage: "O que você digitou será perdido.",
    reloadApp: "Recarregar"
  },
  en: {
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    discard: "Discard",
    retry: "Retry",
    loading: "Loading",
    today: "Today",
    yesterday: "Yesterday",
    tomorrow: "Tomorrow",
    weekdays: [
      "Sunday",
      "Monday",
      "Tuesday",
      "Wednesday",
      "Thursday",
      "Friday",
      "Saturday"
    ],
    datePattern: "MM/dd/yy",
    offlineBanner: "You're offline. We'll send everything when you're back.",
    offlineEmpty:
      "This isn't saved on this phone yet. It will appear once you're connected.",
    crash: "Something went wrong. What you haven't sent yet is still saved.",
    save: "Save",
    edit: "Edit",
    delete: "Delete",
    undo: "Undo",
    open: "Open",
    clearSearch: "Clear search",
    discardInputTitle: "Leave without saving?",
    discardInputMessage: "What you typed will be lost.",
    reloadApp: "Reload"
  }
});
