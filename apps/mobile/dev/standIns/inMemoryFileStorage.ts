import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse
} from "axios";
import type {
  FileStorage,
  PickedFile,
  Transfer
} from "../../src/platform/media";

/** Keeps files as blobs, and transfers them through an axios adapter. */
export class InMemoryFileStorage implements FileStorage {
  readonly blobs = new Map<string, Blob>();
  isFull = false;
  private readonly pickedBlobs = new Map<string, Blob>();

  constructor(private readonly httpAdapter: AxiosAdapter) {}

  /** Returns `file` as a picker would, with a URI that `importFile` can read. */
  registerPickedFile(file: File): PickedFile {
    const uri = `content://picked/${this.pickedBlobs.size}`;
    this.pickedBlobs.set(uri, file);
    return {
      uri,
      fileName: file.name,
      mime: file.type || "application/octet-stream",
      size: file.size
    };
  }

  getUri(path: string): string {
    return `file:///${path}`;
  }

  listDirectory(directory: string): Promise<string[]> {
    const names = [...this.blobs.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1).replace(/\/.*/, ""));
    return Promise.resolve([...new Set(names)]);
  }

  getFileSize(path: string): Promise<number> {
    return Promise.resolve(this.readBlob(path).size);
  }

  canWriteTo(): Promise<boolean> {
    return Promise.resolve(!this.isFull);
  }

  importFile(sourceUri: string, path: string): Promise<void> {
    return this.writeBlob(path, this.readBlob(sourceUri));
  }

  async moveFile(sourcePath: string, path: string): Promise<void> {
    await this.writeBlob(path, this.readBlob(sourcePath));
    await this.deleteBlob(sourcePath);
  }

  async deletePath(deletedPath: string): Promise<void> {
    for (const path of [...this.blobs.keys()]) {
      if (`${path}/`.startsWith(`${deletedPath}/`)) await this.deleteBlob(path);
    }
  }

  async downloadFile(transfer: Transfer): Promise<{ status: number }> {
    const { status, data, headers } = await this.sendRequest(transfer, {
      onDownloadProgress: ({ loaded }) => transfer.onProgress(loaded)
    });
    await this.writeBlob(
      transfer.path,
      new Blob([data], { type: String(headers["content-type"]) })
    );
    return { status };
  }

  uploadFile(
    transfer: Transfer,
    { mime, fields }: { mime: string; fields: Record<string, string> }
  ): Promise<{ status: number }> {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append(
      "file",
      new File([this.readBlob(transfer.path)], "file", { type: mime })
    );
    return this.sendRequest(transfer, {
      method: "post",
      data: form,
      onUploadProgress: ({ loaded }) => transfer.onProgress(loaded)
    });
  }

  protected readBlob(pathOrUri: string): Blob {
    const blob = this.blobs.get(pathOrUri) ?? this.pickedBlobs.get(pathOrUri);
    if (!blob) throw new Error(`no file at ${pathOrUri}`);
    return blob;
  }

  protected writeBlob(path: string, blob: Blob): Promise<void> {
    if (this.isFull)
      return Promise.reject(new Error(`no space left for ${path}`));
    this.blobs.set(path, blob);
    return Promise.resolve();
  }

  protected deleteBlob(path: string): Promise<void> {
    this.blobs.delete(path);
    return Promise.resolve();
  }

  private sendRequest(
    { url, headers, signal }: Transfer,
    config: AxiosRequestConfig
  ): Promise<AxiosResponse<ArrayBuffer>> {
    const { origin, pathname } = new URL(url);
    return axios.request({
      adapter: this.httpAdapter,
      baseURL: origin,
      url: pathname,
      headers,
      signal,
      responseType: "arraybuffer",
      validateStatus: null,
      ...config
    });
  }
}
