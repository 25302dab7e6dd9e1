import { pick } from "@react-native-documents/picker";
import { Platform } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { nativeFilePickers } from "./filePickers";

jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn()
}));
jest.mock("@react-native-documents/picker", () =>
  require("../../../../test/documentPickerMock")
);

afterEach(() => jest.restoreAllMocks());

function pickPhotos(response) {
  launchImageLibrary.mockResolvedValue(response);
  return nativeFilePickers.pickPhotos({ maxCount: 10, maxDimension: 1600 });
}

it("asks the library for resized photos in a compatible format", async () => {
  await pickPhotos({ assets: [] });

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      selectionLimit: 10,
      maxWidth: 1600,
      maxHeight: 1600,
      assetRepresentationMode: "compatible"
    })
  );
});

it.each([
  ["ios", "image/jpg", "a.jpg", "image/jpeg", "a.jpg"],
  ["ios", "image/gif", "a.gif", "image/gif", "a.gif"],
  ["android", "image/heic", "a.HEIC", "image/jpeg", "a.jpg"],
  ["android", "image/webp", "a", "image/jpeg", "a.jpg"],
  ["android", "image/png", "a.png", "image/png", "a.png"],
  ["android", "video/mp4", "a.mp4", "video/mp4", "a.mp4"]
])(
  "on %s reports %s named %s as %s named %s",
  async (platform, type, fileName, expectedMime, expectedName) => {
    jest.replaceProperty(Platform, "OS", platform);

    const files = await pickPhotos({
      assets: [{ uri: "file:///a", type, fileName }]
    });

    expect(files).toMatchObject([
      { mime: expectedMime, fileName: expectedName }
    ]);
  }
);

it("asks the camera for a resized photo", async () => {
  launchCamera.mockResolvedValue({ assets: [] });

  await nativeFilePickers.takePhoto({ maxDimension: 1600 });

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaType: "photo",
      maxWidth: 1600,
      maxHeight: 1600
    })
  );
});

it("returns no photos when the user cancels", async () => {
  expect(await pickPhotos({ didCancel: true })).toEqual([]);
});

it("rejects when the image picker fails", async () => {
  await expect(
    pickPhotos({ errorCode: "others", errorMessage: "no activity" })
  ).rejects.toThrow("no activity");
});

it("fills in the metadata that a document provider omits", async () => {
  pick.mockResolvedValue([
    { uri: "content://a", name: null, type: null, size: null }
  ]);

  expect(await nativeFilePickers.pickFiles()).toEqual([
    {
      uri: "content://a",
      fileName: "arquivo",
      mime: "application/octet-stream",
      size: null
    }
  ]);
});

it("returns no files when the user cancels", async () => {
  pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

  expect(await nativeFilePickers.pickFiles()).toEqual([]);
});

it("rejects when the document picker fails", async () => {
  pick.mockRejectedValue(new Error("no activity"));

  await expect(nativeFilePickers.pickFiles()).rejects.toThrow("no activity");
});
