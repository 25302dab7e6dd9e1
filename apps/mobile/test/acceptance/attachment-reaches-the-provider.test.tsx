import { screen } from "@testing-library/react-native";
import {
  openConversation,
  pressLabel,
  pressText,
  sendText
} from "../interactions";
import { createPickedFile } from "../mediaAdapters";
import {
  createTenant,
  launchApp,
  listProviderMessages,
  sendCustomerMessage
} from "./support/realServer";

it("delivers once an attachment that was queued in airplane mode before a restart", async () => {
  const tenant = await createTenant();
  const device = await launchApp(tenant, tenant.agent);
  await sendCustomerMessage(tenant);
  await openConversation("Ana Souza");
  await pressLabel("Anexar");
  await device.setNetworkMode("airplane");
  device.platform.media.pickers.pickFiles.mockResolvedValue([
    createPickedFile(device, { fileName: "Orçamento.pdf" })
  ]);

  await pressText("Arquivos do aparelho");
  await sendText("Segue o orçamento");
  device.stopApp();
  await device.renderApp();
  await openConversation("Ana Souza");
  await device.setNetworkMode("online");

  expect(await screen.findByLabelText(/^(Entregue|Lida)$/)).toBeOnTheScreen();
  expect(await listProviderMessages(tenant)).toMatchObject([
    {
      type: "document",
      document: { filename: "Orçamento.pdf", caption: "Segue o orçamento" }
    }
  ]);
});
