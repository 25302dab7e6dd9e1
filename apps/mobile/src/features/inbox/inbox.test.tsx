import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { subMinutes } from "date-fns/subMinutes";
import { Dimensions } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId
} from "react-native-gesture-handler/jest-utils";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildUser } from "../../../dev/fakeServer/routes/accounts";
import {
  buildChannel,
  buildConversation
} from "../../../dev/fakeServer/routes/conversations";
import { buildContact } from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { pressLabel, pressText } from "../../../test/interactions";

let server;

beforeEach(() => {
  server = new FakeServer();
});

function addConversation(name, fields = {}) {
  return server.records.saveRecord(
    "conversation",
    buildConversation({ contact: buildContact({ name }), ...fields })
  );
}

async function openInbox() {
  const device = await renderSignedInApp(server);
  await pressLabel(/^Conversas/);
  return device;
}

it("shows a skeleton during the first load", async () => {
  server.http.setRoute(
    "get",
    "/conversations",
    () => new Promise(() => undefined)
  );

  await openInbox();

  expect(screen.getByLabelText("Carregando")).toBeOnTheScreen();
});

it("explains an empty inbox", async () => {
  await openInbox();

  expect(
    await screen.findByText(/Nenhuma conversa por aqui/)
  ).toBeOnTheScreen();
});

it("loads the list on Retry after an error", async () => {
  addConversation("Ana Souza");
  server.http.injectFaults("get", "/conversations", [{ status: 500 }]);
  await openInbox();

  await pressText("Tentar de novo");

  expect(await screen.findByText("Ana Souza")).toBeOnTheScreen();
});

it("shows a conversation that arrives live, with its unread count", async () => {
  await openInbox();

  await act(async () =>
    server.publishEvents({
      type: "conversation.updated",
      record_type: "conversation",
      data: buildConversation({ unread_count: 2 })
    })
  );

  expect(await screen.findByLabelText("2 não lidas")).toBeOnTheScreen();
});

it("keeps the cached list readable under the offline banner after a restart", async () => {
  addConversation("Ana Souza");
  const device = await openInbox();
  await screen.findByText("Ana Souza");
  await device.setNetworkMode("airplane");

  device.stopApp();
  await device.renderApp();
  await pressLabel(/^Conversas/);

  expect(screen.getByText("Ana Souza")).toBeOnTheScreen();
  expect(screen.getByText(/Sem conexão/)).toBeOnTheScreen();
});

it.each([
  ["Minhas", "Cliente própria"],
  ["Sem responsável", "Cliente livre"],
  ["Não lidas", "Cliente de colega"]
])(
  "lists only the matching conversation under %s",
  async (chipLabel, expectedName) => {
    addConversation("Cliente própria", { assignee_id: server.userId });
    addConversation("Cliente livre");
    addConversation("Cliente de colega", {
      assignee_id: "colleague",
      unread_count: 1
    });
    await openInbox();

    await pressText(chipLabel);

    expect(screen.getByText(/^Cliente /)).toHaveTextContent(expectedName);
  }
);

it.each([
  ["Carla", 390, 1],
  ["CD", 320, 1],
  ["CD", 390, 1.5]
])(
  "shows a manager the assignee as %s at width %i and font scale %d",
  async (expected, width, fontScale) => {
    Dimensions.set({
      window: { ...Dimensions.get("window"), width, fontScale }
    });
    server.records.updateRecord("user", server.userId, { role: "manager" });
    const assignee = server.records.saveRecord(
      "user",
      buildUser({ id: crypto.randomUUID(), name: "Carla Dias" })
    );
    addConversation("Ana Souza", { assignee_id: assignee.id });

    await openInbox();

    expect(
      within(await screen.findByLabelText(/Carla Dias/)).getByText(expected)
    ).toBeOnTheScreen();
  }
);

it("omits the assignee for an agent", async () => {
  server.records.updateRecord("user", server.userId, { name: "Carla Dias" });
  addConversation("Ana Souza", { assignee_id: server.userId });

  await openInbox();
  await screen.findByText("Ana Souza");

  expect(screen.queryByLabelText(/Carla Dias/)).toBeNull();
});

it("filters by channel", async () => {
  const channel = server.records.saveRecord(
    "channel",
    buildChannel({ display_name: "Filial" })
  );
  addConversation("Cliente da matriz");
  addConversation("Cliente da filial", { channel_id: channel.id });
  await openInbox();

  await pressLabel("Filtrar conversas");
  await pressText("Filial");

  expect(screen.getByText(/^Cliente /)).toHaveTextContent("Cliente da filial");
});

it.each([
  [90, "22 h"],
  [23 * 60 + 30, "<1 h"],
  [25 * 60, "Fechada"]
])(
  "labels the window %i minutes after the last inbound message as %s",
  async (minutes, expected) => {
    addConversation("Ana Souza", {
      last_inbound_at: subMinutes(new Date(), minutes).toISOString()
    });

    await openInbox();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  }
);

it("strips formatting from the snippet", async () => {
  addConversation("Ana Souza", { snippet: "É *urgente*,\n_por favor_" });

  await openInbox();

  expect(await screen.findByText("É urgente, por favor")).toBeOnTheScreen();
});

it("shows each wait under Unanswered, longest first", async () => {
  for (const minutes of [5, 3000, 130]) {
    addConversation("Ana Souza", {
      unanswered_since: subMinutes(new Date(), minutes + 0.5).toISOString()
    });
  }
  await openInbox();

  await pressText("Sem resposta");

  expect(screen.getAllByText(/^há /).map(text => text.props.children)).toEqual([
    "há 2 dias",
    "há 2 h",
    "há 5 min"
  ]);
});

describe("status filter", () => {
  async function filterByResolved() {
    addConversation("Cliente ativa");
    addConversation("Cliente atendida", { status: "closed" });
    await openInbox();
    await pressLabel("Filtrar conversas");
    await pressText("Resolvidas");
  }

  it("lists only resolved conversations", async () => {
    await filterByResolved();

    expect(screen.getByText(/^Cliente /)).toHaveTextContent("Cliente atendida");
  });

  it("returns to the default list when it is cleared", async () => {
    await filterByResolved();

    await pressLabel("Limpar filtros");

    expect(screen.getByText(/^Cliente /)).toHaveTextContent("Cliente ativa");
  });
});

describe("row actions", () => {
  async function performRowAction(actionName) {
    addConversation("Ana Souza");
    await openInbox();
    const row = await screen.findByText("Ana Souza");
    await act(async () =>
      fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } })
    );
  }

  it("resolves a conversation from the buttons that a swipe reveals", async () => {
    addConversation("Ana Souza");
    await openInbox();
    await screen.findByText("Ana Souza");

    await act(async () =>
      fireGestureHandler(getByGestureTestId("swipe-row"), [
        { velocityX: -1000 }
      ])
    );
    await pressText("Resolver");

    expect(screen.queryByText("Ana Souza")).toBeNull();
  });

  it("restores a resolved conversation on Undo", async () => {
    await performRowAction("closed");

    await pressText("Desfazer");

    expect(await screen.findByText("Ana Souza")).toBeOnTheScreen();
  });

  it("offers only active colleagues for a transfer", async () => {
    server.records.saveRecord("user", buildUser({ name: "Colega ativa" }));
    server.records.saveRecord(
      "user",
      buildUser({ name: "Colega inativa", is_active: false })
    );

    await performRowAction("transfer");

    expect(await screen.findByText(/^Colega /)).toHaveTextContent(
      "Colega ativa"
    );
  });
});
