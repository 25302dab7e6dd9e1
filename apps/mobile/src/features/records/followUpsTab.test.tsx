import { screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildFollowUp } from "../../../dev/fakeServer/routes/myDay";
import { buildLead } from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { fillField, pressLabel, pressText } from "../../../test/interactions";
import { openRecord } from "../../../test/recordInteractions";

let server, lead;

beforeEach(() => {
  server = new FakeServer();
  lead = server.records.saveRecord("lead", buildLead());
});

async function openFollowUps() {
  await renderSignedInApp(server);
  await openRecord(lead.name);
  await pressText("Follow-ups");
}

it("adds a follow-up", async () => {
  await openFollowUps();

  await pressText("Adicionar follow-up");
  await fillField("O que fazer", "Ligar de volta");
  await pressText("Salvar");

  expect(screen.getByLabelText("Concluir Ligar de volta")).not.toBeChecked();
});

it("saves a pasted title without its line breaks", async () => {
  await openFollowUps();

  await pressText("Adicionar follow-up");
  await fillField("O que fazer", "Ligar\nde volta");
  await pressText("Salvar");

  expect(server.records.listRecords("follow_up")).toMatchObject([
    { title: "Ligar de volta" }
  ]);
});

it("lists a completed follow-up separately", async () => {
  server.records.saveRecord(
    "follow_up",
    buildFollowUp({ subject_id: lead.id })
  );
  await openFollowUps();

  await pressLabel("Concluir Enviar proposta");

  expect(screen.getByText("Concluídos")).toBeOnTheScreen();
  expect(screen.getByLabelText("Concluir Enviar proposta")).toBeChecked();
});
