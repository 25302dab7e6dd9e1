import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildUser } from "../../../dev/fakeServer/routes/accounts";
import {
  buildCard,
  buildPipeline
} from "../../../dev/fakeServer/routes/pipelines";
import { buildLead } from "../../../dev/fakeServer/routes/records";
import { getColumn, openBoard } from "../../../test/board";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { fillField, pressLabel, pressText } from "../../../test/interactions";

let server, colleague, otherPipeline;

beforeEach(async () => {
  server = new FakeServer();
  colleague = server.records.saveRecord(
    "user",
    buildUser({ name: "Carla Dias" })
  );
  const { stages } = server.records.saveRecord("pipeline", buildPipeline());
  otherPipeline = server.records.saveRecord(
    "pipeline",
    buildPipeline({ name: "Pós-venda", created_at: "2100-01-01T00:00:00Z" })
  );
  const lead = server.records.saveRecord(
    "lead",
    buildLead({ name: "Ana Souza" })
  );
  server.records.saveRecord(
    "card",
    buildCard(stages[2], {
      subject_id: lead.id,
      owner_id: server.userId,
      value_cents: 50000
    })
  );
  await renderSignedInApp(server);
  await openBoard();
  await pressText("Ana Souza");
});

const listUpdateBodies = () =>
  server.http
    .listRequests("patch", "/cards/{card_id}")
    .map(request => request.body);

it("shows an edited value in the column's total", async () => {
  await pressText("R$ 500,00");
  await fillField("Valor", "750,5");

  await pressText("Salvar");
  await pressLabel("Voltar");

  expect(
    getColumn("Negociação").getByText("1 cartão · R$ 750,50")
  ).toBeOnTheScreen();
});

it("sends only the owner when the value is unchanged", async () => {
  await pressText("R$ 500,00");
  await pressLabel("Responsável");
  await pressText("Carla Dias");

  await pressText("Salvar");

  expect(listUpdateBodies()).toEqual([{ owner_id: colleague.id, version: 1 }]);
});

it("removes a card after confirmation", async () => {
  await pressText("R$ 500,00");
  await pressText("Remover do funil");

  await pressText("Remover");

  expect(server.records.listRecords("card")).toEqual([]);
});

it("adds a record to the first stage of another pipeline", async () => {
  await pressText("Adicionar a outro funil");

  await pressText("Pós-venda");

  expect(server.records.listRecords("card")[1].stage_id).toBe(
    otherPipeline.stages[0].id
  );
});

it("scrolls the board to the stage of an existing card", async () => {
  await pressText("Adicionar a outro funil");

  await pressText("Já está neste funil");
  const board = screen.getByLabelText("Etapas do funil");
  fireEvent(board, "contentSizeChange", 2000, 600);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: 2 * board.props.snapToInterval,
    animated: false
  });
});
