import { screen } from "@testing-library/react-native";
import { saveAssistantMessage } from "../../dev/fakeServer/routes/assistant";
import { buildFollowUp } from "../../dev/fakeServer/routes/myDay";
import {
  buildCard,
  buildPipeline
} from "../../dev/fakeServer/routes/pipelines";
import { buildCompany } from "../../dev/fakeServer/routes/records";
import { ConversationScenario } from "../../test/conversationScenario";
import { renderSignedInApp } from "../../test/fakeServerDevice";
import { openConversation, pressLabel } from "../../test/interactions";
import { searchText } from "../../test/recordInteractions";

function createServer() {
  const scenario = new ConversationScenario();
  const { server } = scenario;
  const { records, userId } = server;
  const { stages } = records.saveRecord("pipeline", buildPipeline());
  scenario.addMessage({ body: "Qual o prazo?" });
  records.saveRecord("card", buildCard(stages[0], { subject_name: "Cozinha" }));
  records.saveRecord(
    "follow_up",
    buildFollowUp({ owner_id: userId, title: "Enviar proposta" })
  );
  records.saveRecord("company", buildCompany({ name: "Padaria Estrela" }));
  saveAssistantMessage(server, { role: "user", text: "Algo parado?" });
  saveAssistantMessage(server, { text: "Nenhum negócio parado" });
  return server;
}

describe("after a restart, with a server that never answers", () => {
  beforeEach(async () => {
    const device = await renderSignedInApp(createServer());
    for (const tab of ["Conversas", "Funil", "Assistente"])
      await pressLabel(tab);
    await searchText("padaria");
    await screen.findByText("Padaria Estrela");
    device.stopApp();

    device.platform.httpAdapter = () => new Promise(() => undefined);
    device.platform.openSocket = () => ({ send: jest.fn(), close: jest.fn() });
    await device.renderApp();
  });

  it.each([
    ["Meu dia", "Enviar proposta"],
    ["Conversas", "Bom dia"],
    ["Funil", "Cozinha"],
    ["Assistente", "Nenhum negócio parado"]
  ])("shows the cached rows of %s", async (tab, expectedText) => {
    await pressLabel(tab);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("finds a cached record", async () => {
    await searchText("padaria");

    expect(screen.getByText("Padaria Estrela")).toBeOnTheScreen();
  });

  it("shows the cached messages of a conversation", async () => {
    await openConversation("Ana Souza");

    expect(screen.getByText(/Qual o prazo\?/)).toBeOnTheScreen();
  });
});
