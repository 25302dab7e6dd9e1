import BlobUtil from "react-native-blob-util";
import { nativeFileStorage } from "./fileStorage";

jest.mock("react-native-blob-util", () => ({}));

beforeEach(() => {
  Object.assign(BlobUtil, {
    fs: {
      dirs: { DocumentDir: "/files" },
      mkdir: jest.fn(),
      isDir: jest.fn(),
      exists: jest.fn(),
      unlink: jest.fn(),
      cp: jest.fn()
    },
    config: jest.fn(() => BlobUtil),
    fetch: jest.fn(),
    wrap: path => `wrapped:${path}`
  });
});

afterEach(() => jest.restoreAllMocks());

/** Makes `fetch` return a task that answers with `status`, or never if it is omitted. */
function mockTask(status) {
  let rejectTask;
  const task = new Promise((resolve, reject) => {
    rejectTask = reject;
    if (status) resolve({ info: () => ({ status }) });
  });
  task.progress = jest.fn(() => task);
  task.uploadProgress = jest.fn(() => task);
  task.cancel = () => rejectTask(new Error("canceled"));
  BlobUtil.fetch.mockReturnValue(task);
  return task;
}

function buildTransfer(controller = new AbortController()) {
  return {
    url: "http://localhost/media",
    headers: { Authorization: "Bearer token" },
    path: "user/a.pdf",
    signal: controller.signal,
    onProgress: jest.fn()
  };
}

it("builds an encoded URI under the current container", () => {
  BlobUtil.fs.dirs.DocumentDir = "/new container";

  expect(nativeFileStorage.getUri("user/Preço #1.pdf")).toBe(
    "file:///new%20container/media/user/Pre%C3%A7o%20%231.pdf"
  );
});

it.each([
  [
    "content://downloads/document/msf%3A12",
    "content://downloads/document/msf%3A12"
  ],
  ["file:///inbox/Pre%C3%A7o%201.pdf", "/inbox/Preço 1.pdf"]
])("imports %s from %s", async (uri, expectedSource) => {
  await nativeFileStorage.importFile(uri, "user/a.pdf");

  expect(BlobUtil.fs.cp).toHaveBeenCalledWith(
    expectedSource,
    "/files/media/user/a.pdf"
  );
});

it("writes into a directory that already exists", async () => {
  BlobUtil.fs.mkdir.mockRejectedValue(new Error("EEXIST"));
  BlobUtil.fs.isDir.mockResolvedValue(true);

  await nativeFileStorage.importFile("content://a", "user/a.pdf");

  expect(BlobUtil.fs.cp).toHaveBeenCalled();
});

it("lists no names in a missing directory", async () => {
  expect(await nativeFileStorage.listDirectory("user")).toEqual([]);
});

it("ignores the deletion of a missing path", async () => {
  await nativeFileStorage.deletePath("user");

  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
});

it("downloads to the absolute path with progress, and returns the status", async () => {
  const task = mockTask(401);
  const transfer = buildTransfer();

  expect(await nativeFileStorage.downloadFile(transfer)).toEqual({
    status: 401
  });
  expect(BlobUtil.config).toHaveBeenCalledWith({
    path: "/files/media/user/a.pdf"
  });
  expect(task.progress).toHaveBeenCalledWith(transfer.onProgress);
});

it("uploads the fields and the file as one multipart form", async () => {
  mockTask(201);

  await nativeFileStorage.uploadFile(buildTransfer(), {
    mime: "application/pdf",
    fields: { id: "1" }
  });

  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    "POST",
    "http://localhost/media",
    { Authorization: "Bearer token", "Content-Type": "multipart/form-data" },
    [
      { name: "id", data: "1" },
      {
        name: "file",
        filename: "file",
        type: "application/pdf",
        data: "wrapped:/files/media/user/a.pdf"
      }
    ]
  );
});

it.each(["downloadFile", "uploadFile"])(
  "cancels %s when its signal aborts",
  async method => {
    mockTask();
    const controller = new AbortController();
    const result = nativeFileStorage[method](buildTransfer(controller), {
      fields: {}
    });

    controller.abort();

    await expect(result).rejects.toThrow("canceled");
  }
);

it("reports that it cannot write to a directory on a full disk", async () => {
  BlobUtil.fs.writeFile = jest.fn().mockRejectedValue(new Error("ENOSPC"));

  expect(await nativeFileStorage.canWriteTo("user")).toBe(false);
});
