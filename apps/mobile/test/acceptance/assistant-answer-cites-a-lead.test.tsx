import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { buildRequest } from "../../src/services/api/requests";
import { pressLabel, pressText } from "../interactions";
import { connectClient, createTenant, fakes } from "./support/realServer";

it("answers with a stalled lead, whose chip opens its record", async () => {
  const tenant = await createTenant();
  const pipeline = (await fakes.post(`/tenants/${tenant.org_id}/pipelines`))
    .data;
  const device = await connectClient(tenant, tenant.agent);
  const card = {
    id: crypto.randomUUID(),
    pipeline_id: pipeline.id,
    created_at: subDays(new Date(), 20).toISOString()
  };
  const body = {
    id: crypto.randomUUID(),
    name: "Patrícia Gomes",
    tags: ["painel"],
    card
  };
  await device.workspace.api.sendRequest(
    buildRequest("post", "/leads", { body })
  );
  await device.renderApp();
  await pressLabel(/^Assistente/);

  await pressText("Quais leads estão parados há mais de 14 dias?");

  expect(
    await screen.findByText(
      "Leads parados há mais de 14 dias (toda a equipe): 1"
    )
  ).toBeOnTheScreen();
  await pressLabel("Abrir lead Patrícia Gomes");
  expect(await screen.findByText("painel")).toBeOnTheScreen();
});
