import { act, screen } from "@testing-library/react-native";
import { addSearchResult, getColumn, openBoard } from "../board";
import { pressText } from "../interactions";
import { createCrmTenant } from "./support/crm";
import { launchApp } from "./support/realServer";

it.each([
  ["on the first page", 0],
  ["on a page that is not loaded", 25]
])(
  "blocks a company whose card is %s, and links to it",
  async (_description, newerCardCount) => {
    const crm = await createCrmTenant();
    const { subject_id } = await crm.createCompanyCard(
      "Padaria Estrela",
      "Proposta"
    );
    for (let index = 0; index < newerCardCount; index++)
      await crm.createCompanyCard(`Loja ${index}`, "Proposta");
    await launchApp(crm.tenant, crm.tenant.agent);
    await openBoard();

    await addSearchResult("padaria", "Empresa");

    expect(await screen.findByText("Já está neste funil")).toBeOnTheScreen();
    expect(
      getColumn("Novo").queryByText("Padaria Estrela")
    ).not.toBeOnTheScreen();
    await pressText("Abrir");
    expect(await screen.findByText("Histórico")).toBeOnTheScreen();
    expect(screen.getByText("Proposta")).toBeOnTheScreen();
    expect(
      await act(() => crm.listRecords("/cards", { subject_id }))
    ).toHaveLength(1);
  }
);
