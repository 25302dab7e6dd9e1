import { screen } from "@testing-library/react-native";
import { openConversation, sendText } from "../interactions";
import {
  createTenant,
  launchApp,
  listProviderMessages,
  sendCustomerMessage
} from "./support/realServer";

it("keeps a message queued in airplane mode across a restart, then delivers it once", async () => {
  const tenant = await createTenant();
  const device = await launchApp(tenant, tenant.agent);
  await sendCustomerMessage(tenant);
  await openConversation("Ana Souza");
  await device.setNetworkMode("airplane");

  await sendText("Escrita sem sinal");
  device.stopApp();
  await device.renderApp();
  await openConversation("Ana Souza");

  expect(screen.getByLabelText("Na fila")).toBeOnTheScreen();
  await device.setNetworkMode("online");
  expect(await screen.findByLabelText(/^(Entregue|Lida)$/)).toBeOnTheScreen();
  expect(await listProviderMessages(tenant)).toMatchObject([
    { text: { body: "Escrita sem sinal" } }
  ]);
});
