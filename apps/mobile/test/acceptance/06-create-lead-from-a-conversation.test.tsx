import { screen, waitFor } from "@testing-library/react-native";
import {
  fillField,
  openConversation,
  pressLabel,
  pressText
} from "../interactions";
import { createCrmTenant } from "./support/crm";
import { launchApp, sendCustomerMessage } from "./support/realServer";

let crm;

beforeEach(async () => {
  crm = await createCrmTenant();
});

async function selectConversationAction(actionName) {
  await sendCustomerMessage(crm.tenant);
  await launchApp(crm.tenant, crm.tenant.agent);
  await openConversation("Ana Souza");
  await pressLabel("Ações da conversa");
  await pressText(actionName);
}

it("puts a card of 50000 cents in the first stage and shows the origin in History", async () => {
  await selectConversationAction("Criar lead");
  await fillField("Valor", "R$ 500,00");

  await pressText("Criar lead");

  await pressText("Abrir");
  await pressText("Histórico");
  expect(
    await screen.findByText(/Lead criado a partir de uma conversa no WhatsApp/)
  ).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await crm.listRecords("/cards")).toMatchObject([
      {
        subject_name: "Ana Souza",
        value_cents: 50000,
        stage_id: crm.getStageId("Novo"),
        owner_id: crm.tenant.agent.id
      }
    ])
  );
});

it("creates the lead that a follow-up from a conversation needs", async () => {
  await selectConversationAction("Agendar follow-up");

  await pressText("Salvar");

  await waitFor(async () =>
    expect(await crm.listRecords("/follow-ups")).toMatchObject([
      { subject_type: "lead", subject_name: "Ana Souza" }
    ])
  );
});

it("adds a follow-up to the contact's lead that the phone has not cached", async () => {
  const contact = await crm.createRecord("/contacts", {
    name: "Ana Souza",
    phone: "+5511987654321"
  });
  const lead = await crm.createRecord("/leads", {
    name: "Cozinha planejada",
    contact_id: contact.id
  });
  await selectConversationAction("Agendar follow-up");

  await pressText("Salvar");

  await waitFor(async () =>
    expect(await crm.listRecords("/follow-ups")).toMatchObject([
      { subject_id: lead.id }
    ])
  );
});
