import { act, screen, waitFor } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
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
import { pressLabel, pressText } from "../../../test/interactions";
import {
  openRecord,
  searchText,
  typeQuery
} from "../../../test/recordInteractions";

const NO_RESULTS = { leads: [], companies: [], contacts: [], messages: [] };

let server;

beforeEach(() => {
  server = new FakeServer();
});

function listQueries() {
  return server.http
    .listRequests("get", "/search")
    .filter(({ query }) => query.scope === "records")
    .map(({ query }) => query.q);
}

/** Renders the app in airplane mode, with one cached record of each given type. */
async function renderOfflineApp(recordsByType) {
  const device = await renderSignedInApp(server);
  await act(async () =>
    server.publishEvents(
      ...Object.entries(recordsByType).map(([record_type, data]) => ({
        type: `${record_type}.updated`,
        record_type,
        data
      }))
    )
  );
  await device.setNetworkMode("airplane");
  return device;
}

it("groups the results by type", async () => {
  server.records.saveRecord("lead", buildLead({ name: "Vitrine Estrela" }));
  server.records.saveRecord("company", buildCompany());
  server.records.saveRecord("contact", buildContact({ name: "Rita Estrela" }));
  await renderSignedInApp(server);

  await searchText("estrela");

  const texts = await screen.findAllByText(
    /Estrela|^(Leads|Empresas|Contatos)$/
  );
  expect(texts.map(text => text.props.children)).toEqual([
    "Leads",
    "Vitrine Estrela",
    "Empresas",
    "Padaria Estrela",
    "Contatos",
    "Rita Estrela"
  ]);
});

it("shows the stage and value of a lead whose card is cached", async () => {
  const { stages } = server.records.saveRecord("pipeline", buildPipeline());
  const lead = server.records.saveRecord("lead", buildLead());
  server.records.saveRecord(
    "card",
    buildCard(stages[1], { subject_id: lead.id, value_cents: 50000 })
  );
  await renderSignedInApp(server);

  await searchText(lead.name);

  expect(await screen.findByText("Proposta · R$ 500,00")).toBeOnTheScreen();
});

it("sends only the query at which typing pauses", async () => {
  await renderSignedInApp(server);
  await searchText("a");

  const { onChangeText } = screen.getByRole("searchbox").props;
  act(() => onChangeText("an"));
  act(() => onChangeText("ana"));

  await screen.findByText(/^Nada encontrado/);
  expect(listQueries()).toEqual(["ana"]);
});

it("ignores an older response that arrives after a newer one", async () => {
  const pendingResolvers = [];
  server.http.setRoute("get", "/search", async ({ query }) => {
    if (query.q === "antiga")
      await new Promise(resolve => pendingResolvers.push(resolve));
    return {
      ...NO_RESULTS,
      leads: [
        buildLead({ name: query.q === "antiga" ? "Primeiro" : "Segundo" })
      ]
    };
  });
  await renderSignedInApp(server);
  await searchText("antiga");
  await waitFor(() => expect(listQueries()).toEqual(["antiga"]));
  await typeQuery("recente");
  await screen.findByText("Segundo");

  await act(async () => pendingResolvers.forEach(resolve => resolve()));

  expect(screen.getByText("Segundo")).toBeOnTheScreen();
  expect(screen.queryByText("Primeiro")).toBeNull();
});

it("opens the thread of a matching message", async () => {
  const conversation = server.records.saveRecord(
    "conversation",
    buildConversation()
  );
  server.records.saveRecord(
    "message",
    buildMessage({
      conversation_id: conversation.id,
      body: "Segue o orçamento"
    })
  );
  await renderSignedInApp(server);
  await searchText("orcamento");

  await pressText("orçamento");

  expect(await screen.findByLabelText("Mensagem")).toBeOnTheScreen();
  expect(await screen.findByText("Segue o orçamento")).toBeOnTheScreen();
});

it("shows five results of a type until the user asks for more", async () => {
  for (let index = 1; index <= 7; index += 1)
    server.records.saveRecord(
      "company",
      buildCompany({ name: `Loja ${index}` })
    );
  await renderSignedInApp(server);
  await searchText("loja");
  expect(await screen.findAllByText(/^Loja \d$/)).toHaveLength(5);

  await pressText("Mostrar mais 2");

  expect(screen.getAllByText(/^Loja \d$/)).toHaveLength(7);
});

it("creates a contact with a name that was not found", async () => {
  await renderSignedInApp(server);
  await searchText("Zuleica Prado");
  await pressText("Novo contato");

  await pressText("Salvar");

  expect(server.records.listRecords("contact")).toMatchObject([
    { name: "Zuleica Prado" }
  ]);
});

it("retries a failed search", async () => {
  server.records.saveRecord("contact", buildContact());
  server.http.injectFaults("get", "/search", [
    { status: 500 },
    { status: 500 }
  ]);
  await renderSignedInApp(server);
  await searchText("ana");

  await pressText("Tentar de novo");

  expect(await screen.findByText("Ana Souza")).toBeOnTheScreen();
});

it("lists recently opened records before the user types", async () => {
  server.records.saveRecord("company", buildCompany());
  await renderSignedInApp(server);
  await openRecord("Padaria Estrela");
  await pressLabel("Voltar");

  await pressLabel("Limpar busca");

  expect(screen.getByText("Abertos recentemente")).toBeOnTheScreen();
  expect(screen.getByText("Padaria Estrela")).toBeOnTheScreen();
});

it("erases the recently opened records at sign-out", async () => {
  server.records.saveRecord("company", buildCompany());
  const device = await renderSignedInApp(server);
  await openRecord("Padaria Estrela");

  await act(() => device.session.signOut());
  await act(() => device.session.signIn());
  await searchText("Padaria");
  await screen.findByText("Padaria Estrela");
  await pressLabel("Limpar busca");

  expect(screen.queryByText("Abertos recentemente")).toBeNull();
});

describe("offline", () => {
  it.each(["NFC", "NFD"])("ignores the accents of a name in %s", async form => {
    const name = "João".normalize(form);
    await renderOfflineApp({ contact: buildContact({ name }) });

    await searchText("joao");

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  it.each(["NFC", "NFD"])(
    "ignores the accents of a message in %s",
    async form => {
      const conversation = buildConversation();
      await renderOfflineApp({
        conversation,
        message: buildMessage({
          conversation_id: conversation.id,
          body: "Olá, tudo bem?".normalize(form)
        })
      });

      await searchText("ola");

      expect(await screen.findByText("Olá, tudo bem?")).toBeOnTheScreen();
    }
  );

  it("finds a contact that is cached only in a conversation", async () => {
    const contact = buildContact({ name: "Rita Estrela" });
    await renderOfflineApp({ conversation: buildConversation({ contact }) });

    await searchText("rita");

    expect(screen.getByText("Rita Estrela")).toBeOnTheScreen();
  });

  it("finds a lead by its contact's phone", async () => {
    const contact = buildContact();
    await renderOfflineApp({
      contact,
      lead: buildLead({ contact_id: contact.id })
    });

    await searchText("98765-4321");

    expect(screen.getByText("Reforma da loja")).toBeOnTheScreen();
  });

  it("adds the server's results after reconnecting", async () => {
    server.records.saveRecord("contact", buildContact());
    const device = await renderOfflineApp({});
    await searchText("ana");
    await screen.findByText(/^Nada encontrado neste aparelho/);

    await device.setNetworkMode("online");

    expect(await screen.findByText("Ana Souza")).toBeOnTheScreen();
  });
});
