import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
import {
  buildDocument,
  buildMediaFields
} from "../../../dev/fakeServer/routes/media";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import {
  listStoredPaths,
  readStoredText,
  suspendNextTransfer
} from "../../../test/mediaAdapters";
import { getDocumentMedia, getMessageMedia } from "./mediaReference";
import { DOWNLOAD_STALL_TIMEOUT_MS } from "./transferClient";

let server, device, conversation;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  conversation = server.records.saveRecord("conversation", buildConversation());
  device = await createSignedInDevice(server);
});

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const downloadFile = (...parameters) =>
  device.workspace.media.downloadFile(...parameters);
const getFileState = (...parameters) =>
  device.workspace.media.getFileState(...parameters);
const listDownloadRequests = () =>
  server.http.listRequests("get", "/media/{media_id}");

async function publishEvent(event) {
  server.publishEvents(event);
  await flushPromises();
}

async function receiveMedia(fields) {
  const message = buildMessage({
    conversation_id: conversation.id,
    ...buildMediaFields(fields)
  });
  await publishEvent({
    type: "message.created",
    record_type: "message",
    data: message
  });
  return getMessageMedia(message);
}

async function receiveDocument() {
  const document = buildDocument();
  await publishEvent({
    type: "document.updated",
    record_type: "document",
    data: document
  });
  return document;
}

function removeRecord(recordType, { id }) {
  return publishEvent({
    type: "record.removed",
    data: { record_type: recordType, id }
  });
}

describe("downloads", () => {
  it("keeps two files with the same name apart", async () => {
    const first = await receiveMedia({ media_file_name: "comprovante.pdf" });
    const second = await receiveMedia({ media_file_name: "comprovante.pdf" });

    const paths = await Promise.all([
      downloadFile(first),
      downloadFile(second)
    ]);

    expect(await readStoredText(device, paths[0])).toContain(first.id);
    expect(await readStoredText(device, paths[1])).toContain(second.id);
  });

  it("rejects and deletes a download that ends at half of the file", async () => {
    const media = await receiveMedia();
    server.http.setRoute("get", "/media/{media_id}", () =>
      "x".repeat(media.size / 2)
    );

    expect(await downloadFile(media)).toBeNull();
    await flushPromises();

    expect(getFileState(media)).toEqual({
      status: "failed",
      errorCode: "network_error"
    });
    expect(listStoredPaths(device)).toEqual([]);
  });

  it("reports a full disk as storage_full", async () => {
    const media = await receiveMedia();
    device.platform.media.files.isFull = true;

    await downloadFile(media);

    expect(getFileState(media).errorCode).toBe("storage_full");
  });

  it("does not store an error response as a thumbnail", async () => {
    const media = await receiveMedia({ media_width: 640 });
    server.http.injectFaults("get", "/media/{media_id}/thumbnail", [
      { status: 404 }
    ]);

    await downloadFile(media, "thumbnail");

    expect(getFileState(media, "thumbnail")).toEqual({
      status: "failed",
      errorCode: "not_found"
    });
  });

  it("downloads again after a failure", async () => {
    const media = await receiveMedia();
    server.http.injectFaults("get", "/media/{media_id}", ["lostResponse"]);
    await downloadFile(media);

    const path = await downloadFile(media);

    expect(listStoredPaths(device)).toEqual([path]);
  });

  it("sends one request for concurrent and later calls", async () => {
    const media = await receiveMedia();

    await Promise.all([downloadFile(media), downloadFile(media)]);
    await downloadFile(media);

    expect(listDownloadRequests()).toHaveLength(1);
  });

  it("refreshes the access token after a 401", async () => {
    const media = await receiveMedia();
    server.http.injectFaults("get", "/media/{media_id}", [{ status: 401 }]);

    await downloadFile(media);

    const [first, second] = listDownloadRequests();
    expect(second.headers.Authorization).not.toBe(first.headers.Authorization);
    expect(getFileState(media).status).toBe("stored");
  });

  it("fails a download that stalls", async () => {
    const media = await receiveMedia();
    suspendNextTransfer(device, "downloadFile");

    void downloadFile(media);
    await jest.advanceTimersByTimeAsync(DOWNLOAD_STALL_TIMEOUT_MS);

    expect(getFileState(media).status).toBe("failed");
  });

  it("continues a slow download while it makes progress", async () => {
    const media = await receiveMedia({ media_size: 1000 });
    const transfer = suspendNextTransfer(device, "downloadFile");

    void downloadFile(media);
    for (const byteCount of [100, 200, 300]) {
      await jest.advanceTimersByTimeAsync(DOWNLOAD_STALL_TIMEOUT_MS - 1);
      transfer.reportProgress(byteCount);
    }

    expect(getFileState(media)).toEqual({
      status: "downloading",
      progress: 0.3
    });
  });

  it("does not report a cancelled download as failed", async () => {
    const media = await receiveMedia();
    suspendNextTransfer(device, "downloadFile");
    const result = downloadFile(media);
    await flushPromises();

    device.workspace.media.cancelDownload(media);

    expect(await result).toBeNull();
    expect(getFileState(media).status).toBe("remote");
  });
});

