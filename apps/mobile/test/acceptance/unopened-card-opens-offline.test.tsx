import { screen, waitFor } from "@testing-library/react-native";
import { openBoard } from "../board";
import { pressText } from "../interactions";
import { createCrmTenant } from "./support/crm";
import { launchApp } from "./support/realServer";

it("opens offline the company of a card that was never opened", async () => {
  const crm = await createCrmTenant();
  const card = await crm.createCompanyCard("Padaria Estrela", "Novo");
  const device = await launchApp(crm.tenant, crm.tenant.agent);
  await waitFor(() =>
    expect(
      device.workspace.cache.getRecord("company", card.subject_id)
    ).toBeDefined()
  );
  await device.setNetworkMode("airplane");
  await openBoard();

  await pressText("Padaria Estrela");

  expect(screen.getByLabelText("Editar empresa")).toBeOnTheScreen();
});
