import { act, fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { ScrollView } from "react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildFollowUp } from "../../../dev/fakeServer/routes/myDay";
import {
  buildCard,
  buildPipeline
} from "../../../dev/fakeServer/routes/pipelines";
import { getColumn, moveCardTo, openBoard } from "../../../test/board";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";
import { THROTTLE_INTERVAL_MS } from "../../services/sync/aggregateLoader";
import { STAGE_PAGE_SIZE } from "./boardRequests";

const MOVE_PATH = "/cards/{card_id}/move";

let server, stages, card;

beforeEach(() => {
  server = new FakeServer();
  ({ stages } = server.records.saveRecord("pipeline", buildPipeline()));
  card = server.records.saveRecord(
    "card",
    buildCard(stages[0], {
      value_cents: 123456,
      owner_id: server.userId,
      stage_entered_at: getTimeAfter(-3)
    })
  );
});

const getTimeAfter = dayCount => addDays(new Date(), dayCount).toISOString();
const getSavedCard = () => server.records.getRecord("card", card.id);

async function renderBoard() {
  const device = await renderSignedInApp(server);
  await openBoard();
  return device;
}

it("shows a card's name, value, owner initials and days in stage", async () => {
  await renderBoard();

  for (const text of ["Ana Souza", "R$ 1.234,56", "BL", "3 dias"]) {
    expect(
      getColumn("Novo").getByText(text, { includeHiddenElements: true })
    ).toBeOnTheScreen();
  }
});

it("counts the cards of pages that are not loaded", async () => {
  for (let index = 0; index < 59; index++) {
    server.records.saveRecord(
      "card",
      buildCard(stages[0], { value_cents: 100 })
    );
  }

  await renderBoard();

  expect(
    getColumn("Novo").getByText("60 cartões · R$ 1.293,56")
  ).toBeOnTheScreen();
});

it("fetches a column's second page at the end of the first", async () => {
  for (let index = 0; index < STAGE_PAGE_SIZE; index++)
    server.records.saveRecord("card", buildCard(stages[0]));
  const device = await renderBoard();
  const listCachedCards = () =>
    device.workspace.cache.listRecords({ recordType: "card" });
  expect(listCachedCards()).toHaveLength(STAGE_PAGE_SIZE);

  const [firstCard] = getColumn("Novo").getAllByText("Ana Souza");
  await act(async () => fireEvent(firstCard, "endReached"));

  expect(listCachedCards()).toHaveLength(STAGE_PAGE_SIZE + 1);
});

it("says that a card has no value instead of showing zero", async () => {
  server.records.updateRecord("card", card.id, { value_cents: 0 });

  await renderBoard();

  expect(getColumn("Novo").getByText("Sem valor")).toBeOnTheScreen();
});

it("shrinks a card's value instead of wrapping between its digits", async () => {
  await renderBoard();

  expect(screen.getByText("R$ 1.234,56").props).toMatchObject({
    numberOfLines: 1,
    adjustsFontSizeToFit: true
  });
});

it("scrolls to the stage whose chip is tapped", async () => {
  await renderBoard();

  await pressText("Negociação · 0");

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: 2 * screen.getByLabelText("Etapas do funil").props.snapToInterval
  });
});

it("keeps the count on the chip of a stage with a long name", async () => {
  server.records.updateRecord("pipeline", card.pipeline_id, {
    stages: [{ ...stages[0], name: "Aguardando aprovação da diretoria" }]
  });

  await renderBoard();

  expect(screen.getByText("Aguardando aprovação… · 1")).toBeOnTheScreen();
});

it("shows a board that is first opened offline", async () => {
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");

  await openBoard();

  expect(getColumn("Novo").getByText("Ana Souza")).toBeOnTheScreen();
  expect(getColumn("Novo").getByText(/^1 cartão/)).toBeOnTheScreen();
});

it("explains an empty pipeline", async () => {
  server.records.deleteRecord("card", card.id);

  await renderBoard();

  expect(
    screen.getByText("Nenhum cartão ainda. Toque em + para adicionar.")
  ).toBeOnTheScreen();
});

it("explains an organization without pipelines", async () => {
  await renderSignedInApp(new FakeServer());

  await pressLabel("Funil");

  expect(screen.getByText(/Ainda não há funis/)).toBeOnTheScreen();
});

it.each([
  ["Sem follow-up", null],
  ["Follow-up atrasado", getTimeAfter(-1)],
  [/^Amanhã, \d\d:\d\d$/, getTimeAfter(1)]
])("marks a card with %s", async (expectedText, next_follow_up_at) => {
  server.records.updateRecord("card", card.id, { next_follow_up_at });

  await renderBoard();

  expect(getColumn("Novo").getByText(expectedText)).toBeOnTheScreen();
});

