import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildUser } from "../../../dev/fakeServer/routes/accounts";
import { buildConversation } from "../../../dev/fakeServer/routes/conversations";
import { buildFollowUp } from "../../../dev/fakeServer/routes/myDay";
import {
  buildCard,
  buildPipeline
} from "../../../dev/fakeServer/routes/pipelines";
import {
  buildCompany,
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { openLead } from "../../../test/fakeServerLead";
import {
  openConversation,
  pressLabel,
  pressText
} from "../../../test/interactions";
import { openRecord } from "../../../test/recordInteractions";

let server, lead;

beforeEach(() => {
  server = new FakeServer();
  lead = server.records.saveRecord("lead", buildLead());
});

it("shows the stage, value and owner in each pipeline", async () => {
  const owner = server.records.saveRecord(
    "user",
    buildUser({ id: crypto.randomUUID(), name: "Davi Reis" })
  );
  ["Vendas", "Pós-venda"].forEach((name, index) => {
    const { stages } = server.records.saveRecord(
      "pipeline",
      buildPipeline({ name })
    );
    server.records.saveRecord(
      "card",
      buildCard(stages[index], {
        subject_id: lead.id,
        owner_id: owner.id,
        value_cents: 123456 * index
      })
    );
  });

  await openLead(server, lead);

  expect(screen.getByRole("button", { name: "Novo" })).toHaveTextContent(
    /Vendas/
  );
  expect(screen.getByRole("button", { name: "Proposta" })).toHaveTextContent(
    /Pós-venda/
  );
  expect(screen.getByRole("button", { name: "R$ 1.234,56" })).toHaveTextContent(
    /Davi Reis/
  );
});

it("shows the remaining tags on request", async () => {
  server.records.updateRecord("lead", lead.id, {
    tags: ["vip", "atacado", "cozinha", "feira", "indicação"]
  });
  await openLead(server, lead);
  expect(screen.queryByText("indicação")).toBeNull();

  await pressText("+2");

  expect(screen.getByText("indicação")).toBeOnTheScreen();
});

it("scrolls past a tall header when a tab is selected", async () => {
  await openLead(server, lead);
  fireEvent(screen.getByRole("heading", { name: lead.name }), "layout", {
    nativeEvent: { layout: { height: 900 } }
  });

  await pressText("Notas");

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 900 });
});

it("adds a card with one tap when there is only one pipeline", async () => {
  const { stages } = server.records.saveRecord("pipeline", buildPipeline());
  await openLead(server, lead);

  await pressText("Adicionar a um funil");

  expect(server.records.listRecords("card")).toMatchObject([
    { subject_id: lead.id, stage_id: stages[0].id }
  ]);
});

it("links a conversation's new lead form to a lead that is not cached", async () => {
  const contact = server.records.saveRecord("contact", buildContact());
  server.records.saveRecord("conversation", buildConversation({ contact }));
  server.records.updateRecord("lead", lead.id, { contact_id: contact.id });
  await renderSignedInApp(server);
  await openConversation(contact.name);
  await pressLabel("Ações da conversa");
  await pressText("Criar lead");

  await pressText(/^Este contato já tem o lead/);

  expect(screen.getByRole("heading", { name: lead.name })).toBeOnTheScreen();
});

it("explains a lead that cannot be loaded", async () => {
  server.records.saveRecord(
    "follow_up",
    buildFollowUp({ owner_id: server.userId })
  );
  await renderSignedInApp(server);

  await pressText("Enviar proposta");

  expect(await screen.findByText(/^Este item foi removido/)).toBeOnTheScreen();
});

it("shows the server's lead when the id is an alias", async () => {
  server.records.saveRecord(
    "follow_up",
    buildFollowUp({ owner_id: server.userId })
  );
  server.http.setRoute("get", "/leads/{lead_id}", () => lead);
  await renderSignedInApp(server);

  await pressText("Enviar proposta");

  expect(
    await screen.findByRole("heading", { name: lead.name })
  ).toBeOnTheScreen();
});

it.each([/1\.234\.567,89/, /11\.222\.333\/0001-81/])(
  "fits %s on one line",
  async numberPattern => {
    const company = server.records.saveRecord(
      "company",
      buildCompany({ tax_id: "11222333000181" })
    );
    const { stages } = server.records.saveRecord("pipeline", buildPipeline());
    server.records.saveRecord(
      "card",
      buildCard(stages[0], {
        subject_type: "company",
        subject_id: company.id,
        value_cents: 123456789
      })
    );
    await renderSignedInApp(server);

    await openRecord(company.name);

    expect((await screen.findByText(numberPattern)).props).toMatchObject({
      numberOfLines: 1,
      adjustsFontSizeToFit: true
    });
  }
);
