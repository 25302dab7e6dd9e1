import { screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildUser } from "../../../dev/fakeServer/routes/accounts";
import {
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  openConversation,
  pressLabel,
  pressText,
  sendText
} from "../../../test/interactions";

let server, conversation;

beforeEach(() => {
  server = new FakeServer();
  conversation = server.records.saveRecord(
    "conversation",
    buildConversation({ unread_count: 1 })
  );
});

function addMessage(fields = {}) {
  return server.records.saveRecord(
    "message",
    buildMessage({ conversation_id: conversation.id, ...fields })
  );
}

async function openThread() {
  await renderSignedInApp(server);
  await openConversation("Ana Souza");
}

it("separates messages by day", async () => {
  addMessage({ created_at: subDays(new Date(), 1).toISOString() });
  addMessage();
  addMessage();

  await openThread();

  expect(await screen.findByText("Ontem")).toBeOnTheScreen();
  expect(screen.getAllByText("Hoje")).toHaveLength(1);
});

it("marks the conversation as read through its newest message", async () => {
  addMessage({ sequence: 7 });

  await openThread();

  await waitFor(() =>
    expect(
      server.http.listRequests("post", "/conversations/{conversation_id}/read")
    ).toMatchObject([{ body: { through_sequence: 7 } }])
  );
});

it("keeps the text of a message that the closed window rejects", async () => {
  server.http.injectFaults(
    "post",
    "/conversations/{conversation_id}/messages",
    [{ status: 409, code: "window_closed" }]
  );
  await openThread();

  await sendText("Tarde demais");

  expect(
    await screen.findByText(/prazo para responder terminou/)
  ).toBeOnTheScreen();
  expect(screen.getByText("Tarde demais")).toBeOnTheScreen();
});

it("queues a message that the provider failed again on Retry", async () => {
  addMessage({
    direction: "out",
    status: "failed",
    error: "provider_unavailable"
  });
  await openThread();

  await pressText("Tentar de novo");

  expect(await screen.findByLabelText("Na fila")).toBeOnTheScreen();
});

it("asks before taking over a colleague's conversation", async () => {
  const colleague = server.records.saveRecord(
    "user",
    buildUser({ name: "Carla Dias" })
  );
  server.records.updateRecord("conversation", conversation.id, {
    assignee_id: colleague.id
  });
  await openThread();

  await pressLabel("Assumir");

  expect(await screen.findByText(/Ela está com Carla Dias/)).toBeOnTheScreen();
  expect(
    server.http.listRequests("post", "/conversations/{conversation_id}/assign")
  ).toEqual([]);
});

it("snaps back with a toast when a colleague claimed the conversation first", async () => {
  server.http.injectFaults("post", "/conversations/{conversation_id}/assign", [
    { status: 409, code: "already_assigned" }
  ]);
  await openThread();

  await pressLabel("Assumir");

  expect(
    await screen.findByText("Outra pessoa assumiu esta conversa antes.")
  ).toBeOnTheScreen();
  expect(screen.getByText("Sem responsável")).toBeOnTheScreen();
});
