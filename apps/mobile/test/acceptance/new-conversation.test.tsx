import { screen, waitFor } from "@testing-library/react-native";
import { fillField, openConversation, pressText } from "../interactions";
import { searchText } from "../recordInteractions";
import {
  connectClient,
  createTenant,
  launchApp,
  listProviderMessages,
  sendCustomerMessage
} from "./support/realServer";

async function sendTemplateToNumber(phoneText) {
  await searchText(phoneText);
  await pressText("Conversar no WhatsApp");
  await pressText("Enviar modelo");
  await pressText("Retomar atendimento");
  await fillField("Primeiro nome do cliente", "Ana");
  await pressText("Enviar");
}

async function expectOneDeliveredTemplate(tenant) {
  expect(await screen.findByLabelText(/^(Entregue|Lida)$/)).toBeOnTheScreen();
  expect(await listProviderMessages(tenant)).toMatchObject([
    {
      to: expect.stringContaining("5511987654321"),
      template: { name: "retomar_atendimento" }
    }
  ]);
}

function waitUntilCached(device, recordType) {
  return waitFor(() =>
    expect(device.workspace.cache.listRecords({ recordType })).not.toEqual([])
  );
}

it("opens an empty thread for a new number", async () => {
  const tenant = await createTenant();
  await launchApp(tenant, tenant.agent);
  await searchText("(11) 98765-4321");

  await pressText("Conversar no WhatsApp");

  expect(await screen.findByText("Nenhuma mensagem ainda.")).toBeOnTheScreen();
});

it("delivers a template to a new number", async () => {
  const tenant = await createTenant();
  await launchApp(tenant, tenant.agent);

  await sendTemplateToNumber("(11) 98765-4321");

  await expectOneDeliveredTemplate(tenant);
});

it("delivers a template queued offline when the server already has that conversation", async () => {
  const tenant = await createTenant();
  const colleague = await connectClient(tenant, tenant.manager);
  const device = await launchApp(tenant, tenant.agent);
  await waitUntilCached(device, "template");
  await waitUntilCached(device, "channel");
  await device.setNetworkMode("airplane");
  await sendCustomerMessage(tenant, { text: "Vocês entregam?" });
  await waitUntilCached(colleague, "conversation");

  await sendTemplateToNumber("(11) 98765-4321");
  device.stopApp();
  await device.renderApp();
  await device.setNetworkMode("online");
  await waitFor(() =>
    expect(device.workspace.outbox.entries.getState()).toEqual([])
  );
  await openConversation("Ana Souza");

  await expectOneDeliveredTemplate(tenant);
  expect(await screen.findByText("Vocês entregam?")).toBeOnTheScreen();
});
