import type { Records } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";
import { ApiError } from "../../../src/services/api/errors";
import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";

// FakeHttpServer encodes each body as JSON, which adds two quotes to a string.
const JSON_QUOTE_BYTES = 2;

export function buildDocument(
  fields: Partial<Records["document"]> = {}
): Records["document"] {
  const mediaId = createUuid();
  return {
    id: createUuid(),
    org_id: createUuid(),
    folder: "Vendas",
    name: "Tabela de preços.pdf",
    mime: "application/pdf",
    size: 2048,
    blob_url: `/media/${mediaId}`,
    media_id: mediaId,
    version: 1,
    created_at: new Date().toISOString(),
    ...fields
  };
}

/** Returns the fields of a message with a PDF, overridden by `fields`. */
export function buildMediaFields(
  fields: Partial<Records["message"]> = {}
): Partial<Records["message"]> {
  const mediaId = fields.media_id ?? createUuid();
  return {
    kind: "file",
    body: null,
    media_status: "ready",
    media_id: mediaId,
    media_url: `/media/${mediaId}`,
    media_thumbnail_url: fields.media_width
      ? `/media/${mediaId}/thumbnail`
      : null,
    media_file_name: "comprovante.pdf",
    media_mime: "application/pdf",
    media_size: 2048,
    ...fields
  };
}

export function addMediaRoutes({ http, records }: FakeServer): void {
  /** Returns `mediaId`, padded to the size in the record that refers to it. */
  function buildFileContent(mediaId: string): never {
    const size =
      records.listRecords("document").find(item => item.media_id === mediaId)
        ?.size ??
      records.listRecords("message").find(item => item.media_id === mediaId)
        ?.media_size;
    if (!size) throw new ApiError(404, { code: "not_found" });
    return mediaId.padEnd(size - JSON_QUOTE_BYTES) as never;
  }

  http.setRoute("get", "/documents", ({ query }) =>
    buildPage(records.listRecords("document"), query)
  );
  http.setRoute("get", "/media/{media_id}", ({ path }) =>
    buildFileContent(path.media_id)
  );
  http.setRoute("get", "/media/{media_id}/thumbnail", ({ path }) =>
    buildFileContent(path.media_id)
  );
  http.setRoute("post", "/media", ({ body }) => {
    const form = body as unknown as FormData;
    const id = form.get("id") as string;
    const { type, size } = form.get("file") as File;
    return {
      id,
      file_name: form.get("file_name") as string,
      mime: type,
      size,
      duration_s: null,
      width: null,
      height: null,
      url: `/media/${id}`,
      thumbnail_url: null
    };
  });
}
