import { screen } from "@testing-library/react-native";
import {
  createTenant,
  launchApp,
  sendCustomerMessage
} from "./support/realServer";

it("shows five zeros and the empty follow-up message to an agent who owns nothing", async () => {
  const tenant = await createTenant();
  await sendCustomerMessage(tenant);

  await launchApp(tenant, tenant.agent);

  expect(await screen.findAllByLabelText(/^0, /)).toHaveLength(5);
  expect(
    await screen.findByText(
      "Nenhum follow-up. Adicione um em qualquer lead ou empresa."
    )
  ).toBeOnTheScreen();
});
