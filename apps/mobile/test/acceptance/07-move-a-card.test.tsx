import { act, screen } from "@testing-library/react-native";
import { getColumn, moveCardTo, openBoard } from "../board";
import { pressText } from "../interactions";
import { createCrmTenant } from "./support/crm";
import { launchApp } from "./support/realServer";

const ONE_CARD = "1 cartão · R$ 1.500,00";
const NO_CARDS = "Nenhum cartão · R$ 0,00";

let crm, card, device;

beforeEach(async () => {
  crm = await createCrmTenant();
  card = await crm.createCompanyCard("Padaria Estrela", "Proposta");
  device = await launchApp(crm.tenant, crm.tenant.agent);
  await openBoard();
  await getColumn("Proposta").findByText(ONE_CARD);
  await getColumn("Proposta").findByText("Padaria Estrela");
});

it("updates the column counts and logs an activity", async () => {
  await moveCardTo("Padaria Estrela", "Negociação");

  expect(getColumn("Proposta").getByText(NO_CARDS)).toBeOnTheScreen();
  expect(getColumn("Negociação").getByText(ONE_CARD)).toBeOnTheScreen();
  await pressText("Padaria Estrela");
  await pressText("Histórico");
  expect(
    await screen.findByText("Movido de Proposta para Negociação")
  ).toBeOnTheScreen();
});

it("shows a colleague's move live", async () => {
  await act(() => crm.moveCard(card, "Ganho"));

  expect(
    await getColumn("Ganho").findByText("Padaria Estrela")
  ).toBeOnTheScreen();
  expect(await getColumn("Ganho").findByText(ONE_CARD)).toBeOnTheScreen();
});

it("snaps back with a toast when a colleague moved the same card first", async () => {
  await device.setNetworkMode("airplane");
  await moveCardTo("Padaria Estrela", "Negociação");
  await act(() => crm.moveCard(card, "Ganho"));

  await device.setNetworkMode("online");

  expect(
    await screen.findByText(/Outra pessoa alterou o cartão antes/)
  ).toBeOnTheScreen();
  expect(getColumn("Ganho").getByText("Padaria Estrela")).toBeOnTheScreen();
  expect(getColumn("Ganho").getByText(ONE_CARD)).toBeOnTheScreen();
  expect(getColumn("Negociação").getByText(NO_CARDS)).toBeOnTheScreen();
});
