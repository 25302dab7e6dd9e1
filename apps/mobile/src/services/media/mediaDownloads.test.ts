import { createSignedInDevice } from "../../../test/fakeServerDevice";
import {
  listStoredPaths,
  readStoredText,
  suspendNextTransfer
} from "../../../test/mediaAdapters";
import { flushPromises, MediaScenario } from "../../../test/mediaScenario";
import { DOWNLOAD_STALL_TIMEOUT_MS } from "./transferClient";

let scenario, device;

beforeEach(async () => {
  jest.useFakeTimers();
  scenario = new MediaScenario();
  device = await createSignedInDevice(scenario.server);
});

afterEach(() => jest.useRealTimers());

const downloadFile = (...parameters) =>
  device.workspace.media.downloadFile(...parameters);
const getFileState = (...parameters) =>
  device.workspace.media.getFileState(...parameters);
const listDownloadRequests = () =>
  scenario.server.http.listRequests("get", "/media/{media_id}");

it("keeps two files with the same name apart", async () => {
  const first = await scenario.receiveMedia({
    media_file_name: "comprovante.pdf"
  });
  const second = await scenario.receiveMedia({
    media_file_name: "comprovante.pdf"
  });

  const paths = await Promise.all([downloadFile(first), downloadFile(second)]);

  expect(await readStoredText(device, paths[0])).toContain(first.id);
  expect(await readStoredText(device, paths[1])).toContain(second.id);
});

it("rejects and deletes a download that ends at half of the file", async () => {
  const media = await scenario.receiveMedia();
  scenario.server.http.setRoute("get", "/media/{media_id}", () =>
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
  const media = await scenario.receiveMedia();
  device.platform.media.files.isFull = true;

  await downloadFile(media);

  expect(getFileState(media).errorCode).toBe("storage_full");
});

it("does not store an error response as a thumbnail", async () => {
  const media = await scenario.receiveMedia({ media_width: 640 });
  scenario.server.http.injectFaults("get", "/media/{media_id}/thumbnail", [
    { status: 404 }
  ]);

  await downloadFile(media, "thumbnail");

  expect(getFileState(media, "thumbnail")).toEqual({
    status: "failed",
    errorCode: "not_found"
  });
});

it("downloads again after a failure", async () => {
  const media = await scenario.receiveMedia();
  scenario.server.http.injectFaults("get", "/media/{media_id}", [
    "lostResponse"
  ]);
  await downloadFile(media);

  const path = await downloadFile(media);

  expect(listStoredPaths(device)).toEqual([path]);
});

it("sends one request for concurrent and later calls", async () => {
  const media = await scenario.receiveMedia();

  await Promise.all([downloadFile(media), downloadFile(media)]);
  await downloadFile(media);

  expect(listDownloadRequests()).toHaveLength(1);
});

it("refreshes the access token after a 401", async () => {
  const media = await scenario.receiveMedia();
  scenario.server.http.injectFaults("get", "/media/{media_id}", [
    { status: 401 }
  ]);

  await downloadFile(media);

  const [first, second] = listDownloadRequests();
  expect(second.headers.Authorization).not.toBe(first.headers.Authorization);
  expect(getFileState(media).status).toBe("stored");
});

it("fails a download that stalls", async () => {
  const media = await scenario.receiveMedia();
  suspendNextTransfer(device, "downloadFile");

  void downloadFile(media);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_STALL_TIMEOUT_MS);

  expect(getFileState(media).status).toBe("failed");
});

it("continues a slow download while it makes progress", async () => {
  const media = await scenario.receiveMedia({ media_size: 1000 });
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
  const media = await scenario.receiveMedia();
  suspendNextTransfer(device, "downloadFile");
  const result = downloadFile(media);
  await flushPromises();

  device.workspace.media.cancelDownload(media);

  expect(await result).toBeNull();
  expect(getFileState(media).status).toBe("remote");
});
