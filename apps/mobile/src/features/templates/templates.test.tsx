import { screen, waitFor } from "@testing-library/react-native";
import { buildTemplate } from "../../../dev/fakeServer/routes/conversations";
import {
  ConversationScenario,
  formatHoursAgo,
  THREAD_PATH
} from "../../../test/conversationScenario";
import { fillField, pressLabel, pressText } from "../../../test/interactions";
import { createPickedFile } from "../../../test/mediaAdapters";

let scenario;

beforeEach(() => {
  scenario = new ConversationScenario();
  scenario.updateConversation({ last_inbound_at: formatHoursAgo(25) });
});

function buildParameter(key, fields = {}) {
  const [component, name] = key.split(".");
  return {
    key,
    component,
    name,
    kind: "text",
    variable: null,
    example: null,
    ...fields
  };
}

function addTemplate(fields = {}) {
  return scenario.server.records.saveRecord("template", buildTemplate(fields));
}

async function openTemplateList() {
  const device = await scenario.openThread();
  await pressText("Enviar modelo");
  return device;
}

async function openTemplateForm(fields) {
  addTemplate(fields);
  const device = await openTemplateList();
  await pressText("Retomar atendimento");
  return device;
}

it("lists only the approved templates of the conversation's channel", async () => {
  addTemplate({ name: "modelo_aprovado" });
  addTemplate({ name: "modelo_pendente", status: "pending" });
  addTemplate({ name: "modelo_da_filial", channel_id: "other-channel" });

  await openTemplateList();

  expect(await screen.findByText(/^Modelo /)).toHaveTextContent(
    "Modelo aprovado"
  );
});

it("explains that the channel has no approved template", async () => {
  await openTemplateList();

  expect(
    await screen.findByText(/não tem modelos aprovados/)
  ).toBeOnTheScreen();
});

it("loads the templates whose request failed at sign-in", async () => {
  addTemplate();
  scenario.server.http.injectFaults("get", "/templates", [{ status: 500 }]);

  await openTemplateList();

  expect(await screen.findByText("Retomar atendimento")).toBeOnTheScreen();
});

it("disables a template that cannot be filled, with the reason", async () => {
  addTemplate({ unsupported_reason: "location_header" });

  await openTemplateList();

  expect(
    await screen.findByText(/não envia modelos com localização/)
  ).toBeDisabled();
});

it("offers templates while the window is open", async () => {
  scenario.updateConversation({ last_inbound_at: formatHoursAgo(1) });
  addTemplate();
  await scenario.openThread();

  await pressLabel("Mais opções");
  await pressText("Enviar modelo");

  expect(await screen.findByText("Retomar atendimento")).toBeOnTheScreen();
});

it("previews a prefilled parameter and a typed one", async () => {
  await openTemplateForm({
    body: "Oi, {{nome}}! Até {{data}}.",
    parameters: [
      buildParameter("body.nome", { variable: "contact.first_name" }),
      buildParameter("body.data")
    ]
  });

  await fillField("Data", "sexta");

  expect(await screen.findByText("Oi, Ana! Até sexta.")).toBeOnTheScreen();
});

it("labels a numbered parameter with its variable", async () => {
  await openTemplateForm({
    body: "Aqui é {{1}}.",
    parameters: [buildParameter("body.1", { variable: "agent.name" })]
  });

  expect(await screen.findByLabelText("Seu nome")).toHaveDisplayValue(
    "Bruno Lima"
  );
});

it("sends separate values for {{1}} in the header and in the body", async () => {
  await openTemplateForm({
    header: "Pedido {{1}}",
    body: "Chega {{1}}.",
    parameters: [buildParameter("header.1"), buildParameter("body.1")]
  });

  await fillField("Campo 1 (título)", "4821");
  await fillField("Campo 1", "amanhã");
  await pressText("Enviar");

  expect(scenario.listSendRequests()).toMatchObject([
    { template: { values: { "header.1": "4821", "body.1": "amanhã" } } }
  ]);
});

it.each([
  ["a blank value", "  ", "Preencha este campo."],
  [
    "a header over 60 characters",
    "9".repeat(55),
    "A mensagem passou do limite em 2 caracteres."
  ]
])("refuses %s", async (_description, value, expectedError) => {
  await openTemplateForm({
    header: "Pedido {{1}}",
    parameters: [buildParameter("header.1")]
  });

  await fillField("Campo 1 (título)", value);
  await pressText("Enviar");

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(scenario.listSendRequests()).toEqual([]);
});

describe("with an image header", () => {
  const parameters = [buildParameter("header.media", { kind: "image" })];

  it("requires the image", async () => {
    await openTemplateForm({ parameters });

    await pressText("Enviar");

    expect(
      await screen.findByText("Este modelo precisa de um anexo.")
    ).toBeOnTheScreen();
  });

  it("limits the photo picker to one photo", async () => {
    const device = await openTemplateForm({ parameters });

    await pressLabel("Foto");
    await pressText("Fotos e vídeos");

    expect(device.platform.media.pickers.pickPhotos).toHaveBeenCalledWith(
      expect.objectContaining({ maxCount: 1 })
    );
  });

  it("refuses a selection of several files", async () => {
    const device = await openTemplateForm({ parameters });
    device.platform.media.pickers.pickFiles.mockResolvedValue([
      createPickedFile(device),
      createPickedFile(device)
    ]);

    await pressLabel("Foto");
    await pressText("Arquivos do aparelho");

    expect(screen.getByText("Escolha só um arquivo.")).toBeOnTheScreen();
  });

  it("uploads the image and sends its id", async () => {
    scenario.updateChannel("whatsapp", {
      media: [
        {
          kind: "image",
          mime_types: ["image/png"],
          max_size: 100,
          max_caption_length: 0
        }
      ]
    });
    const device = await openTemplateForm({ parameters });
    device.platform.media.pickers.pickPhotos.mockResolvedValue([
      createPickedFile(device, { fileName: "oferta.png", mime: "image/png" })
    ]);

    await pressLabel("Foto");
    await pressText("Fotos e vídeos");
    await screen.findByText("oferta.png");
    await pressText("Enviar");

    await waitFor(() => expect(scenario.listSendRequests()).toHaveLength(1));
    const [upload] = scenario.server.http.listRequests("post", "/media");
    expect(scenario.listSendRequests()[0].media_id).toBe(upload.body.get("id"));
  });
});

it("says that it waits for the customer after a template", async () => {
  await openTemplateForm();

  await pressText("Enviar");

  expect(
    await screen.findByText(/assim que o cliente responder/)
  ).toBeOnTheScreen();
});

describe("after a rejected template", () => {
  beforeEach(async () => {
    scenario.server.http.injectFaults("post", THREAD_PATH, [
      { status: 409, code: "template_unavailable" }
    ]);
    await openTemplateForm();
    await pressText("Enviar");
    await screen.findByLabelText("Não enviada");
  });

  it("offers another one", () => {
    expect(screen.getByText("Escolher outro modelo")).toBeOnTheScreen();
  });

  it("does not wait for the customer's reply", () => {
    expect(screen.queryByText(/assim que o cliente responder/)).toBeNull();
  });
});

it("restores the text field when the customer replies", async () => {
  await scenario.openThread();

  await scenario.receiveMessage("Sim, podemos");

  expect(await screen.findByLabelText("Mensagem")).toBeOnTheScreen();
});
