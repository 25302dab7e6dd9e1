import { screen, waitFor } from "@testing-library/react-native";
import { buildRequest } from "../../src/services/api/requests";
import { pressText } from "../interactions";
import { searchText } from "../recordInteractions";
import {
  connectClient,
  createTenant,
  launchApp,
  sendCustomerMessage
} from "./support/realServer";

// The records exist before the app starts, so only the server's search can find them.
beforeEach(async () => {
  const tenant = await createTenant();
  const { workspace } = await connectClient(tenant, tenant.manager);
  await workspace.api.sendRequest(
    buildRequest("post", "/companies", {
      body: {
        id: crypto.randomUUID(),
        name: "Açougue São João",
        tax_id: "12ABC34501DE35",
        phone: "+552133334444",
        tags: ["atacado"]
      }
    })
  );
  await sendCustomerMessage(tenant, { text: "Pode mandar o orçamento?" });
  await waitFor(() =>
    expect(workspace.cache.listRecords({ recordType: "message" })).toHaveLength(
      1
    )
  );
  await launchApp(tenant, tenant.agent);
});

it.each(["JOAO acougue", "(21) 3333-4444", "12.ABC.345/01DE-35", "atacado"])(
  "finds a company by %j",
  async query => {
    await searchText(query);

    expect(await screen.findByText("Açougue São João")).toBeOnTheScreen();
  }
);

it("opens the thread of a matching message", async () => {
  await searchText("orcamento");

  await pressText("orçamento");

  expect(await screen.findByLabelText("Mensagem")).toBeOnTheScreen();
  expect(await screen.findByText("Pode mandar o orçamento?")).toBeOnTheScreen();
});
