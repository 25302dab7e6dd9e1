import { screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildConversation } from "../../../dev/fakeServer/routes/conversations";
import {
  buildFollowUp,
  buildIndicators
} from "../../../dev/fakeServer/routes/myDay";
import {
  buildCard,
  buildPipeline
} from "../../../dev/fakeServer/routes/pipelines";
import {
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { pressLabel, pressText } from "../../../test/interactions";

let server;

beforeEach(() => {
  server = new FakeServer();
});

const getTimeAfter = hourCount => addHours(new Date(), hourCount).toISOString();

function addFollowUp(title, dueInHours, fields = {}) {
  server.records.saveRecord(
    "follow_up",
    buildFollowUp({
      title,
      owner_id: server.userId,
      due_at: getTimeAfter(dueInHours),
      ...fields
    })
  );
}

function setIndicators(fields) {
  server.http.setRoute("get", "/indicators", () => buildIndicators(fields));
}

const listTexts = pattern =>
  screen.queryAllByText(pattern).map(element => element.props.children);

it("splits open follow-ups into overdue and the next 7 days", async () => {
  addFollowUp("Ligar em 6 dias", 6 * 24);
  addFollowUp("Ligar ontem", -24);
  addFollowUp("Ligar em 9 dias", 9 * 24);
  addFollowUp("Ligar (concluído)", -2, { done_at: getTimeAfter(-1) });

  await renderSignedInApp(server);

  expect(listTexts(/^(Atrasados|Próximos|Ligar)/)).toEqual([
    "Atrasados",
    "Ligar ontem",
    "Próximos 7 dias",
    "Ligar em 6 dias"
  ]);
});

it("opens the record of a follow-up", async () => {
  const lead = server.records.saveRecord(
    "lead",
    buildLead({ name: "Cozinha planejada" })
  );
  addFollowUp("Enviar proposta", 2, { subject_id: lead.id });
  await renderSignedInApp(server);

  await pressText("Enviar proposta");

  expect(await screen.findByText("Cozinha planejada")).toBeOnTheScreen();
});

it("has the phone number of a follow-up's lead that is first opened offline", async () => {
  const contact = server.records.saveRecord("contact", buildContact());
  const lead = server.records.saveRecord(
    "lead",
    buildLead({ contact_id: contact.id })
  );
  addFollowUp("Enviar proposta", 2, { subject_id: lead.id });
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");

  await pressText("Enviar proposta");

  expect(screen.getByText("(11) 98765-4321")).toBeOnTheScreen();
});

it("offers no team scope to an agent", async () => {
  await renderSignedInApp(server);

  expect(screen.queryByText("Equipe")).not.toBeOnTheScreen();
});

it("switches a manager's indicators and follow-ups to the team", async () => {
  server.records.updateRecord("user", server.userId, { role: "manager" });
  server.http.setRoute("get", "/indicators", ({ query }) =>
    buildIndicators({ open_conversations: query.scope === "team" ? 12 : 3 })
  );
  addFollowUp("Visita da colega", 2, { owner_id: crypto.randomUUID() });
  await renderSignedInApp(server);
  expect(screen.queryByText("Visita da colega")).not.toBeOnTheScreen();

  await pressText("Equipe");

  expect(
    await screen.findByLabelText("12, Conversas abertas")
  ).toBeOnTheScreen();
  expect(screen.getByText("Visita da colega")).toBeOnTheScreen();
});

it.each([
  [0, "0, Conversas abertas"],
  [1, "1, Conversa aberta"],
  [12345, "12.345, Conversas abertas"]
])("labels an indicator of %i as %j", async (count, expectedLabel) => {
  setIndicators({ open_conversations: count });

  await renderSignedInApp(server);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it("shows the cached indicators after an offline restart", async () => {
  setIndicators({ unread_conversations: 7 });
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");

  device.stopApp();
  await device.renderApp();

  expect(screen.getByLabelText("7, Conversas não lidas")).toBeOnTheScreen();
});

it("says that the team's follow-ups may be incomplete offline", async () => {
  server.records.updateRecord("user", server.userId, { role: "manager" });
  addFollowUp("Ligar", 2);
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");

  await pressText("Equipe");

  expect(screen.getByText(/^Pode haver mais/)).toBeOnTheScreen();
});

it("lowers the overdue count when a follow-up is completed offline", async () => {
  setIndicators({ overdue_follow_ups: 60 });
  addFollowUp("Ligar", -2);
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");

  await pressLabel("Concluir Ligar");

  expect(screen.getByLabelText("59, Follow-ups atrasados")).toBeOnTheScreen();
});

it("retries indicators that failed to load", async () => {
  server.http.injectFaults(
    "get",
    "/indicators",
    Array(100).fill({ status: 500 })
  );
  await renderSignedInApp(server);
  server.http.injectFaults("get", "/indicators", []);

  await pressText(/Não foi possível atualizar os indicadores/);

  expect(screen.getByLabelText("0, Conversas abertas")).toBeOnTheScreen();
});

it("continues a long overdue list on its own screen", async () => {
  for (let index = 1; index <= 11; index++)
    addFollowUp(`Ligar ${index}`, index - 20);
  await renderSignedInApp(server);

  await pressText("Ver todos os atrasados");

  expect(
    screen.getByRole("heading", { name: "Follow-ups atrasados" })
  ).toBeOnTheScreen();
});

it.each([
  [
    "Conversas abertas",
    ["Cliente em dia", "Cliente não lido", "Cliente sem resposta"]
  ],
  ["Conversas não lidas", ["Cliente não lido"]],
  ["Sem resposta há mais de 1 h", ["Cliente sem resposta"]]
])(
  "lists the conversations behind %j",
  async (indicatorName, expectedNames) => {
    const fieldsByName = {
      "Cliente em dia": { unanswered_since: getTimeAfter(-0.5) },
      "Cliente não lido": { unread_count: 2 },
      "Cliente sem resposta": { unanswered_since: getTimeAfter(-2) },
      "Cliente sem dono": { assignee_id: null, unread_count: 1 },
      "Cliente resolvido": { status: "closed" }
    };
    for (const [name, fields] of Object.entries(fieldsByName)) {
      const defaults = {
        assignee_id: server.userId,
        unread_count: 0,
        unanswered_since: null
      };
      server.records.saveRecord(
        "conversation",
        buildConversation({
          ...defaults,
          contact: buildContact({ name }),
          ...fields
        })
      );
    }
    await renderSignedInApp(server);

    await pressText(indicatorName);

    expect(listTexts(/^Cliente /).sort()).toEqual(expectedNames);
  }
);

it("lists the user's cards that were won this month", async () => {
  const { stages } = server.records.saveRecord("pipeline", buildPipeline());
  const wonStage = stages.find(stage => stage.kind === "won");
  const owner_id = server.userId;
  [
    buildCard(wonStage, { subject_name: "Venda deste mês", owner_id }),
    buildCard(wonStage, {
      subject_name: "Venda antiga",
      owner_id,
      stage_entered_at: getTimeAfter(-40 * 24)
    }),
    buildCard(wonStage, { subject_name: "Venda da colega" }),
    buildCard(stages[0], { subject_name: "Venda aberta", owner_id })
  ].forEach(card => server.records.saveRecord("card", card));
  await renderSignedInApp(server);

  await pressText("Leads ganhos no mês");

  expect(listTexts(/^Venda /)).toEqual(["Venda deste mês"]);
});

it("opens Documents", async () => {
  await renderSignedInApp(server);

  await pressLabel("Documentos");

  expect(screen.getByRole("heading", { name: "Documentos" })).toBeOnTheScreen();
});
