import { defineStrings } from "../defineStrings";

export const documents = defineStrings({
  "pt-BR": {
    title: "Documentos",
    search: "Buscar por nome ou pasta",
    empty:
      "Nenhum documento ainda. O gerente adiciona catálogos, tabelas e contratos no painel do Trato.",
    noResults: "Nenhum documento encontrado. Tente outra palavra.",
    searchForMore: "Há mais documentos. Use a busca para encontrá-los.",
    availableOffline: "Disponível offline",
    keepOffline: "Baixar para usar offline",
    options: "Opções de {{name}}"
  },
  en: {
    title: "Documents",
    search: "Search by name or folder",
    empty:
      "No documents yet. Your manager adds catalogs, price lists and contracts in the Trato console.",
    noResults: "No documents found. Try another word.",
    searchForMore: "There are more documents. Search to find them.",
    availableOffline: "Available offline",
    keepOffline: "Download for offline use",
    options: "Options for {{name}}"
  }
});
