import type { MediaAdapters } from "../../../src/platform/media";

export function createPreviewMediaAdapters(): Promise<MediaAdapters> {
  return Promise.resolve({});
}
