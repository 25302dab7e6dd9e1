import { screen, within } from "@testing-library/react-native";
import { fillField, pressElement, pressLabel, pressText } from "./interactions";

export async function openBoard() {
  await pressLabel("Funil");
  await screen.findByLabelText("Etapas do funil");
}

/** Returns queries that are limited to one stage's column. */
export function getColumn(stageName) {
  return within(screen.getByLabelText(`Etapa ${stageName}`));
}

export async function moveCardTo(cardName, stageName) {
  await pressLabel(`Mover ${cardName}`);
  await pressElement(await screen.findByRole("button", { name: stageName }));
}

/** Searches with the board's "+", and selects the result whose description matches. */
export async function addSearchResult(query, description) {
  await pressLabel("Adicionar ao funil");
  await fillField("Buscar contato ou empresa", query);
  await pressText(description);
}
