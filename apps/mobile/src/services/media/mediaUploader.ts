import { createStore } from "zustand/vanilla";
import { listUploads, type Upload } from "../outbox/entries";
import type { Outbox } from "../outbox/outbox";
import type { TransferClient } from "./transferClient";

// The server deletes an upload that no message refers to after seven days.
const UPLOAD_REUSE_MS = 24 * 60 * 60 * 1000;

/** Uploads the files of the outbox's entries. Discarding an entry aborts its upload. */
export class MediaUploader {
  /** The sent fraction of each running upload, by media id. */
  readonly progress = createStore<Record<string, number | undefined>>(
    () => ({})
  );
  private readonly controllers = new Map<string, AbortController>();
  private readonly completionTimes = new Map<string, number>();

  constructor(
    private readonly transfers: TransferClient,
    outbox: Outbox
  ) {
    outbox.entries.subscribe(entries => {
      const queuedIds = listUploads(entries).map(upload => upload.mediaId);
      for (const [mediaId, controller] of this.controllers) {
        if (!queuedIds.includes(mediaId)) controller.abort();
      }
    });
  }

  /** Does nothing if the upload succeeded recently and only its entry's request failed. */
  async uploadFile(upload: Upload): Promise<void> {
    const { mediaId, size } = upload;
    if (Date.now() - (this.completionTimes.get(mediaId) ?? 0) < UPLOAD_REUSE_MS)
      return;
    const controller = new AbortController();
    this.controllers.set(mediaId, controller);
    this.progress.setState({ [mediaId]: 0 });
    try {
      await this.transfers.uploadFile(upload, {
        signal: controller.signal,
        onProgress: byteCount =>
          this.progress.setState({ [mediaId]: Math.min(byteCount / size, 1) })
      });
      this.completionTimes.set(mediaId, Date.now());
    } finally {
      this.controllers.delete(mediaId);
      this.progress.setState({ [mediaId]: undefined });
    }
  }

  close(): void {
    this.controllers.forEach(controller => controller.abort());
  }
}
