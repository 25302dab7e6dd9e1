import { act, screen, waitFor } from "@testing-library/react-native";
import { buildConversation } from "../../../../dev/fakeServer/routes/conversations";
import { buildContact } from "../../../../dev/fakeServer/routes/records";
import {
  ConversationScenario,
  formatHoursAgo
} from "../../../../test/conversationScenario";
import {
  fillField,
  openConversation,
  pressLabel,
  pressText,
  sendText
} from "../../../../test/interactions";
import { createPickedFile } from "../../../../test/mediaAdapters";

let scenario;

beforeEach(() => {
  scenario = new ConversationScenario();
  scenario.server.records.saveRecord(
    "conversation",
    buildConversation({ contact: buildContact({ name: "Beto Reis" }) })
  );
});

async function switchConversation(contactName) {
  await pressLabel("Voltar");
  await pressText(contactName);
}

async function restartInThread(device) {
  device.stopApp();
  await device.renderApp();
  await openConversation("Ana Souza");
}

function removePlanFeatures() {
  const { records, orgId } = scenario.server;
  records.updateRecord("organization", orgId, { plan_features: [] });
}

describe("drafts", () => {
  it("keeps each draft in its own conversation", async () => {
    await scenario.openThread();
    await fillField("Mensagem", "Para a Ana");

    await switchConversation("Beto Reis");
    expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("");

    await switchConversation("Ana Souza");
    expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("Para a Ana");
  });

  it("restores a draft after a restart", async () => {
    const device = await scenario.openThread();
    await fillField("Mensagem", "Para a Ana");

    await restartInThread(device);

    expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("Para a Ana");
  });

  it("does not restore a draft that was sent", async () => {
    const device = await scenario.openThread();
    await sendText("Para a Ana");

    await restartInThread(device);

    expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("");
  });

  it("marks a draft in the inbox", async () => {
    await scenario.openThread();
    await fillField("Mensagem", "Para a Ana");

    await pressLabel("Voltar");

    expect(screen.getByRole("button", { name: /Ana Souza/ })).toHaveTextContent(
      /Rascunho:Para a Ana/
    );
  });

  it("puts a late suggestion in the draft of the conversation that requested it", async () => {
    let resolveSuggestion;
    scenario.server.http.setRoute(
      "post",
      "/assistant/suggest",
      () => new Promise(resolve => (resolveSuggestion = resolve))
    );
    await scenario.openThread();
    await pressLabel("Sugerir resposta");
    await switchConversation("Beto Reis");

    await act(async () => resolveSuggestion({ text: "Oi, Ana!" }));

    expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("");
    await switchConversation("Ana Souza");
    expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("Oi, Ana!");
  });
});

describe("notes", () => {
  async function typeNote() {
    const device = await scenario.openThread();
    await pressLabel("Mais opções");
    await pressText("Escrever nota interna");
    await fillField("Nota interna", "Pediu desconto");
    return device;
  }

  it("saves a note on a closed window", async () => {
    scenario.updateConversation({ last_inbound_at: formatHoursAgo(25) });
    await scenario.openThread();

    await pressLabel("Escrever nota interna");
    await fillField("Nota interna", "Pediu desconto");
    await pressLabel("Salvar nota");

    expect(scenario.listSendRequests()).toMatchObject([
      { body: "Pediu desconto", is_note: true }
    ]);
  });

  it("does not move a note's text to the message field", async () => {
    await typeNote();

    await pressLabel("Sair da nota interna");

    expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("");
  });

  it("restores an unsaved note as a note after a restart", async () => {
    await restartInThread(await typeNote());

    expect(screen.getByLabelText("Nota interna")).toHaveDisplayValue(
      "Pediu desconto"
    );
  });
});

describe("channel limits", () => {
  it("explains Instagram's deadline instead of showing the text field", async () => {
    scenario.updateChannel("instagram", { reply_window_hours: 24 });
    scenario.updateConversation({ last_inbound_at: formatHoursAgo(72) });

    await scenario.openThread();

    expect(
      screen.getByText(/O Instagram só aceita respostas até 24 horas/)
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("Mensagem")).toBeNull();
  });

  it.each([
    ["instagram", 168],
    ["webchat", null]
  ])(
    "accepts text after 72 hours on %s with reply_window_hours %s",
    async (type, hours) => {
      scenario.updateChannel(type, { reply_window_hours: hours });
      scenario.updateConversation({ last_inbound_at: formatHoursAgo(72) });

      await scenario.openThread();

      expect(screen.getByLabelText("Mensagem")).toBeOnTheScreen();
    }
  );

  it("shows the upgrade notice when the plan lacks the channel", async () => {
    scenario.updateChannel("messenger", { required_plan_feature: "messenger" });
    removePlanFeatures();

    await scenario.openThread();

    expect(screen.getByText(/não faz parte do plano/)).toBeOnTheScreen();
  });

  it("replaces the text field when the channel is disconnected", async () => {
    const { server, conversation } = scenario;
    await scenario.openThread();

    const data = server.records.updateRecord(
      "channel",
      conversation.channel_id,
      { is_connected: false }
    );
    await act(async () =>
      server.publishEvents({
        type: "channel.updated",
        record_type: "channel",
        data
      })
    );

    expect(
      screen.getByText(/WhatsApp da loja está desconectado/)
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("Mensagem")).toBeNull();
  });

  it("disables Send for a text over the limit in bytes", async () => {
    scenario.updateChannel("instagram", {
      max_text_length: 1000,
      text_length_unit: "utf8_bytes"
    });
    await scenario.openThread();

    await fillField("Mensagem", "ç".repeat(501));

    expect(screen.getByText(/longo demais \(1002\/1000\)/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Enviar")).toBeDisabled();
  });
});

describe("attachments", () => {
  async function sendFileWithText(maxCaptionLength) {
    scenario.updateChannel("messenger", {
      media: [
        {
          kind: "file",
          mime_types: [],
          max_size: 100,
          max_caption_length: maxCaptionLength
        }
      ]
    });
    const device = await scenario.openThread();
    device.platform.media.pickers.pickFiles.mockResolvedValue([
      createPickedFile(device)
    ]);
    await pressLabel("Anexar");
    await pressText("Arquivos do aparelho");
    await screen.findByText("Orçamento.pdf");
    await sendText("Segue");
    await waitFor(() =>
      expect(device.workspace.outbox.entries.getState()).toEqual([])
    );
    return scenario
      .listSendRequests()
      .map(({ body, media_id }) => ({ body, media_id }));
  }

  it("sends the text as the caption", async () => {
    expect(await sendFileWithText(1024)).toEqual([
      { body: "Segue", media_id: expect.any(String) }
    ]);
  });

  it("sends the text separately when the channel takes no caption", async () => {
    expect(await sendFileWithText(0)).toEqual([
      { media_id: expect.any(String) },
      { body: "Segue" }
    ]);
  });
});

it("hides Suggest when the plan lacks AI", async () => {
  removePlanFeatures();

  await scenario.openThread();

  expect(screen.getByLabelText("Enviar")).toBeDisabled();
  expect(screen.queryByLabelText("Sugerir resposta")).toBeNull();
});
