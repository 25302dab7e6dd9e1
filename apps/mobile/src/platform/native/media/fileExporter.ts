import { isErrorWithCode, saveDocuments } from "@react-native-documents/picker";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import Share from "react-native-share";
import type { FileExporter } from "../../media";
import { isPickerCancellation } from "./filePickers";
import { getAbsolutePath, nativeFileStorage } from "./fileStorage";

// Android's code, then iOS's.
const NO_VIEWER_CODES = ["ENOAPP", "EINVAL"];

export const nativeFileExporter: FileExporter = {
  async openFile({ path, mime }) {
    try {
      if (Platform.OS === "ios")
        await BlobUtil.ios.openDocument(getAbsolutePath(path));
      else await BlobUtil.android.actionViewIntent(getAbsolutePath(path), mime);
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && NO_VIEWER_CODES.includes(error.code))
        return false;
      throw error;
    }
  },

  // On Android, res/xml/share_download_paths.xml must list the media directory.
  async shareFile({ path, mime }) {
    await Share.open({
      url: nativeFileStorage.getUri(path),
      type: mime,
      failOnCancel: false
    });
  },

  async saveFile({ path, fileName, mime }) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [nativeFileStorage.getUri(path)],
        fileName,
        mimeType: mime,
        // By default iOS moves the file.
        copy: true
      });
      if (result.error)
        throw new Error(`saveDocuments failed for ${path}: ${result.error}`);
      return true;
    } catch (error) {
      if (isPickerCancellation(error)) return false;
      throw error;
    }
  }
};
