import { buildDocument } from "../../../dev/fakeServer/routes/media";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import { listStoredPaths } from "../../../test/mediaAdapters";
import { flushPromises, MediaScenario } from "../../../test/mediaScenario";
import { getDocumentMedia } from "./mediaReference";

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

async function receiveDocument() {
  const document = buildDocument();
  await scenario.publishEvent({
    type: "document.updated",
    record_type: "document",
    data: document
  });
  return document;
}

function removeRecord(recordType, { id }) {
  return scenario.publishEvent({
    type: "record.removed",
    data: { record_type: recordType, id }
  });
}

it.each(["original", "thumbnail"])(
  "returns the %s after a restart with no connection",
  async variant => {
    const media = await scenario.receiveMedia({ media_width: 640 });
    const path = await downloadFile(media, variant);
    await device.setNetworkMode("airplane");

    device.stopApp();

    expect(await downloadFile(media, variant)).toBe(path);
    await flushPromises();
    expect(listStoredPaths(device)).toEqual([path]);
  }
);

it("forgets a file that is missing from the disk at startup", async () => {
  const media = await scenario.receiveMedia();
  await downloadFile(media);
  device.stopApp();
  device.platform.media.files.blobs.clear();

  const mediaStore = device.workspace.media;
  await flushPromises();

  expect(mediaStore.getFileState(media).status).toBe("remote");
  expect(mediaStore.getStorageSize()).toBe(0);
});

it("deletes the files of a conversation that the user may no longer see", async () => {
  const media = await scenario.receiveMedia({ media_width: 640 });
  await Promise.all([downloadFile(media), downloadFile(media, "thumbnail")]);

  await removeRecord("conversation", scenario.conversation);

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
    return scenario.publishEvent({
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
    await downloadFile(await scenario.receiveMedia());

    await changeRole();

    expect(listStoredPaths(device)).toEqual([path]);
  });

  it("deletes the file of a document that has left the library", async () => {
    scenario.server.records.deleteRecord("document", document.id);

    await changeRole();

    expect(listStoredPaths(device)).toEqual([]);
  });

  it("deletes the documents' files when the plan has lost documents", async () => {
    await scenario.publishEvent({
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
    await scenario.receiveMedia({ media_id: document.media_id })
  );

  await removeRecord("conversation", scenario.conversation);

  expect(listStoredPaths(device)).toEqual([path]);
});

it("deletes every file at sign-out", async () => {
  await downloadFile(await scenario.receiveMedia());

  await device.session.signOut();
  await flushPromises();

  expect(listStoredPaths(device)).toEqual([]);
});

it("sums the sizes of the downloaded files", async () => {
  await downloadFile(await scenario.receiveMedia({ media_size: 1000 }));
  await downloadFile(await scenario.receiveMedia({ media_size: 500 }));

  expect(device.workspace.media.getStorageSize()).toBe(1500);
});

it("deletes the downloaded files when the storage is cleared", async () => {
  const media = await scenario.receiveMedia();
  await downloadFile(media);

  await device.workspace.media.clearStorage();

  expect(listStoredPaths(device)).toEqual([]);
  expect(getFileState(media).status).toBe("remote");
});
