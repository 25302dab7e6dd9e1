import { screen, waitFor } from "@testing-library/react-native";
import { openConversation, sendText } from "../interactions";
import {
  connectClient,
  createTenant,
  launchApp,
  sendCustomerMessage
} from "./support/realServer";

it("shows a sent message as queued, then sent, and a second client receives it", async () => {
  const tenant = await createTenant();
  const webClient = await connectClient(tenant, tenant.manager);
  await launchApp(tenant, tenant.agent);
  await sendCustomerMessage(tenant);
  await openConversation("Ana Souza");

  await sendText("Olá");

  expect(screen.getByLabelText("Na fila")).toBeOnTheScreen();
  expect(
    await screen.findByLabelText(/^(Enviada|Entregue|Lida)$/)
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(
      webClient.workspace.cache.listRecords({ recordType: "message" })
    ).toContainEqual(expect.objectContaining({ body: "Olá" }))
  );
});
