import { v4 as createUuid } from "uuid";
import { createStore } from "zustand/vanilla";
import type {
  MediaFileRepository,
  MediaVariant,
  StoredFile
} from "../../data/mediaFileRepository";
import type { RecordCache } from "../../data/recordCache";
import type { FileStorage, PickedFile } from "../../platform/media";
import { getErrorCode, NetworkError } from "../api/errors";
import { logWarning } from "../logger";
import { listUploads, type Upload } from "../outbox/entries";
import type { Outbox } from "../outbox/outbox";
import { sanitizeFileName } from "./fileNames";
import type { MediaReference } from "./mediaReference";
import type { TransferClient } from "./transferClient";

export type FileState =
  | { status: "remote" }
  | { status: "downloading"; progress: number }
  | { status: "failed"; errorCode: string }
  | { status: "stored"; path: string; size: number };

const REMOTE: FileState = { status: "remote" };

/**
 * One user's files, at `<user id>/<media id>/<variant>/<file name>`. A file is kept while a cached
 * record or an outbox entry refers to its media id.
 */
export class MediaStore {
  /** Hooks subscribe to it, and read it through `getFileState`. */
  readonly fileStates = createStore<Record<string, FileState>>(() => ({}));
  private readonly downloads = new Map<
    string,
    { result: Promise<string | null>; controller: AbortController }
  >();
  /** Writes wait for it, so that a deletion never removes a newer file. */
  private pendingDeletion = Promise.resolve();

  constructor(
    private readonly userId: string,
    private readonly files: FileStorage,
    private readonly transfers: TransferClient,
    private readonly repository: MediaFileRepository,
    cache: RecordCache,
    outbox: Outbox
  ) {
    const knownFiles = [
      ...repository.listFiles(),
      ...listUploads(outbox.entries.getState()).map(convertUpload)
    ];
    this.publishFiles(knownFiles);
    this.scheduleDeletion(() => this.reconcileDirectory(knownFiles));

    cache.revisions.subscribe((current, previous) => {
      if (
        current.message !== previous.message ||
        current.document !== previous.document
      )
        this.deleteFiles(repository.deleteUnreferencedFiles());
    });
    outbox.entries.subscribe((current, previous) =>
      this.releaseUploads(listUploads(current), listUploads(previous))
    );
  }

  getFileState(
    media: MediaReference,
    variant: MediaVariant = "original"
  ): FileState {
    const state =
      this.fileStates.getState()[buildKey(media.id, variant)] ?? REMOTE;
    // The server transcodes some uploads, and then the sent file is not the one that it serves.
    const isOutdated =
      state.status === "stored" &&
      variant === "original" &&
      state.size !== media.size;
    return isOutdated ? REMOTE : state;
  }

  /**
   * Returns the file's path, after downloading it if needed. Returns null if the download is
   * cancelled or fails; `getFileState` tells which.
   */
  downloadFile(
    media: MediaReference,
    variant: MediaVariant = "original"
  ): Promise<string | null> {
    const state = this.getFileState(media, variant);
    if (state.status === "stored") return Promise.resolve(state.path);
    const key = buildKey(media.id, variant);
    const runningDownload = this.downloads.get(key);
    if (runningDownload) return runningDownload.result;

    const controller = new AbortController();
    const result = this.runDownload(media, variant, controller.signal)
      .catch(async (error: unknown) => {
        const directory = this.buildDirectory(media.id, variant);
        this.fileStates.setState({
          [key]: controller.signal.aborted
            ? REMOTE
            : await this.buildFailedState(error, directory)
        });
        this.scheduleDeletion(() => this.files.deletePath(directory));
        return null;
      })
      .finally(() => this.downloads.delete(key));
    this.downloads.set(key, { result, controller });
    return result;
  }

  cancelDownload(media: MediaReference): void {
    this.downloads.get(buildKey(media.id, "original"))?.controller.abort();
  }

  /** Copies `file` to durable storage. The next start deletes it unless the outbox has the result. */
  async importFile({ uri, fileName, mime }: PickedFile): Promise<Upload> {
    await this.pendingDeletion;
    const mediaId = createUuid();
    const path = `${this.buildDirectory(mediaId, "original")}/${sanitizeFileName(fileName)}`;
    await this.files.importFile(uri, path);
    const upload = {
      mediaId,
      path,
      fileName,
      mime,
      size: await this.files.getFileSize(path)
    };
    this.publishFiles([convertUpload(upload)]);
    return upload;
  }

  /** Deletes an imported file that will not be sent. */
  discardImport(upload: Upload): void {
    this.deleteFiles([convertUpload(upload)]);
  }

  /** Returns the number of bytes that `clearStorage` frees. */
  getStorageSize(): number {
    return this.repository
      .listFiles()
      .reduce((total, file) => total + file.size, 0);
  }

