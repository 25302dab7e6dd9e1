import type { MediaAdapters } from "../../media";
import { nativeFileExporter } from "./fileExporter";
import { nativeFilePickers } from "./filePickers";
import { nativeFileStorage } from "./fileStorage";
import { NativeAudioPlayer } from "./NativeAudioPlayer";
import { NativePdfView } from "./NativePdfView";

export function createNativeMediaAdapters(): MediaAdapters {
  return {
    files: nativeFileStorage,
    pickers: nativeFilePickers,
    exporter: nativeFileExporter,
    AudioPlayer: NativeAudioPlayer,
    PdfView: NativePdfView
  };
}
