import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { buildConversation } from "../../../dev/fakeServer/routes/conversations";
import { buildContact } from "../../../dev/fakeServer/routes/records";
import {
  ConversationScenario,
  formatHoursAgo,
  THREAD_PATH
} from "../../../test/conversationScenario";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { fillField, pressLabel, pressText } from "../../../test/interactions";
import { InboxScreen } from "../inbox/InboxScreen";

// The sizes that FlashList's Jest setup reports.
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 400, height: 900 };

let scenario;

beforeEach(() => {
  scenario = new ConversationScenario();
});

function addMessages(count) {
  return Array.from({ length: count }, (_, index) =>
    scenario.addMessage({ body: `Texto ${index + 1}` })
  );
}

async function scrollThread(rowIndex, rowCount) {
  await act(async () =>
    fireEvent.scroll(screen.getByLabelText("Conversa"), {
      nativeEvent: {
        contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
        contentSize: { ...VIEWPORT, height: rowCount * ROW_HEIGHT },
        layoutMeasurement: VIEWPORT
      }
    })
  );
}

async function openThreadAt(messageId) {
  await renderSignedInApp(scenario.server);
  await pressLabel(/^Conversas/);
  const { navigation } = screen.UNSAFE_getByType(InboxScreen).props;
  await act(async () =>
    navigation.navigate("Conversation", {
      conversationId: scenario.conversation.id,
      messageId
    })
  );
}

describe("the unread heading", () => {
  // The list's cells are not in visual order, but a heading shares the cell of its message.
  function getTextAfterHeading() {
    const texts = screen
      .getAllByText(/^Texto|mensagens novas/)
      .map(element => element.props.children);
    return texts.find(
      (_text, index) => texts[index - 1] === "2 mensagens novas"
    );
  }

  beforeEach(async () => {
    const lastMessage = addMessages(3).at(-1);
    scenario.updateConversation({
      unread_count: 2,
      last_message_at: lastMessage.created_at
    });
    await scenario.openThread();
    await screen.findByText("Texto 3");
  });

  it("precedes the first unread message", () => {
    expect(getTextAfterHeading()).toBe("Texto 2");
  });

  it("does not move when a message arrives", async () => {
    await scenario.receiveMessage("Texto 4");

    expect(getTextAfterHeading()).toBe("Texto 2");
  });
});

it.each([30, 60])(
  "opens at the heading of %i unread messages",
  async unreadCount => {
    const lastMessage = addMessages(80).at(-1);
    scenario.updateConversation({
      unread_count: unreadCount,
      last_message_at: lastMessage.created_at
    });

    await scenario.openThread();

    expect(
      await screen.findByText(`${unreadCount} mensagens novas`)
    ).toBeOnTheScreen();
    expect(screen.queryByText("Texto 80")).toBeNull();
  }
);

it("shows the jump button when a long thread opens at its first message", async () => {
  const lastMessage = addMessages(30).at(-1);
  scenario.updateConversation({
    unread_count: 30,
    last_message_at: lastMessage.created_at
  });

  await scenario.openThread();

  expect(
    await screen.findByLabelText("Ir para a última mensagem")
  ).toBeOnTheScreen();
});

it("separates messages by day", async () => {
  scenario.addMessage({ created_at: subDays(new Date(), 1).toISOString() });
  addMessages(2);

  await scenario.openThread();

  expect(await screen.findByText("Ontem")).toBeOnTheScreen();
  expect(screen.getAllByText("Hoje")).toHaveLength(1);
});

it("marks the conversation as read through its newest message", async () => {
  scenario.updateConversation({ unread_count: 1 });
  scenario.addMessage({ sequence: 7 });

  await scenario.openThread();

  await waitFor(() =>
    expect(
      scenario.server.http.listRequests(
        "post",
        "/conversations/{conversation_id}/read"
      )
    ).toMatchObject([{ body: { through_sequence: 7 } }])
  );
});