  /** Deletes the files that the server can supply again. Unsent attachments stay. */
  clearStorage(): Promise<void> {
    this.deleteFiles(this.repository.deleteAllFiles());
    return this.pendingDeletion;
  }

  /** Deletes all of the user's files, unsent attachments included. */
  eraseFiles(): void {
    this.scheduleDeletion(() => this.files.deletePath(this.userId));
  }

  close(): void {
    this.downloads.forEach(({ controller }) => controller.abort());
  }

  private async runDownload(
    media: MediaReference,
    variant: MediaVariant,
    signal: AbortSignal
  ): Promise<string> {
    const isOriginal = variant === "original";
    const url = isOriginal ? media.url : media.thumbnailUrl;
    if (!url) throw new Error(`media ${media.id} has no ${variant} URL`);
    const directory = this.buildDirectory(media.id, variant);
    const temporaryPath = `${directory}/.partial`;
    const path = `${directory}/${isOriginal ? sanitizeFileName(media.fileName) : "thumbnail.jpg"}`;
    const onProgress = (byteCount: number): void =>
      this.fileStates.setState({
        [buildKey(media.id, variant)]: {
          status: "downloading",
          progress: Math.min(byteCount / Math.max(media.size, 1), 1)
        }
      });

    onProgress(0);
    await this.pendingDeletion;
    await this.files.deletePath(directory);
    await this.transfers.downloadFile(url, temporaryPath, {
      signal,
      onProgress
    });
    const size = await this.files.getFileSize(temporaryPath);
    if (isOriginal && size !== media.size)
      throw new NetworkError(
        `${url} must have ${media.size} bytes, got ${size}`
      );
    await this.files.moveFile(temporaryPath, path);
    if (signal.aborted) throw new Error(`download of ${url} was aborted`);
    const file = { mediaId: media.id, variant, path, size };
    this.repository.saveFile(file);
    this.publishFiles([file]);
    return path;
  }

  /** The native download reports a full disk in the same way as a lost connection. */
  private async buildFailedState(
    error: unknown,
    directory: string
  ): Promise<FileState> {
    const canWrite = await this.files.canWriteTo(directory);
    return {
      status: "failed",
      errorCode: canWrite ? getErrorCode(error) : "storage_full"
    };
  }

  /** Keeps the file of a sent message as its download, and deletes that of a discarded one. */
  private releaseUploads(current: Upload[], previous: Upload[]): void {
    for (const upload of previous.filter(item => !current.includes(item))) {
      this.repository.saveFile(convertUpload(upload));
      this.deleteFiles(this.repository.deleteUnreferencedFiles());
    }
  }

  /** Deletes what an earlier process left behind, and forgets files that are no longer on disk. */
  private async reconcileDirectory(knownFiles: StoredFile[]): Promise<void> {
    const storedIds = new Set(await this.files.listDirectory(this.userId));
    const missingFiles = knownFiles.filter(
      file => !storedIds.has(file.mediaId)
    );
    missingFiles.forEach(file => this.repository.deleteFile(file));
    this.unpublishFiles(missingFiles);
    knownFiles.forEach(file => storedIds.delete(file.mediaId));
    for (const mediaId of storedIds)
      await this.files.deletePath(`${this.userId}/${mediaId}`);
  }

  private deleteFiles(files: StoredFile[]): void {
    this.unpublishFiles(files);
    for (const { mediaId, variant } of files)
      this.scheduleDeletion(() =>
        this.files.deletePath(this.buildDirectory(mediaId, variant))
      );
  }

  private scheduleDeletion(deletePaths: () => Promise<void>): void {
    this.pendingDeletion = this.pendingDeletion
      .then(deletePaths)
      .catch((error: unknown) => logWarning("media", error));
  }

  private publishFiles(files: StoredFile[]): void {
    this.setFileStates(files, ({ path, size }) => ({
      status: "stored",
      path,
      size
    }));
  }

  private unpublishFiles(files: StoredFile[]): void {
    this.setFileStates(files, () => REMOTE);
  }

  private setFileStates(
    files: StoredFile[],
    getState: (file: StoredFile) => FileState
  ): void {
    if (files.length === 0) return;
    this.fileStates.setState(
      Object.fromEntries(
        files.map(file => [
          buildKey(file.mediaId, file.variant),
          getState(file)
        ])
      )
    );
  }

  private buildDirectory(mediaId: string, variant: MediaVariant): string {
    return `${this.userId}/${buildKey(mediaId, variant)}`;
  }
}

function buildKey(mediaId: string, variant: MediaVariant): string {
  return `${mediaId}/${variant}`;
}

function convertUpload({ mediaId, path, size }: Upload): StoredFile {
  return { mediaId, variant: "original", path, size };
}
