import { screen } from "@testing-library/react-native";
import { pressLabel } from "../interactions";
import { connectClient, createTenant } from "./support/realServer";

it("shows the upgrade notice and makes no assistant request", async () => {
  const tenant = await createTenant({ plan_features: [] });
  const device = await connectClient(tenant, tenant.manager);
  const sendRequest = jest.spyOn(device.workspace.api.transport, "sendRequest");
  await device.renderApp();

  await pressLabel(/^Assistente/);

  expect(await screen.findByText(/não faz parte do plano/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Pergunte ao assistente")).toBeNull();
  const urls = sendRequest.mock.calls.map(([request]) => request.url);
  expect(urls).toContain("/indicators");
  expect(urls.filter(url => url.startsWith("/assistant"))).toEqual([]);
});
