import { screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildCompany,
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { getLeadContact, openLead } from "../../../test/fakeServerLead";
import { fillField, pressText } from "../../../test/interactions";
import { openRecord } from "../../../test/recordInteractions";

let server, lead;

beforeEach(() => {
  server = new FakeServer();
  lead = server.records.saveRecord("lead", buildLead());
});

it("lists the lead's own contact once, before its company's", async () => {
  const company_id = server.records.saveRecord("company", buildCompany()).id;
  server.records.saveRecord("contact", buildContact({ company_id }));
  const ownContact = server.records.saveRecord(
    "contact",
    buildContact({ company_id, name: "Zeca Souza", phone: null })
  );

  await openLead(server, lead, { company_id, contact_id: ownContact.id });

  expect(
    screen.getAllByText(/Souza$/).map(text => text.props.children)
  ).toEqual(["Zeca Souza", "Ana Souza"]);
});

it("makes the first added contact the lead's own", async () => {
  await openLead(server, lead);

  await pressText("Adicionar contato");
  await fillField("Nome", "Bia Melo");
  await pressText("Salvar");

  expect(getLeadContact(server, lead).name).toBe("Bia Melo");
});

it("links the lead to a company without opening its form", async () => {
  const company = server.records.saveRecord("company", buildCompany());
  const contact = server.records.saveRecord("contact", buildContact());
  await openLead(server, lead, { contact_id: contact.id });

  await pressText("Vincular a uma empresa");
  await pressText(company.name);

  expect(server.records.getRecord("lead", lead.id).company_id).toBe(company.id);
});

it("links the existing contact with the typed number", async () => {
  const contact = server.records.saveRecord("contact", buildContact());
  await openLead(server, lead);

  await pressText("Adicionar contato");
  await fillField("Telefone", "11987654321");
  await pressText("Ana Souza");

  expect(getLeadContact(server, lead).id).toBe(contact.id);
});

it("adds a contact to a company", async () => {
  const company = server.records.saveRecord("company", buildCompany());
  await renderSignedInApp(server);
  await openRecord(company.name);

  await pressText("Adicionar contato");
  await fillField("Nome", "Bia Melo");
  await pressText("Salvar");

  expect(server.records.listRecords("contact")).toMatchObject([
    { name: "Bia Melo", company_id: company.id }
  ]);
});
