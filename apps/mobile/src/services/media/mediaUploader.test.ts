import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
import { buildMediaFields } from "../../../dev/fakeServer/routes/media";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import {
  createPickedFile,
  listStoredPaths,
  suspendNextTransfer
} from "../../../test/mediaAdapters";
import { buildRequest } from "../api/requests";

const MESSAGES_PATH = "/conversations/{conversation_id}/messages";

let server, device, conversation;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  conversation = server.records.saveRecord("conversation", buildConversation());
  server.http.setRoute("post", MESSAGES_PATH, ({ path, body }) =>
    buildMessage({ ...path, ...body })
  );
  device = await createSignedInDevice(server);
});

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const waitForRetries = () => jest.advanceTimersByTimeAsync(300_000);
const listEntries = () => device.workspace.outbox.entries.getState();
const listUploadRequests = () => server.http.listRequests("post", "/media");
const listMessageRequests = () =>
  server.http.listRequests("post", MESSAGES_PATH);

async function sendAttachment() {
  const upload = await device.workspace.media.importFile(
    createPickedFile(device)
  );
  const message = buildMessage({
    conversation_id: conversation.id,
    ...buildMediaFields({ media_id: upload.mediaId })
  });
  device.workspace.outbox.enqueueMutation({
    request: buildRequest("post", MESSAGES_PATH, {
      path: { conversation_id: conversation.id },
      body: { id: message.id, media_id: upload.mediaId }
    }),
    upload,
    recordType: "message",
    changes: [
      {
        action: "create",
        recordType: "message",
        id: message.id,
        fields: message
      }
    ],
    summary: upload.fileName
  });
  await flushPromises();
  return upload;
}

async function restartApp() {
  device.stopApp();
  expect(device.workspace).toBeDefined();
  await flushPromises();
}

it("sends an attachment that was queued before a restart", async () => {
  await device.setNetworkMode("airplane");
  const upload = await sendAttachment();
  await restartApp();

  await device.setNetworkMode("online");
  await waitForRetries();

  const [{ body: form }] = listUploadRequests();
  expect(form.get("file_name")).toBe("Orçamento.pdf");
  expect(form.get("file").size).toBe(upload.size);
  expect(listMessageRequests()).toMatchObject([
    { body: { media_id: form.get("id") } }
  ]);
});

it("reports the sent fraction", async () => {
  const transfer = suspendNextTransfer(device, "uploadFile");
  const upload = await sendAttachment();

  transfer.reportProgress(upload.size / 2);

  expect(device.workspace.uploader.progress.getState()).toEqual({
    [upload.mediaId]: 0.5
  });
});

it("does not send the message during its upload", async () => {
  suspendNextTransfer(device, "uploadFile");

  await sendAttachment();

  expect(listMessageRequests()).toEqual([]);
});

it("does not upload again when only the message's request failed", async () => {
  server.http.injectFaults("post", MESSAGES_PATH, [{ status: 500 }]);

  await sendAttachment();
  await waitForRetries();

  expect(listMessageRequests()).toHaveLength(2);
  expect(listUploadRequests()).toHaveLength(1);
});

it("fails the entry and keeps its file when the server refuses the upload", async () => {
  server.http.injectFaults("post", "/media", [{ status: 413 }]);

  const upload = await sendAttachment();

  expect(listEntries()).toMatchObject([{ errorCode: "content_too_large" }]);
  expect(listStoredPaths(device)).toEqual([upload.path]);
});

it("keeps a sent attachment as a downloaded file", async () => {
  const upload = await sendAttachment();

  await restartApp();

  expect(listStoredPaths(device)).toEqual([upload.path]);
  expect(device.workspace.media.getStorageSize()).toBe(upload.size);
});

it("aborts the upload and deletes the file of a discarded entry", async () => {
  const transfer = suspendNextTransfer(device, "uploadFile");
  await sendAttachment();

  device.workspace.outbox.discardEntry(listEntries()[0].id);

  expect(transfer.isAborted()).toBe(true);
  await waitForRetries();
  expect(listStoredPaths(device)).toEqual([]);
  expect(listMessageRequests()).toEqual([]);
});

it("keeps an unsent attachment when the storage is cleared", async () => {
  await device.setNetworkMode("airplane");
  const upload = await sendAttachment();

  await device.workspace.media.clearStorage();

  expect(listStoredPaths(device)).toEqual([upload.path]);
});

it("keeps an unsent attachment when the cache is rebuilt", async () => {
  await device.setNetworkMode("airplane");
  const upload = await sendAttachment();

  device.session.rebuildCache();
  await flushPromises();

  expect(listStoredPaths(device)).toEqual([upload.path]);
});

it("deletes at startup an imported file that was never queued", async () => {
  await device.workspace.media.importFile(createPickedFile(device));

  await restartApp();

  expect(listStoredPaths(device)).toEqual([]);
});
