import type { Records } from "@trato/shared/api";

/** What the app needs to download and open one stored file. */
export interface MediaReference {
  id: string;
  /** A path relative to the API's address, like `thumbnailUrl`. */
  url: string;
  thumbnailUrl?: string | null;
  fileName: string;
  mime: string;
  size: number;
  /** Width divided by height, for an image whose dimensions are known. */
  aspectRatio?: number;
}

/** Returns null for a message without a file, or whose file the server does not have. */
export function getMessageMedia(
  message: Records["message"]
): MediaReference | null {
  const {
    media_id: id,
    media_url: url,
    media_file_name: fileName,
    media_mime: mime,
    media_size: size,
    media_width: width,
    media_height: height
  } = message;
  if (!id || !url || !fileName || !mime || size === null) return null;
  return {
    id,
    url,
    thumbnailUrl: message.media_thumbnail_url,
    fileName,
    mime,
    size,
    aspectRatio: width && height ? width / height : undefined
  };
}

export function getDocumentMedia(
  document: Records["document"]
): MediaReference {
  return {
    id: document.media_id,
    url: document.blob_url,
    fileName: document.name,
    mime: document.mime,
    size: document.size
  };
}
