import { screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildChannel,
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
import {
  buildCompany,
  buildContact
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { fillField, pressLabel, pressText } from "../../../test/interactions";
import { openRecord, searchText } from "../../../test/recordInteractions";

const START_PATH = "/contacts/{contact_id}/conversations";

let server, contact;

beforeEach(() => {
  server = new FakeServer();
  contact = server.records.saveRecord("contact", buildContact());
});

function addConversation() {
  const conversation = server.records.saveRecord(
    "conversation",
    buildConversation({ contact })
  );
  server.records.saveRecord(
    "message",
    buildMessage({ conversation_id: conversation.id, body: "Qual o prazo?" })
  );
  return conversation;
}

async function pressWhatsApp(recordName = contact.name) {
  await renderSignedInApp(server);
  await openRecord(recordName);
  await pressText("WhatsApp");
}

it("opens the existing conversation", async () => {
  addConversation();

  await pressWhatsApp();

  expect(await screen.findByText("Qual o prazo?")).toBeOnTheScreen();
  expect(server.http.listRequests("post", START_PATH)).toEqual([]);
});

it("starts a conversation on the template composer", async () => {
  await pressWhatsApp();

  expect(await screen.findByText("Enviar modelo")).toBeOnTheScreen();
  expect(server.records.listRecords("conversation")).toMatchObject([
    { contact_id: contact.id }
  ]);
});

it("asks for the channel when there are several", async () => {
  const channel = server.records.saveRecord(
    "channel",
    buildChannel({ display_name: "Atacado" })
  );
  await pressWhatsApp();

  await pressText("Atacado");

  expect(server.records.listRecords("conversation")).toMatchObject([
    { channel_id: channel.id }
  ]);
});

it("explains that no WhatsApp channel is connected", async () => {
  server.records.deleteRecord(
    "channel",
    server.records.listRecords("channel")[0].id
  );

  await pressWhatsApp();

  expect(screen.getByText(/^Nenhum WhatsApp conectado/)).toBeOnTheScreen();
});

it("skips a conversation whose channel is disconnected", async () => {
  server.records.updateRecord("channel", addConversation().channel_id, {
    is_connected: false
  });
  const channel = server.records.saveRecord("channel", buildChannel());

  await pressWhatsApp();

  expect(server.http.listRequests("post", START_PATH)).toMatchObject([
    { body: { channel_id: channel.id } }
  ]);
});

it("creates a contact for a company's own number", async () => {
  const company = server.records.saveRecord(
    "company",
    buildCompany({ phone: "+551133334444" })
  );

  await pressWhatsApp(company.name);

  expect(server.records.listRecords("conversation")).toMatchObject([
    {
      contact: {
        name: company.name,
        phone: company.phone,
        company_id: company.id
      }
    }
  ]);
});

it("explains that a colleague has the conversation", async () => {
  server.http.injectFaults("post", START_PATH, [
    { status: 409, code: "assigned_to_colleague" }
  ]);

  await pressWhatsApp();

  expect(
    await screen.findByText("Outra pessoa da equipe já atende este contato.")
  ).toBeOnTheScreen();
  expect(screen.queryByText("Enviar modelo")).toBeNull();
});

it("moves to the server's thread when a conversation started offline already exists", async () => {
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");
  server.http.injectFaults("post", "/contacts", [
    { status: 409, code: "phone_in_use", current: contact }
  ]);
  server.http.injectFaults("post", START_PATH, [
    { status: 409, code: "conversation_exists", current: addConversation() }
  ]);
  await searchText("11 98765-4321");
  await pressText("Conversar no WhatsApp");

  await device.setNetworkMode("online");

  expect(await screen.findByText("Qual o prazo?")).toBeOnTheScreen();
  expect(device.workspace.outbox.entries.getState()).toEqual([]);
});

it("opens no New conversation form when every channel is disconnected", async () => {
  const [channel] = server.records.listRecords("channel");
  server.records.updateRecord("channel", channel.id, { is_connected: false });
  await renderSignedInApp(server);
  await pressLabel(/^Conversas(,|$)/);

  await pressLabel("Nova conversa");

  expect(screen.getByText(/^Nenhum WhatsApp conectado/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Telefone")).toBeNull();
});

describe("the inbox's New conversation form", () => {
  beforeEach(async () => {
    await renderSignedInApp(server);
    await pressLabel(/^Conversas(,|$)/);
    await pressLabel("Nova conversa");
  });

  it("starts a conversation with a new contact", async () => {
    await fillField("Telefone", "21 98888-7777");
    await fillField("Nome", "Bia Melo");

    await pressText("Iniciar conversa");

    expect(server.records.listRecords("conversation")).toMatchObject([
      { contact: { name: "Bia Melo", phone: "+5521988887777" } }
    ]);
  });

  it("requires a phone number", async () => {
    await pressText("Iniciar conversa");

    expect(screen.getByText("Informe o telefone.")).toBeOnTheScreen();
  });
});
