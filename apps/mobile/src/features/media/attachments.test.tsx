import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildChannel,
  buildConversation
} from "../../../dev/fakeServer/routes/conversations";
import { buildDocument } from "../../../dev/fakeServer/routes/media";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  openConversation,
  pressLabel,
  pressText
} from "../../../test/interactions";
import {
  createPickedFile,
  listStoredPaths,
  suspendNextTransfer
} from "../../../test/mediaAdapters";

const MEDIA_LIMITS = [
  {
    kind: "image",
    mime_types: ["image/jpeg"],
    max_size: 1024,
    max_caption_length: 0
  },
  {
    kind: "file",
    mime_types: ["application/pdf"],
    max_size: 2048,
    max_caption_length: 0
  }
];
const PHOTO = {
  fileName: "sala.jpg",
  mime: "image/jpeg",
  width: 1600,
  height: 1200
};
const ARCHIVE = { fileName: "fotos.zip", mime: "application/zip" };

let server, device;

beforeEach(() => {
  server = new FakeServer();
  const channel = buildChannel();
  channel.limits.media = MEDIA_LIMITS;
  server.records.saveRecord("channel", channel);
  server.records.saveRecord(
    "conversation",
    buildConversation({ channel_id: channel.id })
  );
});

const listMessageRequests = () =>
  server.http.listRequests("post", "/conversations/{conversation_id}/messages");

async function openAttachmentSheet() {
  device = await renderSignedInApp(server);
  await openConversation("Ana Souza");
  await pressLabel("Anexar");
}

async function pickFiles(...files) {
  device.platform.media.pickers.pickFiles.mockResolvedValue(
    files.map(fields => createPickedFile(device, fields))
  );
  await pressText("Arquivos do aparelho");
}

it.each([
  [
    "a type that the channel lacks",
    ARCHIVE,
    /não aceita o formato de “fotos.zip”/
  ],
  ["a file over the limit", { size: 5000 }, /tem 5 KB. O limite .* é 2 KB/],
  [
    "a file over the limit whose size was not reported",
    { size: null, content: "x".repeat(2049) },
    /tem 3 KB. O limite .* é 2 KB/
  ],
  ["an empty file", { content: "" }, /está vazio/],
  [
    "a file that cannot be read",
    { uri: "content://missing" },
    /Não foi possível copiar/
  ]
])("refuses %s", async (_description, fields, expectedText) => {
  await openAttachmentSheet();

  await pickFiles(fields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listStoredPaths(device)).toEqual([]);
});

it("attaches the accepted files of a selection, and names the refused one", async () => {
  await openAttachmentSheet();

  await pickFiles(PHOTO, ARCHIVE);

  expect(await screen.findByLabelText("Remover sala.jpg")).toBeOnTheScreen();
  expect(screen.getByText(/“fotos.zip”/)).toBeOnTheScreen();
});

it("attaches a photo from the camera", async () => {
  await openAttachmentSheet();
  device.platform.media.pickers.takePhoto.mockResolvedValue([
    createPickedFile(device, PHOTO)
  ]);

  await pressText("Tirar foto");

  expect(await screen.findByLabelText("Remover sala.jpg")).toBeOnTheScreen();
});

it("deletes the copy of an attachment that is removed from the composer", async () => {
  await openAttachmentSheet();
  await pickFiles(PHOTO);

  await pressLabel("Remover sala.jpg");

  expect(listStoredPaths(device)).toEqual([]);
});

describe("leaving the conversation with an attachment", () => {
  beforeEach(async () => {
    await openAttachmentSheet();
    await pickFiles(PHOTO);
    await screen.findByLabelText("Remover sala.jpg");
    await pressLabel("Voltar");
  });

  it("keeps the attachment on Cancel", async () => {
    await pressText("Cancelar");

    expect(screen.getByLabelText("Remover sala.jpg")).toBeOnTheScreen();
  });

  it("returns to the inbox on Discard", async () => {
    await pressText("Descartar");

    expect(screen.getByLabelText("Filtrar conversas")).toBeOnTheScreen();
  });

  it("deletes the imported copy on Discard", async () => {
    await pressText("Descartar");

    expect(listStoredPaths(device)).toEqual([]);
  });
});

it("explains a failure of the picker", async () => {
  await openAttachmentSheet();
  device.platform.media.pickers.pickPhotos.mockRejectedValue(
    new Error("no activity")
  );

  await pressText("Fotos e vídeos");

  expect(await screen.findByText(/Não foi possível abrir/)).toBeOnTheScreen();
});

describe("after the camera closes without a photo", () => {
  beforeEach(async () => {
    await openAttachmentSheet();
    device.platform.media.pickers.takePhoto.mockResolvedValue([]);
    await pressText("Tirar foto");
  });

  if (Platform.OS === "ios") {
    it("links to the camera permission in the system's settings", async () => {
      await pressText(/A câmera ficou sem imagem/);

      expect(Linking.openSettings).toHaveBeenCalled();
    });
  } else {
    it("does not mention a permission", () => {
      expect(screen.queryByText(/A câmera ficou sem imagem/)).toBeNull();
    });
  }
});

it("offers to cancel an upload that has sent no byte yet", async () => {
  await openAttachmentSheet();
  await pickFiles(PHOTO);
  suspendNextTransfer(device, "uploadFile");

  await pressLabel("Enviar");

  expect(await screen.findByLabelText("Cancelar envio")).toBeOnTheScreen();
});

it("shows an unsent photo after a restart with no connection", async () => {
  await openAttachmentSheet();
  await pickFiles(PHOTO);
  await device.setNetworkMode("airplane");
  await pressLabel("Enviar");

  device.stopApp();
  await device.renderApp();
  await openConversation("Ana Souza");

  expect((await screen.findByTestId("message-image")).props.source.uri).toMatch(
    /sala.jpg$/
  );
});

it("discards a message whose upload is cancelled", async () => {
  await openAttachmentSheet();
  await pickFiles(PHOTO);
  const transfer = suspendNextTransfer(device, "uploadFile");
  await pressLabel("Enviar");
  act(() => transfer.reportProgress(1));

  await pressLabel("Cancelar envio");
  await pressText("Descartar");

  expect(screen.queryByTestId("message-image")).toBeNull();
  expect(listMessageRequests()).toEqual([]);
});

it("sends a library document without uploading it", async () => {
  const document = server.records.saveRecord("document", buildDocument());
  await openAttachmentSheet();

  await pressText("Documentos da empresa");
  await pressText(document.name);
  await pressLabel("Enviar");

  await waitFor(() =>
    expect(listMessageRequests()).toMatchObject([
      { body: { media_id: document.media_id } }
    ])
  );
  expect(server.http.listRequests("post", "/media")).toEqual([]);
});

it("does not offer the library when the plan lacks documents", async () => {
  server.records.updateRecord("organization", server.orgId, {
    plan_features: []
  });

  await openAttachmentSheet();

  expect(await screen.findByText("Fotos e vídeos")).toBeOnTheScreen();
  expect(screen.queryByText("Documentos da empresa")).toBeNull();
});
