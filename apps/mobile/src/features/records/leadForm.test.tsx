import { screen, waitFor } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildFollowUp } from "../../../dev/fakeServer/routes/myDay";
import {
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { getLeadContact, openLead } from "../../../test/fakeServerLead";
import { fillField, pressLabel, pressText } from "../../../test/interactions";

let server, lead;

beforeEach(() => {
  server = new FakeServer();
  lead = server.records.saveRecord("lead", buildLead());
});

it("saves the e-mail to its contact", async () => {
  await openLead(server, lead, {
    contact_id: server.records.saveRecord("contact", buildContact()).id
  });
  await pressLabel("Editar lead");

  await fillField("E-mail", "ana@loja.example");
  await pressText("Salvar");

  expect(getLeadContact(server, lead)).toMatchObject({
    name: "Ana Souza",
    email: "ana@loja.example"
  });
});

it("creates a contact offline for its first phone number", async () => {
  const device = await openLead(server, lead);
  await device.setNetworkMode("airplane");
  await pressLabel("Editar lead");

  await fillField("Telefone", "21 98888 7777");
  await pressText("Salvar");
  await device.setNetworkMode("online");

  await waitFor(() =>
    expect(getLeadContact(server, lead).phone).toBe("+5521988887777")
  );
});

it("shows a new name offline on its follow-ups", async () => {
  server.records.saveRecord(
    "follow_up",
    buildFollowUp({ subject_id: lead.id, owner_id: server.userId })
  );
  const device = await renderSignedInApp(server);
  await pressText("Enviar proposta");
  await device.setNetworkMode("airplane");
  await pressLabel("Editar lead");

  await fillField("Nome", "Fachada nova");
  await pressText("Salvar");
  await pressLabel("Voltar");

  expect(
    screen.getByRole("button", { name: "Enviar proposta" })
  ).toHaveTextContent(/Fachada nova/);
});
