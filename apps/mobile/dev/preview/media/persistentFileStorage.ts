import { getAdapter } from "axios";
import { InMemoryFileStorage } from "../../standIns/inMemoryFileStorage";

/** Saves the files in the browser's Cache Storage, so they survive a reload. */
export class PersistentFileStorage extends InMemoryFileStorage {
  private readonly objectUrls = new WeakMap<Blob, string>();

  constructor(private readonly storage: Cache) {
    super(getAdapter("xhr"));
  }

  async loadFiles(): Promise<void> {
    for (const request of await this.storage.keys()) {
      const response = await this.storage.match(request);
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
      if (response) this.blobs.set(path, await response.blob());
    }
  }

  override getUri(path: string): string {
    const blob = this.blobs.get(path) ?? new Blob();
    const objectUrl = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, objectUrl);
    return objectUrl;
  }

  protected override async writeBlob(path: string, blob: Blob): Promise<void> {
    await this.storage.put(buildStorageKey(path), new Response(blob));
    await super.writeBlob(path, blob);
  }

  protected override async deleteBlob(path: string): Promise<void> {
    await this.storage.delete(buildStorageKey(path));
    await super.deleteBlob(path);
  }
}

function buildStorageKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}
