import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildConversation } from "../../../dev/fakeServer/routes/conversations";
import {
  buildCompany,
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  fillField,
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";
import { openRecord, openSearch } from "../../../test/recordInteractions";

let server, contact;

beforeEach(() => {
  server = new FakeServer();
  contact = server.records.saveRecord("contact", buildContact());
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);
});

async function openContact(fields = {}) {
  server.records.updateRecord("contact", contact.id, fields);
  const device = await renderSignedInApp(server);
  await openRecord(contact.name);
  return device;
}

function getButton(name) {
  return screen.getByRole("button", { name });
}

it("shows the company, leads and conversations", async () => {
  server.records.saveRecord("lead", buildLead({ contact_id: contact.id }));
  server.records.saveRecord("conversation", buildConversation({ contact }));

  await openContact({
    company_id: server.records.saveRecord("company", buildCompany()).id
  });

  expect(getButton("Padaria Estrela")).toBeOnTheScreen();
  expect(getButton("Reforma da loja")).toBeOnTheScreen();
  expect(getButton("Bom dia")).toBeOnTheScreen();
});

it("opens the dialer", async () => {
  await openContact();

  await pressText("Ligar");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+5511987654321");
});

it("opens the mail composer with the address encoded", async () => {
  await openContact({ email: "p&d@loja.example" });

  await pressElement(screen.getAllByText("E-mail")[0]);

  expect(Linking.openURL).toHaveBeenCalledWith("mailto:p%26d@loja.example");
});

it("disables every action without a phone or e-mail", async () => {
  await openContact({ phone: null });

  expect(
    screen.getAllByRole("button", {
      name: /^(Ligar|E-mail|WhatsApp)$/,
      disabled: true
    })
  ).toHaveLength(3);
});

it("disables Call but not WhatsApp for a customer who hides their number", async () => {
  server.records.saveRecord(
    "conversation",
    buildConversation({ contact: { ...contact, phone: null } })
  );

  await openContact({ phone: null });

  expect(screen.getByText("Ligar")).toBeDisabled();
  expect(screen.getByText("WhatsApp")).toBeEnabled();
});

it("copies a detail", async () => {
  const device = await openContact();

  await pressText("(11) 98765-4321");

  expect(device.platform.clipboard.copyText).toHaveBeenCalledWith(
    "(11) 98765-4321"
  );
});

it("creates a lead for the contact", async () => {
  await openContact();

  await pressText("Novo lead");
  await pressText("Criar lead");

  expect(server.records.listRecords("lead")).toMatchObject([
    { contact_id: contact.id }
  ]);
});

it("keeps a new lead's typed values while its existing lead is open", async () => {
  server.records.saveRecord("lead", buildLead({ contact_id: contact.id }));
  await openContact();
  await pressText("Novo lead");
  await fillField("Nome", "Segunda loja");

  await pressText(/^Este contato já tem o lead/);
  await pressLabel("Voltar");

  expect(screen.getByLabelText("Nome")).toHaveDisplayValue("Segunda loja");
});

it("shows a name edited offline on the contact and its conversation", async () => {
  server.records.saveRecord("conversation", buildConversation({ contact }));
  const device = await openContact();
  await device.setNetworkMode("airplane");

  await pressLabel("Editar contato");
  await fillField("Nome", "Ana Lima");
  await pressText("Salvar");

  expect(screen.getByRole("heading", { name: "Ana Lima" })).toBeOnTheScreen();
  expect(getButton("Bom dia")).toHaveTextContent(/Ana Lima/);
});

it("creates a refused contact once its number is corrected", async () => {
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");
  await openSearch();
  await pressText("Novo contato");
  await fillField("Nome", "Bia Melo");
  await fillField("Telefone", "11987654321");
  await pressText("Salvar");
  server.http.injectFaults("post", "/contacts", [
    { status: 409, code: "phone_in_use", current: contact }
  ]);
  await device.setNetworkMode("online");

  await pressText(/^Já existe um contato/);
  await fillField("Telefone", "11987654322");
  await pressText("Salvar");

  expect(server.records.listRecords("contact")).toMatchObject([
    contact,
    { name: "Bia Melo", phone: "+5511987654322" }
  ]);
});

describe("a new contact with a known number", () => {
  beforeEach(async () => {
    await renderSignedInApp(server);
    await openSearch();
    await pressText("Novo contato");
    await fillField("Telefone", "+55 (11) 8765-4321");
    await screen.findByText(/^Já tem este telefone/);
  });

  it("links to the existing contact", async () => {
    await pressText("Ana Souza");

    expect(
      screen.getByRole("heading", { name: "Ana Souza" })
    ).toBeOnTheScreen();
  });

  it("is refused", async () => {
    await fillField("Nome", "Aninha");

    await pressText("Salvar");

    expect(
      screen.getByText("Já existe um contato com este telefone.")
    ).toBeOnTheScreen();
    expect(server.records.listRecords("contact")).toHaveLength(1);
  });
});
