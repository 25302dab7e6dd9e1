import { screen, waitFor } from "@testing-library/react-native";
import { openConversation, pressText } from "../interactions";
import {
  createTenant,
  launchApp,
  listProviderMessages,
  sendCustomerMessage
} from "./support/realServer";

async function openClosedConversation() {
  const tenant = await createTenant();
  await sendCustomerMessage(tenant, { age_hours: 25 });
  await launchApp(tenant, tenant.agent);
  await openConversation("Ana Souza");
  return tenant;
}

it("shows Send template and the Closed badge 25 hours after the last inbound message", async () => {
  await openClosedConversation();

  expect(await screen.findByText("Enviar modelo")).toBeOnTheScreen();
  expect(screen.getByText("Fechada")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Mensagem")).toBeNull();
});

it("delivers a template with its prefilled parameters to WhatsApp", async () => {
  const tenant = await openClosedConversation();

  await pressText("Enviar modelo");
  await pressText("Retomar atendimento");
  await pressText("Enviar");

  const parameters = [{ text: "Ana" }, { text: tenant.agent.name }];
  await waitFor(async () =>
    expect(await listProviderMessages(tenant)).toMatchObject([
      {
        template: { name: "retomar_atendimento", components: [{ parameters }] }
      }
    ])
  );
  expect(await screen.findByText(/^Modelo enviado/)).toBeOnTheScreen();
});
