import { screen } from "@testing-library/react-native";
import { saveAssistantMessage } from "../../../dev/fakeServer/routes/assistant";
import { ConversationScenario } from "../../../test/conversationScenario";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  fillField,
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";

const ANSWER = "Negócios parados há mais de 14 dias: 0";
const UNAVAILABLE = "O assistente está indisponível, tente de novo.";
const UNAVAILABLE_FAULT = { status: 503, code: "assistant_unavailable" };

let scenario, server;

beforeEach(() => {
  scenario = new ConversationScenario();
  server = scenario.server;
});

describe("chat", () => {
  async function openAssistant() {
    const device = await renderSignedInApp(server);
    await pressLabel(/^Assistente/);
    return device;
  }

  async function askQuestion(text) {
    await fillField("Pergunte ao assistente", text);
    await pressLabel("Perguntar");
  }

  function saveExchange(answerFields) {
    saveAssistantMessage(server, { role: "user", text: "quem espera?" });
    saveAssistantMessage(server, answerFields);
  }

  function listChatBodies() {
    return server.http
      .listRequests("post", "/assistant/chat")
      .map(request => request.body);
  }

  it("asks a suggested prompt in the app's language", async () => {
    await openAssistant();

    await pressText("Como está o funil?");

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(listChatBodies()).toMatchObject([
      { text: "Como está o funil?", language: "pt-BR" }
    ]);
  });

  it("accepts no second question while it waits for an answer", async () => {
    server.http.injectFaults("post", "/assistant/chat", ["noResponse"]);
    await openAssistant();
    await askQuestion("leads parados");

    await pressText("Como está o funil?");

    expect(screen.getByText("Consultando seus dados…")).toBeOnTheScreen();
    expect(listChatBodies()).toHaveLength(1);
  });

  it("retries a failed question with the same id", async () => {
    server.http.injectFaults("post", "/assistant/chat", [UNAVAILABLE_FAULT]);
    await openAssistant();
    await askQuestion("leads parados");
    await screen.findByText(UNAVAILABLE);

    await pressText("Tentar de novo");

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getAllByText("leads parados")).toHaveLength(1);
    expect(listChatBodies()[1]).toEqual(listChatBodies()[0]);
  });

  it("shows the stored history offline", async () => {
    saveExchange({ text: "Ninguém espera" });
    const device = await openAssistant();
    await screen.findByText("Ninguém espera");
    device.stopApp();
    await device.setNetworkMode("airplane");

    await device.renderApp();
    await pressLabel(/^Assistente/);

    expect(await screen.findByText("Ninguém espera")).toBeOnTheScreen();
  });

  it("opens a cited conversation", async () => {
    const { id } = scenario.conversation;
    saveExchange({
      citations: [{ record_type: "conversation", id, label: "Ana Souza" }]
    });
    scenario.addMessage({ body: "Tem em azul?" });
    await openAssistant();

    await pressLabel("Abrir conversa com Ana Souza");

    expect(await screen.findByText("Tem em azul?")).toBeOnTheScreen();
  });

  it("asks a question that a decline offers", async () => {
    saveExchange({ text: "Não sei", suggested_questions: ["Leads novos?"] });
    await openAssistant();

    await pressText("Leads novos?");

    expect(listChatBodies()).toMatchObject([{ text: "Leads novos?" }]);
  });

  it("explains a redacted answer", async () => {
    saveExchange({ text: "", is_redacted: true });

    await openAssistant();

    expect(await screen.findByText(/você não pode mais ver/)).toBeOnTheScreen();
  });

  it("asks the question of a redacted answer again with one tap", async () => {
    saveExchange({ text: "", is_redacted: true });
    await openAssistant();

    await pressElement(screen.getByRole("button", { name: "quem espera?" }));

    expect(listChatBodies()).toMatchObject([{ text: "quem espera?" }]);
  });

  it("shows the upgrade notice when the server answers 403", async () => {
    server.http.injectFaults("get", "/assistant/messages", [
      { status: 403, code: "plan_feature_required" }
    ]);

    await openAssistant();

    expect(await screen.findByText(/não faz parte do plano/)).toBeOnTheScreen();
  });
});

describe("summary", () => {
  async function openSummary() {
    await scenario.openThread();
    await pressLabel("Ações da conversa");
    await pressText("Resumir");
  }

  it("says that audio was left out", async () => {
    server.http.setRoute("post", "/assistant/summarize", () => ({
      text: "Resumo",
      message_count: 5,
      skipped_audio_count: 2
    }));

    await openSummary();

    expect(
      await screen.findByText("2 áudios ficaram fora do resumo.")
    ).toBeOnTheScreen();
  });

  it("is saved as an internal note", async () => {
    await openSummary();

    await pressText("Salvar como nota");

    expect(scenario.listSendRequests()).toMatchObject([
      { is_note: true, body: expect.stringContaining("Queria um orçamento") }
    ]);
  });

  it("can be retried after a failure", async () => {
    server.http.injectFaults("post", "/assistant/summarize", [
      UNAVAILABLE_FAULT
    ]);
    await openSummary();
    await screen.findByText(UNAVAILABLE);

    await pressText("Tentar de novo");

    expect(await screen.findByText("Queria um orçamento")).toBeOnTheScreen();
  });
});

describe("suggestion", () => {
  it("fills the composer and sends nothing", async () => {
    await scenario.openThread();

    await pressLabel("Sugerir resposta");

    expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue(
      "Vou verificar e já te respondo."
    );
    expect(scenario.listSendRequests()).toEqual([]);
  });

  it("says that the assistant is unavailable when no response arrives", async () => {
    server.http.injectFaults("post", "/assistant/suggest", ["lostResponse"]);
    await scenario.openThread();

    await pressLabel("Sugerir resposta");

    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it("says when no reply fits", async () => {
    server.http.setRoute("post", "/assistant/suggest", () => ({ text: null }));
    await scenario.openThread();

    await pressLabel("Sugerir resposta");

    expect(
      await screen.findByText(/^Não encontrei uma resposta/)
    ).toBeOnTheScreen();
  });
});
