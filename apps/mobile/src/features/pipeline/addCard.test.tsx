import { act, screen, waitFor } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildCard,
  buildPipeline
} from "../../../dev/fakeServer/routes/pipelines";
import {
  buildCompany,
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { addSearchResult, getColumn, openBoard } from "../../../test/board";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  fillField,
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";

let server, stages, device;

beforeEach(async () => {
  server = new FakeServer();
  ({ stages } = server.records.saveRecord("pipeline", buildPipeline()));
  server.records.saveRecord(
    "pipeline",
    buildPipeline({ name: "Pós-venda", created_at: "2100-01-01T00:00:00Z" })
  );
  device = await renderSignedInApp(server);
});

const listSavedCards = () => server.records.listRecords("card");

async function openForm(actionName) {
  await openBoard();
  await pressLabel("Adicionar ao funil");
  await pressText(actionName);
  await fillField("Nome", "Padaria Nova");
}

it("says that an offline search covers only the device", async () => {
  await openBoard();
  await device.setNetworkMode("airplane");
  await pressLabel("Adicionar ao funil");

  await fillField("Buscar contato ou empresa", "padaria");

  expect(screen.getByText(/^Nada encontrado neste aparelho/)).toBeOnTheScreen();
});

it("creates a lead for a contact that has none", async () => {
  const contact = server.records.saveRecord("contact", buildContact());
  await openBoard();

  await addSearchResult("ana", /^Contato ·/);

  const [lead] = server.records.listRecords("lead");
  expect(lead).toMatchObject({ name: "Ana Souza", contact_id: contact.id });
  expect(listSavedCards()).toMatchObject([
    { subject_id: lead.id, stage_id: stages[0].id }
  ]);
});

it("blocks a contact whose lead has a cached card, without a request", async () => {
  const contact = server.records.saveRecord("contact", buildContact());
  const lead = server.records.saveRecord(
    "lead",
    buildLead({ name: contact.name, contact_id: contact.id })
  );
  server.records.saveRecord(
    "card",
    buildCard(stages[1], { subject_id: lead.id })
  );
  await openBoard();

  await addSearchResult("ana", /^Contato ·/);

  expect(screen.getByText("Já está neste funil")).toBeOnTheScreen();
  expect(server.http.listRequests("post", "/cards")).toEqual([]);
});

it("links to the existing card that only the server knew", async () => {
  const company = server.records.saveRecord("company", buildCompany());
  const current = buildCard(stages[1], {
    subject_type: "company",
    subject_id: company.id,
    value_cents: 70000
  });
  server.http.injectFaults("post", "/cards", [
    { status: 409, code: "already_in_pipeline", current }
  ]);
  await openBoard();
  await addSearchResult("padaria", "Empresa");
  expect(screen.getByText("Já está neste funil")).toBeOnTheScreen();

  await pressText("Abrir");

  expect(screen.getByText("Histórico")).toBeOnTheScreen();
  expect(screen.getByText("R$ 700,00")).toBeOnTheScreen();
});

it("adds a cached company offline", async () => {
  await openBoard();
  await act(async () =>
    server.publishEvents({
      type: "company.updated",
      record_type: "company",
      data: buildCompany()
    })
  );
  await device.setNetworkMode("airplane");

  await addSearchResult("padaria", "Empresa");

  expect(getColumn("Novo").getByText("Padaria Estrela")).toBeOnTheScreen();
  expect(getColumn("Novo").getByText(/^1 cartão/)).toBeOnTheScreen();
});

it("sends a company that was created offline before its card", async () => {
  await device.setNetworkMode("airplane");
  await openForm("Nova empresa");
  await pressText("Salvar");

  await device.setNetworkMode("online");

  await waitFor(() =>
    expect(listSavedCards()).toMatchObject([
      { subject_type: "company", subject_name: "Padaria Nova" }
    ])
  );
});

it("keeps a new lead's card on the board before its event arrives", async () => {
  await openForm("Novo lead");
  await fillField("Valor", "50.000");

  await pressText("Criar lead");

  expect(device.workspace.outbox.entries.getState()).toEqual([]);
  expect(getColumn("Novo").getByText("Padaria Nova")).toBeOnTheScreen();
  expect(
    getColumn("Novo").getByText("1 cartão · R$ 50.000,00")
  ).toBeOnTheScreen();
});

it("resets a new lead's stage when its pipeline changes", async () => {
  const [, otherPipeline] = server.records.listRecords("pipeline");
  await openForm("Novo lead");
  await pressElement(
    screen.getByRole("button", { name: "Funil", value: { text: "Vendas" } })
  );
  await pressText("Pós-venda");

  await pressText("Criar lead");

  expect(listSavedCards()).toMatchObject([
    { pipeline_id: otherPipeline.id, stage_id: otherPipeline.stages[0].id }
  ]);
});

it.each(["-5", "1,234", "10.000.000.000,01"])(
  "explains the invalid value %j and keeps it",
  async text => {
    await openForm("Novo lead");
    await fillField("Valor", text);

    await pressText("Criar lead");

    expect(
      screen.getByText(/Use um valor como R\$ 1.234,56/)
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Valor")).toHaveDisplayValue(text);
    expect(server.records.listRecords("lead")).toEqual([]);
  }
);
