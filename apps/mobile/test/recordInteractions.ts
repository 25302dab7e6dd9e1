import { fillField, pressLabel, pressText } from "./interactions";

export async function openSearch() {
  await pressLabel(/^Busca(,|$)/);
}

export async function typeQuery(text) {
  await fillField("Buscar clientes e mensagens", text);
}

export async function searchText(text) {
  await openSearch();
  await typeQuery(text);
}

/** Opens the lead, company or contact named `name` from Search. */
export async function openRecord(name) {
  await searchText(name);
  await pressText(name);
}