describe("retention", () => {
  it.each(["original", "thumbnail"])(
    "returns the %s after a restart with no connection",
    async variant => {
      const media = await receiveMedia({ media_width: 640 });
      const path = await downloadFile(media, variant);
      await device.setNetworkMode("airplane");

      device.stopApp();

      expect(await downloadFile(media, variant)).toBe(path);
      await flushPromises();
      expect(listStoredPaths(device)).toEqual([path]);
    }
  );

  it("forgets a file that is missing from the disk at startup", async () => {
    const media = await receiveMedia();
    await downloadFile(media);
    device.stopApp();
    device.platform.media.files.blobs.clear();

    const mediaStore = device.workspace.media;
    await flushPromises();

    expect(mediaStore.getFileState(media).status).toBe("remote");
    expect(mediaStore.getStorageSize()).toBe(0);
  });

  it("deletes the files of a conversation that the user may no longer see", async () => {
    const media = await receiveMedia({ media_width: 640 });
    await Promise.all([downloadFile(media), downloadFile(media, "thumbnail")]);

    await removeRecord("conversation", conversation);

    expect(listStoredPaths(device)).toEqual([]);
  });

  it("deletes the file of a removed document", async () => {
    const document = await receiveDocument();
    await downloadFile(getDocumentMedia(document));

    await removeRecord("document", document);

    expect(listStoredPaths(device)).toEqual([]);
  });

  describe("after a cache reset", () => {
    let document, path;

    function changeRole() {
      return publishEvent({
        type: "user.updated",
        record_type: "user",
        data: { ...device.workspace.getUser(), role: "manager" }
      });
    }

    beforeEach(async () => {
      document = await receiveDocument();
      path = await downloadFile(getDocumentMedia(document));
    });

    it("keeps only the files of the library's documents", async () => {
      await downloadFile(await receiveMedia());

      await changeRole();

      expect(listStoredPaths(device)).toEqual([path]);
    });

    it("deletes the file of a document that has left the library", async () => {
      server.records.deleteRecord("document", document.id);

      await changeRole();

      expect(listStoredPaths(device)).toEqual([]);
    });

    it("deletes the documents' files when the plan has lost documents", async () => {
      await publishEvent({
        type: "organization.updated",
        record_type: "organization",
        data: { ...device.workspace.getOrganization(), plan_features: [] }
      });

      expect(listStoredPaths(device)).toEqual([]);
    });
  });

  it("keeps a document's file when a conversation that attached it is removed", async () => {
    const document = await receiveDocument();
    const path = await downloadFile(
      await receiveMedia({ media_id: document.media_id })
    );

    await removeRecord("conversation", conversation);

    expect(listStoredPaths(device)).toEqual([path]);
  });

  it("deletes every file at sign-out", async () => {
    await downloadFile(await receiveMedia());

    await device.session.signOut();
    await flushPromises();

    expect(listStoredPaths(device)).toEqual([]);
  });

  it("sums the sizes of the downloaded files", async () => {
    await downloadFile(await receiveMedia({ media_size: 1000 }));
    await downloadFile(await receiveMedia({ media_size: 500 }));

    expect(device.workspace.media.getStorageSize()).toBe(1500);
  });

  it("deletes the downloaded files when the storage is cleared", async () => {
    const media = await receiveMedia();
    await downloadFile(media);

    await device.workspace.media.clearStorage();

    expect(listStoredPaths(device)).toEqual([]);
    expect(getFileState(media).status).toBe("remote");
  });
});
