import type { LocalChange } from "../../data/localChanges";
import type { RecordCache } from "../../data/recordCache";
import type { ApiClient } from "../api/apiClient";
import { ApiError, getErrorCode } from "../api/errors";
import { getBackoffDelayMs } from "../backoff";
import type { MediaUploader } from "../media/mediaUploader";
import { listSendableEntries, type OutboxEntry } from "./entries";
import type { Outbox } from "./outbox";

const MAX_SEND_ATTEMPTS = 3;
const MAX_CONCURRENT_REQUESTS = 4;
// The server asks to be called later; like an unreachable server, this spends no attempt.
const DEFERRAL_STATUSES = [429, 503];
const BAD_GATEWAY = 502;
// Every other 4xx is the server's final answer to the write.
const RETRYABLE_CLIENT_STATUSES = [401, 408];

/** Sends the outbox's entries, and decides what each failure means. */
export class OutboxSender {
  private readonly sendingIds = new Set<string>();
  private resumeTimer: ReturnType<typeof setTimeout> | null = null;
  private failureCount = 0;
  private isClosed = false;

  constructor(
    private readonly outbox: Outbox,
    private readonly api: ApiClient,
    private readonly cache: RecordCache,
    private readonly uploader: MediaUploader
  ) {
    outbox.entries.subscribe(() => this.sendReadyEntries());
    cache.revisions.subscribe((current, previous) => {
      // Deferred because the outbox changes the cache just before it publishes its entries.
      if (current.message !== previous.message)
        void Promise.resolve().then(() => this.completeStoredMessages());
    });
    this.sendReadyEntries();
  }

  /** Sends now instead of after the backoff delay. */
  resumeSending(): void {
    this.cancelResumeTimer();
    this.sendReadyEntries();
  }

  close(): void {
    this.isClosed = true;
    this.cancelResumeTimer();
  }

  private sendReadyEntries(): void {
    if (this.isClosed || this.resumeTimer !== null) return;
    for (const entry of listSendableEntries(this.outbox.entries.getState())) {
      if (
        this.sendingIds.has(entry.id) ||
        this.sendingIds.size >= MAX_CONCURRENT_REQUESTS
      )
        continue;
      this.sendingIds.add(entry.id);
      void this.sendEntry(entry)
        .catch((error: unknown) => this.handleFailure(entry, error))
        .finally(() => {
          this.sendingIds.delete(entry.id);
          this.sendReadyEntries();
        });
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    if (entry.upload) {
      await this.uploader.uploadFile(entry.upload);
      if (!this.isActive(entry)) return;
    }
    const headers = { "Idempotency-Key": entry.id };
    const { data, sequence } = await this.api.sendRequest(entry.request, {
      headers
    });
    if (this.isClosed) return;
    this.failureCount = 0;
    this.outbox.completeEntry(entry, this.storeRecord(entry, data, sequence));
  }

  /**
   * Completes the sends that an event has confirmed. If their responses were lost they would end
   * as failed, and the user would write again what the customer already has.
   */
  private completeStoredMessages(): void {
    if (this.isClosed) return;
    const entries = this.outbox.entries.getState();
    const failedEntries = entries.filter(entry => entry.errorCode !== null);
    for (const entry of [...listSendableEntries(entries), ...failedEntries]) {
      if (entry.changes.some(change => this.isStoredMessage(change)))
        this.outbox.completeEntry(entry);
    }
  }

  private isStoredMessage({ action, recordType, id }: LocalChange): boolean {
    if (action !== "create" || recordType !== "message") return false;
    const where = "id = ? AND server_payload IS NOT NULL";
    return (
      this.cache.listRecords({ recordType, where, params: [id] }).length > 0
    );
  }

  private async handleFailure(
    entry: OutboxEntry,
    error: unknown
  ): Promise<void> {
    const status = error instanceof ApiError ? error.status : 0;
    const isClientError = status >= 400 && status < 500;
    // While one API process is down, another can answer the reachability check. A 502 to an upload
    // can also mean that the file made the process close the connection, so it spends an attempt.
    const isProcessDown = status === BAD_GATEWAY && !entry.upload;
    const isDeferred =
      DEFERRAL_STATUSES.includes(status) ||
      isProcessDown ||
      (!isClientError && !(await this.api.transport.isServerReachable()));
    if (!this.isActive(entry)) return;
    if (isDeferred) {
      this.pauseSending();
    } else if (
      error instanceof ApiError &&
      isClientError &&
      !RETRYABLE_CLIENT_STATUSES.includes(status)
    ) {
      this.handleRejection(entry, error);
    } else {
      this.pauseSending();
      this.countAttempt(entry, getErrorCode(error));
    }
  }

  /** Returns false once the sender is closed or the user has discarded `entry`. */
  private isActive(entry: OutboxEntry): boolean {
    return (
      !this.isClosed &&
      this.outbox.entries.getState().some(({ id }) => id === entry.id)
    );
  }

  private countAttempt(entry: OutboxEntry, errorCode: string): void {
    const attemptCount = entry.attemptCount + 1;
    if (attemptCount < MAX_SEND_ATTEMPTS)
      this.outbox.updateEntry(entry.id, { attemptCount });
    else this.failEntry(entry, errorCode);
  }

  private handleRejection(entry: OutboxEntry, error: ApiError): void {
    this.storeRecord(entry, error.problem.current, error.sequence);
    if (error.code === "already_sent") {
      this.outbox.completeEntry(entry);
    } else if (entry.onRejection === "revert") {
      this.outbox.completeEntry(entry);
      this.outbox.lastRevertedWrite.setState({ entry, error }, true);
    } else {
      this.failEntry(entry, error.code);
    }
  }

  private failEntry(entry: OutboxEntry, errorCode: string): void {
    if (entry.onRejection === "ignore") this.outbox.completeEntry(entry);
    else this.outbox.updateEntry(entry.id, { errorCode });
  }

  /** Caches `body` and returns it, if it is a record. */
  private storeRecord(
    { recordType }: OutboxEntry,
    body: unknown,
    sequence: number
  ): { id: string } | undefined {
    if (!body) return undefined;
    const record = body as { id: string };
    // Later events have cached the message or removed its thread. That removal leaves no snapshot
    // for each message, so the cache cannot tell that this one is older.
    const isSuperseded =
      recordType === "message" && sequence < (this.cache.getEventCursor() ?? 0);
    if (!isSuperseded) {
      this.cache.storeSnapshots([
        { recordType, id: record.id, sequence, record }
      ]);
    }
    return record;
  }

  private pauseSending(): void {
    if (this.resumeTimer !== null) return;
    this.failureCount += 1;
    this.resumeTimer = setTimeout(
      () => this.resumeSending(),
      getBackoffDelayMs(this.failureCount)
    );
  }

  private cancelResumeTimer(): void {
    if (this.resumeTimer !== null) clearTimeout(this.resumeTimer);
    this.resumeTimer = null;
  }
}
