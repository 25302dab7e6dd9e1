import { screen, waitFor } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildFollowUp } from "../../../dev/fakeServer/routes/myDay";
import {
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { fillField, pressText } from "../../../test/interactions";

let server, lead;

beforeEach(() => {
  server = new FakeServer();
  const contact = server.records.saveRecord("contact", buildContact());
  lead = server.records.saveRecord(
    "lead",
    buildLead({ contact_id: contact.id })
  );
  server.records.saveRecord(
    "follow_up",
    buildFollowUp({
      subject_id: lead.id,
      subject_name: lead.name,
      owner_id: server.userId
    })
  );
});

/** Opens the lead from My Day, offline, after its prefetch failed. */
async function openLeadOffline() {
  server.http.injectFaults("get", "/subjects", [{ status: 500 }]);
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");
  await pressText("Enviar proposta");
  return device;
}

async function addNote(body) {
  await pressText("Notas");
  await pressText("Adicionar nota");
  await fillField("Nota", body);
  await pressText("Salvar");
}

it("says that the phone number is not on the device", async () => {
  await openLeadOffline();

  expect(
    screen.getByText(/^O telefone e o e-mail ainda não/)
  ).toBeOnTheScreen();
});

it("enables Call after reconnecting", async () => {
  const device = await openLeadOffline();

  await device.setNetworkMode("online");

  await waitFor(() => expect(screen.getByText("Ligar")).toBeEnabled());
});

it.each(["Contatos", "Notas", "Histórico"])(
  "says that the tab %s is not on the device",
  async tabName => {
    await openLeadOffline();

    await pressText(tabName);

    expect(
      screen.getByText(/ainda não está salvo neste aparelho/)
    ).toBeOnTheScreen();
  }
);

it("says that a note written offline may not be the only one", async () => {
  await openLeadOffline();

  await addNote("Visita feita");

  expect(screen.getByText(/^Pode haver mais/)).toBeOnTheScreen();
});

it("sends a note written offline after reconnecting", async () => {
  const device = await openLeadOffline();
  await addNote("Visita feita");

  await device.setNetworkMode("online");

  await waitFor(() =>
    expect(server.records.listRecords("note")).toMatchObject([
      { subject_id: lead.id, body: "Visita feita" }
    ])
  );
});
