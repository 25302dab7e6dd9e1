import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId
} from "react-native-gesture-handler/jest-utils";
import { buildUser } from "../../../../dev/fakeServer/routes/accounts";
import {
  ConversationScenario,
  formatHoursAgo,
  THREAD_PATH
} from "../../../../test/conversationScenario";
import { pressText, sendText } from "../../../../test/interactions";
import { buildMessageDetails } from "../buildQueuedMessage";

let scenario;

beforeEach(() => {
  scenario = new ConversationScenario();
});

async function chooseMessageAction(messageText, actionLabel) {
  fireEvent(await screen.findByText(messageText), "longPress");
  await pressText(actionLabel);
}

describe("content", () => {
  it.each([
    [
      "Rua das Flores, 10",
      "location",
      {
        location: {
          latitude: -23.5,
          longitude: -46.6,
          address: "Rua das Flores, 10"
        }
      }
    ],
    [
      "(21) 98888-7777",
      "contact_card",
      {
        contact_cards: [{ name: "Zé", phones: ["+5521988887777"], emails: [] }]
      }
    ],
    [
      "Total: R$ 31,00",
      "order",
      {
        order_items: [
          {
            product_id: "A1",
            quantity: 2,
            unit_price_cents: 1550,
            currency: "BRL"
          }
        ]
      }
    ],
    ["Veio de um anúncio", "text", { links: [{ kind: "ad" }] }],
    ["Respondeu ao seu story", "text", { links: [{ kind: "story_reply" }] }],
    ["Tocou no botão", "text", { is_button_reply: true }],
    ["Encaminhada", "text", { is_forwarded: true }],
    [
      "O cliente mudou para o número (21) 98888-7777",
      "system",
      { number_change: { new_phone: "+5521988887777" } }
    ]
  ])(
    "shows %j from the details of a %s message",
    async (expected, kind, details) => {
      scenario.addMessage({ kind, details: buildMessageDetails(details) });

      await scenario.openThread();

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    }
  );

  it.each([
    ["Mensagem apagada", { kind: "deleted", body: null }],
    [/^Editada \d\d:\d\d$/, { edited_at: formatHoursAgo(0) }],
    ["👍", { customer_reaction: "👍" }],
    ["Pelo WhatsApp Business", { direction: "out", sender_user_id: null }],
    ["Nota interna", { direction: "out", kind: "note" }]
  ])("shows %s from the message's fields", async (expected, fields) => {
    scenario.addMessage(fields);

    await scenario.openThread();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it("names a colleague once above consecutive messages", async () => {
    const colleague = scenario.server.records.saveRecord(
      "user",
      buildUser({ name: "Carla Dias" })
    );
    scenario.addMessage({ direction: "out", sender_user_id: colleague.id });
    scenario.addMessage({ direction: "out", sender_user_id: colleague.id });

    await scenario.openThread();

    expect(await screen.findAllByText("Carla Dias")).toHaveLength(1);
  });

  it("renders text between asterisks in bold", async () => {
    scenario.addMessage({ body: "É *urgente*" });

    await scenario.openThread();

    expect(await screen.findByText("urgente")).toHaveStyle({
      fontWeight: "700"
    });
  });

  it("opens a link", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    scenario.addMessage({ body: "Vi em www.example.com." });
    await scenario.openThread();

    await pressText("www.example.com");

    expect(openUrl).toHaveBeenCalledWith("https://www.example.com");
  });
});

describe("actions", () => {
  it("copies a message", async () => {
    scenario.addMessage({ body: "Qual o prazo?" });
    const device = await scenario.openThread();

    await chooseMessageAction("Qual o prazo?", "Copiar");

    expect(device.platform.clipboard.copyText).toHaveBeenCalledWith(
      "Qual o prazo?"
    );
  });

  it("quotes the chosen message in the next message only", async () => {
    const message = scenario.addMessage({ body: "Qual o prazo?" });
    await scenario.openThread();

    await chooseMessageAction("Qual o prazo?", "Responder");
    await sendText("Dez dias");
    await sendText("Pode ser?");

    expect(
      scenario.listSendRequests().map(request => request.reply_to_message_id)
    ).toEqual([message.id, undefined]);
  });

  it("starts a reply on a swipe to the right", async () => {
    scenario.addMessage({ body: "Qual o prazo?" });
    await scenario.openThread();
    await screen.findByText("Qual o prazo?");

    await act(async () =>
      fireGestureHandler(getByGestureTestId("swipe-to-reply"), [
        { translationX: 60 }
      ])
    );

    expect(await screen.findByLabelText("Cancelar resposta")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  it("keeps a text that the closed window rejects, and offers a template", async () => {
    scenario.server.http.injectFaults("post", THREAD_PATH, [
      { status: 409, code: "window_closed" }
    ]);
    await scenario.openThread();

    await sendText("Tarde demais");

    expect(
      await screen.findByText(/prazo para responder terminou/)
    ).toBeOnTheScreen();
    expect(screen.getByText("Tarde demais")).toBeOnTheScreen();
    await pressText("Enviar modelo");
    expect(await screen.findByText("Escolha um modelo")).toBeOnTheScreen();
  });

  it("offers Retry for window_closed only once the customer has replied", async () => {
    scenario.updateConversation({ last_inbound_at: formatHoursAgo(25) });
    scenario.addMessage({
      direction: "out",
      status: "failed",
      error: "window_closed"
    });
    await scenario.openThread();
    await screen.findByText(/prazo para responder terminou/);
    expect(screen.queryByText("Tentar de novo")).toBeNull();

    await scenario.receiveMessage("Oi");

    expect(await screen.findByText("Tentar de novo")).toBeOnTheScreen();
  });

  it("queues a message that the provider failed again on Retry", async () => {
    scenario.addMessage({
      direction: "out",
      status: "failed",
      error: "provider_unavailable"
    });
    await scenario.openThread();

    await pressText("Tentar de novo");

    expect(await screen.findByLabelText("Na fila")).toBeOnTheScreen();
  });
});
