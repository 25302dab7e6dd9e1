import type { LocalFile, MediaAdapters } from "../../../src/platform/media";
import { createBrowserPickers } from "./browserPickers";
import { BrowserAudioPlayer, BrowserPdfView } from "./BrowserPlayers";
import { PersistentFileStorage } from "./persistentFileStorage";

/** A new tab stands in for the system's viewer, and a browser download for sharing and saving. */
export async function createPreviewMediaAdapters(): Promise<MediaAdapters> {
  const files = new PersistentFileStorage(await caches.open("media"));
  await files.loadFiles();

  function saveFile({ path, fileName }: LocalFile): Promise<boolean> {
    Object.assign(document.createElement("a"), {
      href: files.getUri(path),
      download: fileName
    }).click();
    return Promise.resolve(true);
  }

  return {
    files,
    pickers: createBrowserPickers(files),
    exporter: {
      openFile: ({ path, mime }) =>
        Promise.resolve(
          /^(audio|video)\//.test(mime) &&
            window.open(files.getUri(path)) !== null
        ),
      shareFile: async file => void (await saveFile(file)),
      saveFile
    },
    AudioPlayer: BrowserAudioPlayer,
    PdfView: BrowserPdfView
  };
}
