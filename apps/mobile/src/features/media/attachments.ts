import type { Records, Schemas } from "@trato/shared/api";
import type { PickedFile } from "../../platform/media";
import { buildRequest } from "../../services/api/requests";
import {
  getDocumentMedia,
  type MediaReference
} from "../../services/media/mediaReference";
import type { MediaStore } from "../../services/media/mediaStore";
import type { Upload } from "../../services/outbox/entries";

type MediaLimit = Schemas["MediaLimit"];

// The systems' names for types that the channels list under another name.
const MIME_ALIASES: Record<string, string> = {
  "audio/x-m4a": "audio/mp4",
  "audio/mp3": "audio/mpeg",
  "audio/aac-adts": "audio/aac",
  "audio/x-wav": "audio/wav",
  "audio/vnd.wave": "audio/wav"
};

/**
 * A file that the channel accepts. To send it, put `media.id` in the request's `media_id`, `upload`
 * in the mutation, and `buildAttachmentFields` in the queued message.
 */
export interface Attachment {
  media: MediaReference;
  kind: Schemas["MessageKind"];
  /** 0 when the channel accepts no caption with this file. */
  maxCaptionLength: number;
  width?: number;
  height?: number;
  /** Absent for a library document, which the server already has. */
  upload?: Upload;
}

export type AttachmentRefusal = { fileName: string } & (
  | { reason: "unsupported" | "empty" | "unreadable" }
  | { reason: "tooLarge"; size: number; maxSize: number }
);

/** Returns the fields of the message that shows `attachment` until the server answers. */
export function buildAttachmentFields({
  media,
  kind,
  width,
  height
}: Attachment): Partial<Records["message"]> {
  return {
    kind,
    media_status: "ready",
    media_id: media.id,
    media_url: media.url,
    media_file_name: media.fileName,
    media_mime: media.mime,
    media_size: media.size,
    media_width: width ?? null,
    media_height: height ?? null
  };
}

export function attachDocument(
  limits: MediaLimit[],
  document: Records["document"]
): Attachment | AttachmentRefusal {
  const media = getDocumentMedia(document);
  const result = checkFile(limits, media);
  return "reason" in result ? result : { ...result, media };
}

/** Copies an accepted file to durable storage. */
export async function attachPickedFile(
  mediaStore: MediaStore,
  limits: MediaLimit[],
  pickedFile: PickedFile
): Promise<Attachment | AttachmentRefusal> {
  const file = {
    ...pickedFile,
    mime: MIME_ALIASES[pickedFile.mime] ?? pickedFile.mime
  };
  const { fileName, mime, width, height } = file;
  // A provider can report no size, or 0 for a file that it has not fetched yet.
  const reportedResult = checkFile(limits, {
    ...file,
    size: file.size || null
  });
  if ("reason" in reportedResult) return reportedResult;

  const upload = await mediaStore.importFile(file).catch(() => null);
  if (upload === null) return { fileName, reason: "unreadable" };
  const result = checkFile(limits, upload);
  if ("reason" in result) {
    mediaStore.discardImport(upload);
    return result;
  }
  const { mediaId: id, size } = upload;
  const { url } = buildRequest("get", "/media/{media_id}", {
    path: { media_id: id }
  });
  return {
    ...result,
    media: { id, url, fileName, mime, size },
    width,
    height,
    upload
  };
}

/** Deletes the imported copy of an attachment that will not be sent. */
export function discardAttachment(
  mediaStore: MediaStore,
  { upload }: Attachment
): void {
  if (upload) mediaStore.discardImport(upload);
}

function checkFile(
  limits: MediaLimit[],
  { fileName, mime, size }: Pick<PickedFile, "fileName" | "mime" | "size">
): Pick<Attachment, "kind" | "maxCaptionLength"> | AttachmentRefusal {
  const limit = limits.find(
    ({ mime_types }) => mime_types.length === 0 || mime_types.includes(mime)
  );
  if (!limit) return { fileName, reason: "unsupported" };
  if (size === 0) return { fileName, reason: "empty" };
  if (size !== null && size > limit.max_size)
    return { fileName, reason: "tooLarge", size, maxSize: limit.max_size };
  return { kind: limit.kind, maxCaptionLength: limit.max_caption_length };
}
