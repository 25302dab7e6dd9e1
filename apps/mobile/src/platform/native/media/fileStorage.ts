import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise
} from "react-native-blob-util";
import type { FileStorage } from "../../media";

const FILE_SCHEME = "file://";
const PROBE_BYTE_COUNT = 64 * 1024;

/** Not in the cache directory, which the system empties when storage is low. */
export function getAbsolutePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/media/${path}`;
}

export const nativeFileStorage: FileStorage = {
  getUri: path =>
    FILE_SCHEME +
    getAbsolutePath(path).split("/").map(encodeURIComponent).join("/"),

  async listDirectory(path) {
    const directory = getAbsolutePath(path);
    return (await BlobUtil.fs.isDir(directory))
      ? BlobUtil.fs.ls(directory)
      : [];
  },

  async getFileSize(path) {
    return (await BlobUtil.fs.stat(getAbsolutePath(path))).size;
  },

  // Not fs.df: on Android it counts the blocks that are reserved for the system as free.
  canWriteTo(directory) {
    return BlobUtil.fs
      .writeFile(
        getAbsolutePath(`${directory}/.probe`),
        "0".repeat(PROBE_BYTE_COUNT)
      )
      .then(
        () => true,
        () => false
      );
  },

  async importFile(sourceUri, path) {
    // The library reads a content:// URI, but does not percent-decode a file:// URI.
    const source = sourceUri.startsWith(FILE_SCHEME)
      ? decodeURIComponent(sourceUri.slice(FILE_SCHEME.length))
      : sourceUri;
    await createParentDirectory(path);
    await BlobUtil.fs.cp(source, getAbsolutePath(path));
  },

  async moveFile(sourcePath, path) {
    await createParentDirectory(path);
    await BlobUtil.fs.mv(getAbsolutePath(sourcePath), getAbsolutePath(path));
  },

  async deletePath(path) {
    if (await BlobUtil.fs.exists(getAbsolutePath(path)))
      await BlobUtil.fs.unlink(getAbsolutePath(path));
  },

  async downloadFile({ url, headers, path, signal, onProgress }) {
    await createParentDirectory(path);
    const task = BlobUtil.config({ path: getAbsolutePath(path) })
      .fetch("GET", url, headers)
      .progress(onProgress);
    return waitForResponse(task, signal);
  },

  uploadFile({ url, headers, path, signal, onProgress }, { mime, fields }) {
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      // The library does not escape `filename`, so it is a constant.
      {
        name: "file",
        filename: "file",
        type: mime,
        data: BlobUtil.wrap(getAbsolutePath(path))
      }
    ];
    const task = BlobUtil.fetch(
      "POST",
      url,
      { ...headers, "Content-Type": "multipart/form-data" },
      parts
    ).uploadProgress(onProgress);
    return waitForResponse(task, signal);
  }
};

async function createParentDirectory(path: string): Promise<void> {
  const directory = getAbsolutePath(path.slice(0, path.lastIndexOf("/")));
  try {
    await BlobUtil.fs.mkdir(directory);
  } catch (error) {
    if (!(await BlobUtil.fs.isDir(directory))) throw error;
  }
}

async function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal
): Promise<{ status: number }> {
  if (signal.aborted) void task.cancel();
  else signal.addEventListener("abort", () => void task.cancel());
  return { status: (await task).info().status };
}
