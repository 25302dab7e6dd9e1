import type { TFunction } from "i18next";
import type { IconName } from "../../components/ui/Icon";
import { getFileExtension } from "../../services/media/fileNames";
import type { MediaReference } from "../../services/media/mediaReference";

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const PDF_MIME = "application/pdf";

const VIEWABLE_IMAGE = /^image\/(jpeg|png|webp|gif)$/;
const FILE_ICONS: [RegExp, IconName][] = [
  [/^image\//, "image"],
  [/^video\//, "video"],
  [/^audio\//, "headphones"],
  [/spreadsheet|excel|csv/, "file-spreadsheet"],
  [/presentation|powerpoint/, "presentation"],
  [/zip|rar|compressed/, "file-archive"],
  [/pdf|word|text/, "file-text"]
];

export function isViewableImage(mime: string): boolean {
  return VIEWABLE_IMAGE.test(mime);
}

export function getFileIcon(mime: string): IconName {
  return FILE_ICONS.find(([pattern]) => pattern.test(mime))?.[1] ?? "file";
}

export function formatDecimal(t: TFunction, value: number): string {
  return String(value).replace(".", t("media.decimalSeparator"));
}

/** Rounds up, so that a file just over a limit does not read as equal to it. */
export function formatFileSize(t: TFunction, byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${formatDecimal(t, Math.ceil((byteCount / MEGABYTE) * 10) / 10)} MB`;
}

/** Returns the type and the size, such as "PDF · 1,2 MB". */
export function describeFile(
  t: TFunction,
  { fileName, size }: MediaReference
): string {
  const type =
    getFileExtension(fileName).slice(1).toUpperCase() || t("media.file");
  return `${type} · ${formatFileSize(t, size)}`;
}

export function describeDownloadFailure(
  t: TFunction,
  errorCode: string
): string {
  return t(
    errorCode === "storage_full"
      ? "errors.storage_full"
      : "media.downloadFailed"
  );
}

/** Returns minutes and seconds, such as "1:05". */
export function formatDuration(totalSeconds: number): string {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, "0");
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
