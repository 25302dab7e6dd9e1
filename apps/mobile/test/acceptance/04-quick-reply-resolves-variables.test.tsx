import { screen } from "@testing-library/react-native";
import { fillField, openConversation, pressText } from "../interactions";
import {
  createTenant,
  fakes,
  launchApp,
  sendCustomerMessage
} from "./support/realServer";

it("inserts a quick reply with the contact's first name", async () => {
  const tenant = await createTenant();
  await fakes.post(`/tenants/${tenant.org_id}/quick-replies`, {
    shortcut: "oi",
    title: "Saudação",
    body: "Oi {contact.first_name}"
  });
  await sendCustomerMessage(tenant);
  await launchApp(tenant, tenant.agent);
  await openConversation("Ana Souza");

  await fillField("Mensagem", "/");
  await pressText("Saudação");

  expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("Oi Ana");
});
