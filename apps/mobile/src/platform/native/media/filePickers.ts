import {
  errorCodes,
  isErrorWithCode,
  pick
} from "@react-native-documents/picker";
import { Platform } from "react-native";
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse
} from "react-native-image-picker";
import type { FilePickers, PickedFile } from "../../media";

// Below 1, so that the library re-encodes every photo.
const JPEG_QUALITY = 0.8;
const DEFAULT_MIME = "application/octet-stream";
const DEFAULT_FILE_NAME = "arquivo";

export const nativeFilePickers: FilePickers = {
  async pickPhotos({ maxCount, maxDimension }) {
    const response = await launchImageLibrary({
      mediaType: "mixed",
      selectionLimit: maxCount,
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: JPEG_QUALITY,
      // An iPhone records HEVC in QuickTime; the channels accept H.264 in MP4.
      assetRepresentationMode: "compatible",
      formatAsMp4: true
    });
    return convertResponse(response);
  },

  // Android's camera app needs no permission, provided that the manifest does not declare CAMERA.
  async takePhoto({ maxDimension }) {
    const response = await launchCamera({
      mediaType: "photo",
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: JPEG_QUALITY
    });
    return convertResponse(response);
  },

  async pickFiles() {
    try {
      const documents = await pick({ allowMultiSelection: true });
      return documents.map(({ uri, name, type, size }) => ({
        uri,
        fileName: name ?? DEFAULT_FILE_NAME,
        mime: type ?? DEFAULT_MIME,
        size
      }));
    } catch (error) {
      if (isPickerCancellation(error)) return [];
      throw error;
    }
  }
};

export function isPickerCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

function convertResponse({
  assets = [],
  errorCode,
  errorMessage
}: ImagePickerResponse): PickedFile[] {
  if (errorCode)
    throw new Error(`image picker failed with ${errorCode}: ${errorMessage}`);
  return assets.map(convertAsset);
}

function convertAsset(asset: Asset): PickedFile {
  const { uri, fileName = DEFAULT_FILE_NAME, width, height } = asset;
  if (!uri) throw new Error(`asset ${fileName} has no uri`);
  const mime = asset.type ?? DEFAULT_MIME;
  const file = {
    uri,
    fileName,
    mime,
    size: asset.fileSize ?? null,
    width,
    height
  };
  return isEncodedAsJpeg(mime)
    ? {
        ...file,
        mime: "image/jpeg",
        fileName: fileName.replace(/(\.\w+)?$/, ".jpg")
      }
    : file;
}

/** The library reports its JPEG output as "image/jpg" on iOS, and as the source's type on Android. */
function isEncodedAsJpeg(reportedMime: string): boolean {
  const preservedMimes =
    Platform.OS === "ios" ? ["image/png", "image/gif"] : ["image/png"];
  return (
    reportedMime.startsWith("image/") && !preservedMimes.includes(reportedMime)
  );
}
