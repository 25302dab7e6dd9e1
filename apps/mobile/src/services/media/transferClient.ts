import type { FileStorage, Transfer } from "../../platform/media";
import type { ApiClient } from "../api/apiClient";
import { ApiError, NetworkError } from "../api/errors";
import type { Upload } from "../outbox/entries";

export const DOWNLOAD_STALL_TIMEOUT_MS = 30_000;
// Upload progress counts bytes as they enter the socket's buffer, which a slow link drains silently.
const UPLOAD_STALL_TIMEOUT_MS = 120_000;

// A transfer reports only its status, so the problem's code is derived from it.
const PROBLEM_CODES: Record<number, string> = {
  404: "not_found",
  413: "content_too_large",
  422: "invalid_request"
};

type TransferControls = Pick<Transfer, "signal" | "onProgress">;

/** Moves files to and from the server as the signed-in user. Rejects like ApiClient. */
export class TransferClient {
  constructor(
    private readonly apiUrl: string,
    private readonly api: ApiClient,
    private readonly files: FileStorage
  ) {}

  downloadFile(
    url: string,
    path: string,
    controls: TransferControls
  ): Promise<void> {
    return this.runTransfer(
      { url, path, ...controls },
      DOWNLOAD_STALL_TIMEOUT_MS,
      transfer => this.files.downloadFile(transfer)
    );
  }

  uploadFile(
    { mediaId, path, fileName, mime }: Upload,
    controls: TransferControls
  ): Promise<void> {
    const fields = { id: mediaId, file_name: fileName };
    return this.runTransfer(
      { url: "/media", path, ...controls },
      UPLOAD_STALL_TIMEOUT_MS,
      transfer => this.files.uploadFile(transfer, { mime, fields })
    );
  }

  private runTransfer(
    { url, path, ...controls }: Omit<Transfer, "headers">,
    stallTimeoutMs: number,
    startTransfer: (transfer: Transfer) => Promise<{ status: number }>
  ): Promise<void> {
    return this.api.runAuthorized(async accessToken => {
      const { status } = await runWithStallTimeout(
        controls,
        stallTimeoutMs,
        timedControls =>
          startTransfer({
            url: this.apiUrl.replace(/\/$/, "") + url,
            headers: { Authorization: `Bearer ${accessToken}` },
            path,
            ...timedControls
          })
      ).catch((error: unknown) => {
        throw new NetworkError(`transfer of ${url} failed: ${String(error)}`);
      });
      if (status !== 200 && status !== 201)
        throw new ApiError(status, { code: PROBLEM_CODES[status] });
    });
  }
}

/** Aborts `operation` when `signal` does, or after `timeoutMs` without progress. */
async function runWithStallTimeout<Result>(
  { signal, onProgress }: TransferControls,
  timeoutMs: number,
  operation: (controls: TransferControls) => Promise<Result>
): Promise<Result> {
  if (signal.aborted) throw new Error("signal was aborted before the start");
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  let timer = setTimeout(abortOperation, timeoutMs);
  let isRunning = true;
  signal.addEventListener("abort", abortOperation);
  try {
    return await operation({
      signal: controller.signal,
      onProgress(byteCount) {
        // A native progress event can arrive after the response.
        if (!isRunning) return;
        clearTimeout(timer);
        timer = setTimeout(abortOperation, timeoutMs);
        onProgress(byteCount);
      }
    });
  } finally {
    isRunning = false;
    clearTimeout(timer);
  }
}
