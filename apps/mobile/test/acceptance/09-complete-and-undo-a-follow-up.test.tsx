import { screen, waitFor } from "@testing-library/react-native";
import { subHours } from "date-fns/subHours";
import { pressLabel, pressText } from "../interactions";
import { createCrmTenant } from "./support/crm";
import { launchApp } from "./support/realServer";

it("removes a ticked follow-up from Overdue, and restores it on undo", async () => {
  const crm = await createCrmTenant();
  const lead = await crm.createRecord("/leads", { name: "Ana Souza" });
  await crm.createRecord("/follow-ups", {
    subject_type: "lead",
    subject_id: lead.id,
    owner_id: crm.tenant.agent.id,
    title: "Enviar proposta",
    due_at: subHours(new Date(), 2).toISOString()
  });
  await launchApp(crm.tenant, crm.tenant.agent);
  await screen.findByLabelText("1, Follow-up atrasado");

  await pressLabel("Concluir Enviar proposta");

  expect(screen.queryByText("Enviar proposta")).not.toBeOnTheScreen();
  expect(screen.getByLabelText("0, Follow-ups atrasados")).toBeOnTheScreen();

  await pressText("Desfazer");

  expect(screen.getByText("Enviar proposta")).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await crm.listRecords("/follow-ups")).toMatchObject([
      { done_at: null, version: 3 }
    ])
  );
});
