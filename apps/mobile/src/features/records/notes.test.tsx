import { screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildLead, buildNote } from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  fillField,
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";
import { openRecord } from "../../../test/recordInteractions";

let server, lead;

beforeEach(() => {
  server = new FakeServer();
  lead = server.records.saveRecord("lead", buildLead());
});

function addNote(fields = {}) {
  return server.records.saveRecord(
    "note",
    buildNote({ subject_id: lead.id, author_id: server.userId, ...fields })
  );
}

async function openNotes() {
  const device = await renderSignedInApp(server);
  await openRecord(lead.name);
  await pressText("Notas");
  return device;
}

async function saveNote(body) {
  await fillField("Nota", body);
  await pressText("Salvar");
}

it("shows a note written offline as unsent", async () => {
  const device = await openNotes();
  await device.setNetworkMode("airplane");

  await pressText("Adicionar nota");
  await saveNote("Pediu desconto");

  expect(screen.getByText("Pediu desconto")).toBeOnTheScreen();
  expect(screen.getByText(/Ainda não enviada/)).toBeOnTheScreen();
});

it("saves one note when Save is tapped twice", async () => {
  await openNotes();
  await pressText("Adicionar nota");
  await fillField("Nota", "Pediu desconto");
  const saveButton = screen.getByText("Salvar");

  await pressElement(saveButton);
  await pressElement(saveButton);

  expect(server.records.listRecords("note")).toHaveLength(1);
});

it.each([
  ["a blank note", "  ", "Escreva a nota."],
  ["a note over the limit", "x".repeat(5001), "Use no máximo 5.000 caracteres."]
])("refuses %s", async (_name, body, expectedMessage) => {
  await openNotes();

  await pressText("Adicionar nota");
  await saveNote(body);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it("shows the whole of a long note on request", async () => {
  const { body } = addNote({ body: "Pediu desconto.".repeat(40) });
  await openNotes();

  await pressText("Ler mais");

  expect(screen.getByText(body).props.numberOfLines).toBeUndefined();
});

it("edits the user's own note", async () => {
  addNote();
  await openNotes();

  await pressLabel("Editar nota");
  await saveNote("Prefere à tarde");

  expect(server.records.listRecords("note")).toMatchObject([
    { body: "Prefere à tarde" }
  ]);
});

it("restores the typed text after a version conflict", async () => {
  const current = { ...addNote(), version: 2 };
  server.http.injectFaults("patch", "/notes/{note_id}", [
    { status: 409, code: "version_conflict", current }
  ]);
  await openNotes();
  await pressLabel("Editar nota");
  await saveNote("Prefere à tarde");

  await pressText(/Toque para rever/);
  await pressText("Salvar");

  expect(server.records.listRecords("note")).toMatchObject([
    { body: "Prefere à tarde", version: 3 }
  ]);
});

it("deletes the user's own note after confirmation", async () => {
  addNote();
  await openNotes();

  await pressLabel("Excluir nota");
  await pressText("Excluir");

  expect(server.records.listRecords("note")).toEqual([]);
});

it("offers no change to a colleague's note", async () => {
  const note = addNote({ author_id: crypto.randomUUID() });

  await openNotes();

  expect(screen.getByText(note.body)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Editar|Excluir) nota$/)).toBeNull();
});