it("loads older messages when the user scrolls to the top", async () => {
  addMessages(45);
  await scenario.openThread();
  await screen.findByText("Texto 45");
  expect(screen.queryByText("Texto 1")).toBeNull();

  // FlashList ignores scroll events while it restores its position after a page is prepended.
  await waitFor(async () => {
    await scrollThread(0, 40);
    expect(screen.getByText("Texto 1")).toBeOnTheScreen();
  });
});

it("counts new messages on the jump button while the user reads older ones", async () => {
  addMessages(30);
  await scenario.openThread();
  await screen.findByText("Texto 30");
  await scrollThread(10, 30);

  await scenario.receiveMessage("Novidade");

  expect(screen.getByLabelText("Ir para a última mensagem")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 mensagem nova")).toBeOnTheScreen();
});

describe("messageId", () => {
  it("highlights a message that is several pages back", async () => {
    const messages = addMessages(450);

    await openThreadAt(messages[19].id);

    expect(
      await screen.findByLabelText("Mensagem em destaque")
    ).toHaveTextContent(/^Texto 20\d\d:/);
  });

  it("reports a message that the thread does not have", async () => {
    addMessages(3);

    await openThreadAt("removed-message");

    expect(
      await screen.findByText(/não está mais na conversa/)
    ).toBeOnTheScreen();
  });

  it("highlights the original when its quote is pressed", async () => {
    const [original] = addMessages(60);
    scenario.addMessage({ reply_to: original });
    await scenario.openThread();

    await pressText("Texto 1");

    expect(
      await screen.findByLabelText("Mensagem em destaque")
    ).toHaveTextContent(/^Texto 1\d\d:/);
  });
});

describe("prefetch", () => {
  it("opens a thread offline that was only listed in the inbox", async () => {
    addMessages(1);
    const device = await renderSignedInApp(scenario.server);
    await pressLabel(/^Conversas/);
    await screen.findByText("Ana Souza");
    await device.setNetworkMode("airplane");

    await pressText("Ana Souza");

    expect(await screen.findByText("Texto 1")).toBeOnTheScreen();
  });

  it("requests a thread once, however often its row changes", async () => {
    await renderSignedInApp(scenario.server);
    await pressLabel(/^Conversas/);

    await scenario.receiveMessage("Novidade");

    expect(scenario.server.http.listRequests("get", THREAD_PATH)).toHaveLength(
      1
    );
  });
});

describe("rendering", () => {
  // A bubble calls formatTime once per render, and an inbox row calls formatTimeOrDay.
  const dates = require("../../i18n/dates");
  const bubbleRenders = jest.spyOn(dates, "formatTime");
  const rowRenders = jest.spyOn(dates, "formatTimeOrDay");

  async function openAndResetCounts() {
    scenario.server.records.saveRecord(
      "conversation",
      buildConversation({
        contact: buildContact({ name: "Beto Reis" }),
        last_message_at: formatHoursAgo(1)
      })
    );
    addMessages(4);
    await scenario.openThread();
    await screen.findByText("Texto 1");
    bubbleRenders.mockClear();
    rowRenders.mockClear();
  }

  it.each(["agent", "manager"])(
    "renders one inbox row and one bubble for a new message to the %s",
    async role => {
      const { records, userId } = scenario.server;
      records.updateRecord("user", userId, { role });
      scenario.updateConversation({ assignee_id: userId });
      await openAndResetCounts();

      await scenario.receiveMessage("Novidade");
      await screen.findByText("Novidade");

      expect(bubbleRenders).toHaveBeenCalledTimes(1);
      expect(rowRenders).toHaveBeenCalledTimes(1);
    }
  );

  it("renders no bubble and no inbox row for a keystroke", async () => {
    await openAndResetCounts();

    await fillField("Mensagem", "O");

    expect(bubbleRenders).not.toHaveBeenCalled();
    expect(rowRenders).not.toHaveBeenCalled();
  });
});