describe("the overdue mark, offline", () => {
  beforeEach(async () => {
    const due_at = getTimeAfter(-1);
    server.records.updateRecord("card", card.id, { next_follow_up_at: due_at });
    server.records.saveRecord(
      "follow_up",
      buildFollowUp({
        subject_id: card.subject_id,
        owner_id: server.userId,
        due_at
      })
    );
    const device = await renderSignedInApp(server);
    await device.setNetworkMode("airplane");
  });

  it("is cleared when the follow-up is completed", async () => {
    await pressLabel("Concluir Enviar proposta");

    await openBoard();

    expect(getColumn("Novo").getByText("Sem follow-up")).toBeOnTheScreen();
  });

  it("is cleared when the follow-up is deleted", async () => {
    await pressLabel("Opções de Enviar proposta");
    await pressText("Excluir follow-up");
    await pressText("Excluir");

    await openBoard();

    expect(getColumn("Novo").getByText("Sem follow-up")).toBeOnTheScreen();
  });
});

it("moves a card with a long press and one tap", async () => {
  await renderBoard();

  await act(async () => fireEvent(screen.getByText("Ana Souza"), "longPress"));
  await pressElement(await screen.findByRole("button", { name: "Proposta" }));

  expect(getSavedCard().stage_id).toBe(stages[1].id);
});

it("updates both columns for a move that is queued offline", async () => {
  const device = await renderBoard();
  await device.setNetworkMode("airplane");

  await moveCardTo("Ana Souza", "Proposta");

  expect(
    getColumn("Novo").getByText("Nenhum cartão · R$ 0,00")
  ).toBeOnTheScreen();
  expect(
    getColumn("Proposta").getByText("1 cartão · R$ 1.234,56")
  ).toBeOnTheScreen();
  expect(getColumn("Proposta").getByText("Ana Souza")).toBeOnTheScreen();
});

it("moves to a won stage only after confirmation", async () => {
  await renderBoard();
  await moveCardTo("Ana Souza", "Ganho");
  expect(getSavedCard().stage_id).toBe(stages[0].id);

  await pressText("Marcar como ganho");

  expect(getSavedCard().stage_id).toBe(stages[3].id);
});

it("saves the reason of a move to a lost stage", async () => {
  await renderBoard();
  await moveCardTo("Ana Souza", "Perdido");

  await pressText("Preço");
  await pressText("Marcar como perdido");

  expect(getSavedCard()).toMatchObject({
    stage_id: stages[4].id,
    lost_reason: "Preço"
  });
});

it("snaps to the server's stage with a toast on a conflict", async () => {
  await renderBoard();
  const current = server.records.updateRecord("card", card.id, {
    stage_id: stages[2].id,
    version: 2
  });
  server.http.injectFaults("post", MOVE_PATH, [
    { status: 409, code: "version_conflict", current }
  ]);

  await moveCardTo("Ana Souza", "Proposta");

  expect(
    screen.getByText(
      "Outra pessoa alterou o cartão antes: “Ana Souza” está em “Negociação”."
    )
  ).toBeOnTheScreen();
  expect(getColumn("Negociação").getByText("Ana Souza")).toBeOnTheScreen();
});

it("requests no totals while another tab is focused", async () => {
  await renderBoard();
  await pressLabel("Meu dia");
  const listTotalsRequests = () =>
    server.http.listRequests("get", "/pipelines/{pipeline_id}/totals");
  const initialRequestCount = listTotalsRequests().length;

  await act(async () => {
    server.publishEvents({
      type: "card.moved",
      record_type: "card",
      data: { ...card, stage_id: stages[1].id }
    });
    await new Promise(resolve => setTimeout(resolve, THROTTLE_INTERVAL_MS));
  });

  expect(listTotalsRequests()).toHaveLength(initialRequestCount);
});

it("restores the selected pipeline after a restart", async () => {
  server.records.saveRecord(
    "pipeline",
    buildPipeline({ name: "Pós-venda", created_at: getTimeAfter(1) })
  );
  const device = await renderBoard();
  await pressLabel("Trocar de funil");
  await pressText("Pós-venda");

  device.stopApp();
  await device.renderApp();
  await openBoard();

  expect(screen.getByLabelText("Trocar de funil")).toHaveAccessibilityValue({
    text: "Pós-venda"
  });
});
