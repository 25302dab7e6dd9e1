import { act, screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
import {
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { fillField, pressText } from "../../../test/interactions";
import { openRecord } from "../../../test/recordInteractions";

let server, lead, conversation;

beforeEach(() => {
  server = new FakeServer();
  const contact = server.records.saveRecord("contact", buildContact());
  conversation = server.records.saveRecord(
    "conversation",
    buildConversation({ contact })
  );
  lead = server.records.saveRecord(
    "lead",
    buildLead({ contact_id: contact.id })
  );
});

function addActivity(kind, payload) {
  return server.records.saveRecord("activity", {
    id: crypto.randomUUID(),
    subject_type: "lead",
    subject_id: lead.id,
    at: new Date().toISOString(),
    sequence: server.records.listRecords("activity").length,
    kind,
    payload
  });
}

function addMessageActivity(body) {
  const message = server.records.saveRecord(
    "message",
    buildMessage({ conversation_id: conversation.id, body })
  );
  return addActivity("message", {
    ...message,
    channel_type: "whatsapp",
    contact_name: "Ana Souza"
  });
}

async function openHistory() {
  const device = await renderSignedInApp(server);
  await openRecord(lead.name);
  await pressText("Histórico");
  return device;
}

async function publishEvent(event) {
  await act(async () => server.publishEvents(event));
}

it("shows the origin of a lead", async () => {
  addActivity("origin", {
    user_id: server.userId,
    conversation_id: conversation.id,
    channel_type: "whatsapp"
  });

  await openHistory();

  expect(
    screen.getByText("Lead criado a partir de uma conversa no WhatsApp")
  ).toBeOnTheScreen();
});

it("opens the thread of a message", async () => {
  addMessageActivity("Qual o prazo?");
  await openHistory();

  await pressText("Qual o prazo?");

  expect(await screen.findByLabelText("Mensagem")).toBeOnTheScreen();
});

it("loads older entries on request", async () => {
  for (let index = 0; index <= 30; index += 1)
    addMessageActivity(`Texto ${index}`);
  await openHistory();
  expect(screen.queryByText("Texto 0")).toBeNull();

  await pressText("Mostrar mais");

  expect(screen.getByText("Texto 0")).toBeOnTheScreen();
  expect(screen.queryByText("Mostrar mais")).toBeNull();
});

it("shows a colleague's stage move live", async () => {
  await openHistory();

  await publishEvent({
    type: "activity.updated",
    record_type: "activity",
    data: addActivity("stage_move", {
      pipeline_name: "Vendas",
      from_stage_name: "Novo",
      to_stage_name: "Proposta",
      to_stage_kind: "open"
    })
  });

  expect(screen.getByText("Movido de Novo para Proposta")).toBeOnTheScreen();
});

it("shows a new message live", async () => {
  await openHistory();

  addMessageActivity("Fechado!");
  await publishEvent({
    type: "conversation.updated",
    record_type: "conversation",
    data: { ...conversation, snippet: "Fechado!" }
  });

  expect(await screen.findByText("Fechado!")).toBeOnTheScreen();
});

it("hides cached messages once their conversation goes to a colleague", async () => {
  const activity = addMessageActivity("Qual o prazo?");
  await openHistory();

  server.records.deleteRecord("activity", activity.id);
  await publishEvent({
    type: "record.removed",
    data: { record_type: "conversation", id: conversation.id }
  });

  expect(screen.queryByText("Qual o prazo?")).toBeNull();
});

it("includes a note written offline", async () => {
  const device = await openHistory();
  await device.setNetworkMode("airplane");
  await pressText("Notas");
  await pressText("Adicionar nota");
  await fillField("Nota", "Pediu desconto");
  await pressText("Salvar");

  await pressText("Histórico");

  expect(screen.getByText("Pediu desconto")).toBeOnTheScreen();
});
