import { act, screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildFollowUp } from "../../../dev/fakeServer/routes/myDay";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  fillField,
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";

let server, followUp;

beforeEach(async () => {
  server = new FakeServer();
  followUp = server.records.saveRecord(
    "follow_up",
    buildFollowUp({
      owner_id: server.userId,
      due_at: subDays(new Date(), 1).toISOString()
    })
  );
  await renderSignedInApp(server);
});

const getSavedFollowUp = () =>
  server.records.getRecord("follow_up", followUp.id);

async function openEditForm() {
  await pressLabel("Opções de Enviar proposta");
  await pressText("Editar título ou data");
}

it("sends an undo with the version that the completion produced", async () => {
  await pressLabel("Concluir Enviar proposta");

  await pressText("Desfazer");

  expect(
    server.http.listRequests("patch", "/follow-ups/{follow_up_id}")
  ).toMatchObject([
    { body: { done_at: expect.any(String), version: 1 } },
    { body: { done_at: null, version: 2 } }
  ]);
});

describe("the undo toast", () => {
  beforeEach(() =>
    jest.useFakeTimers({
      doNotFake: ["queueMicrotask", "setImmediate", "nextTick"]
    })
  );
  afterEach(() => jest.useRealTimers());

  it("expires after 5 s", async () => {
    await pressElement(screen.getByLabelText("Concluir Enviar proposta"));
    await act(() => jest.advanceTimersByTimeAsync(4999));
    expect(screen.getByText("Desfazer")).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(screen.queryByText("Desfazer")).not.toBeOnTheScreen();
  });
});

it("moves an overdue follow-up to Upcoming with a preset", async () => {
  await pressLabel("Opções de Enviar proposta");

  await pressText("Lembrar amanhã às 9h");

  expect(screen.getByText("Amanhã, 09:00")).toBeOnTheScreen();
  expect(screen.queryByText("Atrasados")).not.toBeOnTheScreen();
});

it("reschedules to a typed date and time", async () => {
  await openEditForm();
  await fillField("Data", "25/3/40");
  await fillField("Hora", "14h30");

  await pressText("Salvar");

  expect(getSavedFollowUp().due_at).toBe(
    new Date(2040, 2, 25, 14, 30).toISOString()
  );
});

it.each([
  ["O que fazer", " ", "Escreva o que precisa ser feito."],
  ["Data", "31/02", "Use uma data como 25/03."],
  ["Hora", "25h", "Use uma hora como 14:30."]
])(
  "explains an invalid %j and keeps its text",
  async (label, text, expectedMessage) => {
    await openEditForm();
    await fillField(label, text);

    await pressText("Salvar");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp("value", text);
  }
);

it("keeps a colleague's new due time when only the title is edited", async () => {
  const dueAt = subDays(new Date(), 2).toISOString();
  await openEditForm();
  await fillField("O que fazer", "Enviar contrato");
  await act(async () =>
    server.publishEvents({
      type: "followup.updated",
      record_type: "follow_up",
      data: { ...followUp, due_at: dueAt, version: 2 }
    })
  );

  await pressText("Salvar");

  expect(getSavedFollowUp()).toMatchObject({
    title: "Enviar contrato",
    due_at: dueAt
  });
});

it("deletes a follow-up after confirmation", async () => {
  await pressLabel("Opções de Enviar proposta");
  await pressText("Excluir follow-up");

  await pressText("Excluir");

  expect(server.records.listRecords("follow_up")).toEqual([]);
});
