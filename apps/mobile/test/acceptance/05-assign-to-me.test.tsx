import { screen, waitFor } from "@testing-library/react-native";
import { openConversation, pressLabel, pressText } from "../interactions";
import {
  connectClient,
  createTenant,
  launchApp,
  sendCustomerMessage
} from "./support/realServer";

it("shows the user as the assignee and lists the conversation under Mine", async () => {
  const tenant = await createTenant();
  const webClient = await connectClient(tenant, tenant.manager);
  await launchApp(tenant, tenant.agent);
  await sendCustomerMessage(tenant);
  await openConversation("Ana Souza");

  await pressText("Assumir");

  await waitFor(() =>
    expect(
      webClient.workspace.cache.listRecords({ recordType: "conversation" })
    ).toMatchObject([{ assignee_id: tenant.agent.id }])
  );
  expect(screen.getByText("Com você")).toBeOnTheScreen();
  await pressLabel("Voltar");
  await pressText("Minhas");
  expect(await screen.findByText("Ana Souza")).toBeOnTheScreen();
});
