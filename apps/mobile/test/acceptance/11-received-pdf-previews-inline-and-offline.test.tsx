import { screen } from "@testing-library/react-native";
import { openConversation, pressText } from "../interactions";
import { readStoredText } from "../mediaAdapters";
import {
  createTenant,
  launchApp,
  sendCustomerMessage
} from "./support/realServer";

async function openReceivedPdf(device) {
  await openConversation("Ana Souza");
  await pressText(/^PDF · /);
  const { uri } = (await screen.findByTestId("pdf-view")).props;
  return readStoredText(device, uri);
}

it("previews a received PDF inline, and again after a restart in airplane mode", async () => {
  const tenant = await createTenant();
  const device = await launchApp(tenant, tenant.agent);
  await sendCustomerMessage(tenant, { attachment: "document" });

  expect(await openReceivedPdf(device)).toMatch(/^%PDF-/);

  await device.setNetworkMode("airplane");
  device.stopApp();
  await device.renderApp();

  expect(await openReceivedPdf(device)).toMatch(/^%PDF-/);
});
