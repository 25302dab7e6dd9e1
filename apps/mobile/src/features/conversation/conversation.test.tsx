import { screen } from "@testing-library/react-native";
import { buildUser } from "../../../dev/fakeServer/routes/accounts";
import { ConversationScenario } from "../../../test/conversationScenario";
import { pressLabel, pressText } from "../../../test/interactions";

const ASSIGN_PATH = "/conversations/{conversation_id}/assign";
const STATUS_PATH = "/conversations/{conversation_id}/status";

let scenario, server, colleague;

beforeEach(() => {
  scenario = new ConversationScenario();
  server = scenario.server;
  colleague = server.records.saveRecord(
    "user",
    buildUser({ name: "Carla Dias" })
  );
});

async function chooseMenuAction(label) {
  await scenario.openThread();
  await pressLabel("Ações da conversa");
  await pressText(label);
}

function listRequestBodies(path) {
  return server.http.listRequests("post", path).map(request => request.body);
}

it("asks before taking over a colleague's conversation", async () => {
  scenario.updateConversation({ assignee_id: colleague.id });

  await chooseMenuAction("Assumir");

  expect(await screen.findByText(/Ela está com Carla Dias/)).toBeOnTheScreen();
  expect(listRequestBodies(ASSIGN_PATH)).toEqual([]);
});

it("snaps back with a toast when a colleague claimed the conversation first", async () => {
  server.http.injectFaults("post", ASSIGN_PATH, [
    { status: 409, code: "already_assigned" }
  ]);
  await scenario.openThread();

  await pressText("Assumir");

  expect(
    await screen.findByText("Outra pessoa assumiu esta conversa antes.")
  ).toBeOnTheScreen();
  expect(screen.getByText("Sem responsável")).toBeOnTheScreen();
});

it.each([
  ["Resolver", "closed"],
  ["Marcar como pendente", "pending"]
])(
  "sends the last inbound time that the user saw with %s",
  async (label, status) => {
    await chooseMenuAction(label);

    expect(listRequestBodies(STATUS_PATH)).toEqual([
      {
        status,
        expected_last_inbound_at: scenario.conversation.last_inbound_at
      }
    ]);
  }
);

it("reopens a resolved conversation from its banner", async () => {
  await chooseMenuAction("Resolver");

  await pressText("Reabrir");

  expect(listRequestBodies(STATUS_PATH)).toMatchObject([
    { status: "closed" },
    { status: "open" }
  ]);
});

it("stays open when the customer wrote before the resolution arrived", async () => {
  server.http.injectFaults("post", STATUS_PATH, [
    { status: 409, code: "customer_replied" }
  ]);

  await chooseMenuAction("Resolver");

  expect(
    await screen.findByText(/O cliente escreveu de novo/)
  ).toBeOnTheScreen();
  expect(screen.queryByText("Resolvida")).toBeNull();
});

it("returns an agent to the inbox after a transfer", async () => {
  await chooseMenuAction("Transferir");

  await pressText("Carla Dias");

  expect(listRequestBodies(ASSIGN_PATH)).toMatchObject([
    { assignee_id: colleague.id }
  ]);
  expect(await screen.findByLabelText("Filtrar conversas")).toBeOnTheScreen();
});

it("lets a manager undo a transfer", async () => {
  server.records.updateRecord("user", server.userId, { role: "manager" });
  await chooseMenuAction("Transferir");
  await pressText("Carla Dias");

  await pressText("Desfazer");

  expect(listRequestBodies(ASSIGN_PATH)[1]).toEqual({
    assignee_id: null,
    expected_assignee_id: colleague.id
  });
});

it("summarizes the conversation", async () => {
  await chooseMenuAction("Resumir");

  expect(await screen.findByText(/Queria um orçamento/)).toBeOnTheScreen();
});

it("hides Summarize when the plan lacks AI", async () => {
  server.records.updateRecord("organization", server.orgId, {
    plan_features: []
  });
  await scenario.openThread();

  await pressLabel("Ações da conversa");

  await screen.findByText("Criar lead");
  expect(screen.queryByText("Resumir")).toBeNull();
});
