import { defineStrings } from "../defineStrings";

export const settings = defineStrings({
  "pt-BR": {
    title: "Ajustes",
    signOutTitle: "Sair do Trato?",
    signOutMessage:
      "As conversas e os arquivos salvos neste aparelho serão apagados. No servidor, nada muda.",
    signOutUnsent_one: "{{count}} item ainda não foi enviado e será perdido.",
    signOutUnsent_other:
      "{{count}} itens ainda não foram enviados e serão perdidos."
  },
  en: {
    title: "Settings",
    signOutTitle: "Sign out of Trato?",
    signOutMessage:
      "Conversations and files saved on this phone will be erased. Nothing changes on the server.",
    signOutUnsent_one: "{{count}} item hasn't been sent and will be lost.",
    signOutUnsent_other: "{{count}} items haven't been sent and will be lost."
  }
});
