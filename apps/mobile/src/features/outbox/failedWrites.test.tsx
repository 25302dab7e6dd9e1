import { act, screen } from "@testing-library/react-native";
import {
  ConversationScenario,
  THREAD_PATH
} from "../../../test/conversationScenario";
import {
  pressElement,
  pressLabel,
  pressText,
  sendText
} from "../../../test/interactions";

const REPLY_TEXT = "Fica R$ 900";

let scenario, device;

beforeEach(async () => {
  scenario = new ConversationScenario();
  scenario.server.http.injectFaults("post", THREAD_PATH, [
    { status: 404, code: "not_found" }
  ]);
  device = await scenario.openThread();
  await sendText(REPLY_TEXT);
  await pressLabel("Voltar");
  await pressText(/1 item não foi enviado/);
});

it("sends a rejected reply again on Retry", async () => {
  await pressText("Tentar de novo");

  expect(scenario.server.records.listRecords("message")).toMatchObject([
    { body: REPLY_TEXT }
  ]);
});

it("discards a rejected reply after a confirmation", async () => {
  await pressText("Descartar");
  await pressElement(screen.getAllByText("Descartar").at(-1));

  expect(screen.getByText("Nenhum envio com falha.")).toBeOnTheScreen();
});

it("opens the conversation at a rejected reply", async () => {
  await pressText("Abrir conversa");

  expect(
    await screen.findByLabelText("Mensagem em destaque")
  ).toHaveTextContent(REPLY_TEXT, { exact: false });
});

describe("after a colleague took the conversation", () => {
  beforeEach(async () => {
    const { id } = scenario.conversation;
    await act(async () =>
      device.workspace.cache.storeSnapshots([
        { recordType: "conversation", id, sequence: 100, record: null }
      ])
    );
  });

  it("names the customer", () => {
    expect(screen.getByText("Mensagem para Ana Souza")).toBeOnTheScreen();
  });

  it("copies the reply", async () => {
    await pressText("Copiar");

    expect(device.platform.clipboard.copyText).toHaveBeenCalledWith(REPLY_TEXT);
  });
});
