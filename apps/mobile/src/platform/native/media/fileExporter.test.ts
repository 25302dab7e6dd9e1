import { saveDocuments } from "@react-native-documents/picker";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import Share from "react-native-share";
import { nativeFileExporter } from "./fileExporter";

jest.mock("@react-native-documents/picker", () =>
  require("../../../../test/documentPickerMock")
);
jest.mock("react-native-image-picker", () => ({}));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("react-native-blob-util", () => ({
  fs: { dirs: { DocumentDir: "/files" } },
  android: { actionViewIntent: jest.fn() },
  ios: { openDocument: jest.fn() }
}));

const FILE = { path: "user/a b.mp4", fileName: "a b.mp4", mime: "video/mp4" };
const FILE_URI = "file:///files/media/user/a%20b.mp4";

afterEach(() => jest.restoreAllMocks());

it("opens a file with Android's viewer", async () => {
  expect(await nativeFileExporter.openFile(FILE)).toBe(true);
  expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    "/files/media/user/a b.mp4",
    "video/mp4"
  );
});

it.each([
  ["android", BlobUtil.android.actionViewIntent, "ENOAPP"],
  ["ios", BlobUtil.ios.openDocument, "EINVAL"]
])(
  "returns false when %s has no viewer",
  async (platform, openViewer, code) => {
    jest.replaceProperty(Platform, "OS", platform);
    openViewer.mockRejectedValueOnce({ code });

    expect(await nativeFileExporter.openFile(FILE)).toBe(false);
  }
);

it("shares the file's URI, and does not treat a dismissal as an error", async () => {
  await nativeFileExporter.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: FILE_URI,
    type: "video/mp4",
    failOnCancel: false
  });
});

it("saves a copy, so that the stored file stays", async () => {
  saveDocuments.mockResolvedValueOnce([{ error: null }]);

  expect(await nativeFileExporter.saveFile(FILE)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({ sourceUris: [FILE_URI], copy: true })
  );
});

it("returns false when the user cancels saving", async () => {
  saveDocuments.mockRejectedValueOnce({ code: "OPERATION_CANCELED" });

  expect(await nativeFileExporter.saveFile(FILE)).toBe(false);
});

it("rejects when the library reports a write error in its result", async () => {
  saveDocuments.mockResolvedValueOnce([{ error: "disk full" }]);

  await expect(nativeFileExporter.saveFile(FILE)).rejects.toThrow("disk full");
});
