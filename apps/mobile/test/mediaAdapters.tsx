import { View } from "react-native";
import { InMemoryFileStorage } from "../dev/standIns/inMemoryFileStorage";

/** The players are views that expose their props. Each picker is cancelled unless a test mocks it. */
export function createTestMediaAdapters(network) {
  return {
    files: new InMemoryFileStorage(network.httpAdapter),
    pickers: {
      pickPhotos: jest.fn(async () => []),
      takePhoto: jest.fn(async () => []),
      pickFiles: jest.fn(async () => [])
    },
    exporter: {
      openFile: jest.fn(async () => true),
      shareFile: jest.fn(async () => undefined),
      saveFile: jest.fn(async () => true)
    },
    AudioPlayer: props => <View testID="audio-player" {...props} />,
    PdfView: props => <View testID="pdf-view" {...props} />
  };
}

/** Returns a file on `device` as a picker reports it. */
export function createPickedFile(
  device,
  {
    fileName = "Orçamento.pdf",
    mime = "application/pdf",
    content = "%PDF-1.4",
    ...fields
  } = {}
) {
  const file = new File([content], fileName, { type: mime });
  return { ...device.platform.media.files.registerPickedFile(file), ...fields };
}

export function listStoredPaths(device) {
  return [...device.platform.media.files.blobs.keys()];
}

export function readStoredText(device, uri) {
  return device.platform.media.files.blobs
    .get(uri.replace("file:///", ""))
    .text();
}

/** Makes the next call of `method`, "downloadFile" or "uploadFile", wait until it is aborted. */
export function suspendNextTransfer(device, method) {
  let transfer;
  jest
    .spyOn(device.platform.media.files, method)
    .mockImplementationOnce(startedTransfer => {
      transfer = startedTransfer;
      return new Promise((_resolve, reject) =>
        transfer.signal.addEventListener("abort", () =>
          reject(new Error("aborted"))
        )
      );
    });
  return {
    reportProgress: byteCount => transfer.onProgress(byteCount),
    isAborted: () => transfer.signal.aborted
  };
}
