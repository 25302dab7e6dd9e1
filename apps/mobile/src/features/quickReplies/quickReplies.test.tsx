import { screen } from "@testing-library/react-native";
import { buildQuickReply } from "../../../dev/fakeServer/routes/conversations";
import {
  buildCompany,
  buildContact
} from "../../../dev/fakeServer/routes/records";
import { ConversationScenario } from "../../../test/conversationScenario";
import { fillField, pressLabel, pressText } from "../../../test/interactions";

const SEARCH_LABEL = "Buscar por atalho ou título";

let scenario;

beforeEach(() => {
  scenario = new ConversationScenario();
  scenario.server.records.saveRecord("quick_reply", buildQuickReply());
  scenario.server.records.saveRecord(
    "quick_reply",
    buildQuickReply({
      shortcut: "nf",
      title: "Nota fiscal",
      body: "Emito para {company.name}?"
    })
  );
});

async function insertQuickReply(title) {
  await scenario.openThread();
  await pressLabel("Respostas rápidas");
  await pressText(title);
}

it("offers Retry when the quick replies fail to load", async () => {
  scenario.server.http.injectFaults("get", "/quick-replies", [
    { status: 500 },
    { status: 500 }
  ]);
  await scenario.openThread();
  await pressLabel("Respostas rápidas");

  await pressText("Tentar de novo");

  expect(await screen.findByText("Saudação")).toBeOnTheScreen();
});

it("ignores a slash that is not the first character", async () => {
  await scenario.openThread();

  await fillField("Mensagem", "10/");

  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});

it("keeps the slash when the picker closes without a choice", async () => {
  await scenario.openThread();
  await fillField("Mensagem", "/");

  await pressLabel("Fechar");

  expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue("/");
});

it.each(["saudacao", "SAUDAÇÃO".normalize("NFD"), "/oi"])(
  "finds a quick reply by %s",
  async query => {
    await scenario.openThread();
    await fillField("Mensagem", "/");

    await fillField(SEARCH_LABEL, query);

    expect(screen.getByText("Saudação")).toBeOnTheScreen();
    expect(screen.queryByText("Nota fiscal")).toBeNull();
  }
);

it("adds a quick reply after the typed text", async () => {
  await scenario.openThread();
  await fillField("Mensagem", "Bom dia!");

  await pressLabel("Mais opções");
  await pressText("Respostas rápidas");
  await pressText("Saudação");

  expect(screen.getByLabelText("Mensagem")).toHaveProp(
    "value",
    "Bom dia!\nOi Ana"
  );
});

it("resolves the name of the contact's company", async () => {
  const company = scenario.server.records.saveRecord(
    "company",
    buildCompany({ name: "Padaria Sol" })
  );
  scenario.updateConversation({
    contact: buildContact({ company_id: company.id })
  });

  await insertQuickReply("Nota fiscal");

  expect(screen.getByLabelText("Mensagem")).toHaveDisplayValue(
    "Emito para Padaria Sol?"
  );
});

it("highlights an unresolved variable", async () => {
  await insertQuickReply("Nota fiscal");

  expect(screen.getByLabelText("Completar {company.name}")).toBeOnTheScreen();
  expect(screen.getByLabelText("Mensagem")).toHaveProp("selection", {
    start: 11,
    end: 25
  });
});

it("disables Send while a variable is unresolved", async () => {
  await insertQuickReply("Nota fiscal");

  expect(screen.getByLabelText("Enviar")).toBeDisabled();
});

it("enables Send once the unresolved variable is replaced", async () => {
  await insertQuickReply("Nota fiscal");

  await fillField("Mensagem", "Emito para você?");

  expect(screen.getByLabelText("Enviar")).toBeEnabled();
});
