import type { RecordType } from "@trato/shared/api";
import { createStore } from "zustand/vanilla";
import type { Aggregate } from "../../data/aggregateCache";
import { getErrorCode } from "../api/errors";
import type { ApiRequest } from "../api/requests";
import { listSendableEntries } from "../outbox/entries";
import type { Workspace } from "../workspace";

export const THROTTLE_INTERVAL_MS = 1000;
// "Overdue" and "unanswered" change with time alone, and no event announces that.
const POLL_INTERVAL_MS = 60_000;

/** Keeps the cached response to `request`, which the server computes from `recordTypes`, fresh. */
export class AggregateLoader<Response> {
  readonly errorCode = createStore<string | null>(() => null);
  private readonly requestKey: string;
  private pendingLoad: Promise<void> | null = null;
  private throttleTimer: ReturnType<typeof setTimeout> | null = null;
  private isWatching = false;
  private isStale = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly request: ApiRequest<Response>,
    private readonly recordTypes: RecordType[]
  ) {
    this.requestKey = JSON.stringify(request);
  }

  getAggregate(): Aggregate<Response> | undefined {
    return this.workspace.cache.aggregates.getAggregate(this.requestKey);
  }

  loadAggregate(): Promise<void> {
    this.pendingLoad ??= this.fetchAggregate().finally(() => {
      this.pendingLoad = null;
      this.refreshIfStale();
    });
    return this.pendingLoad;
  }

  /** Refreshes now and after every change, until the returned function is called. */
  watchChanges(): () => void {
    const { cache, outbox, realtime, sync } = this.workspace;
    const markStale = (): void => {
      this.isStale = true;
      this.refreshIfStale();
    };
    const pollTimer = setInterval(markStale, POLL_INTERVAL_MS);
    const subscriptions = [
      cache.revisions.subscribe((current, previous) => {
        if (this.recordTypes.some(type => current[type] !== previous[type]))
          markStale();
      }),
      realtime.status.subscribe(status => {
        if (status === "online") markStale();
      }),
      sync.resetCount.subscribe(markStale),
      outbox.entries.subscribe(() => this.refreshIfStale())
    ];
    this.isWatching = true;
    markStale();
    return () => {
      this.isWatching = false;
      this.cancelThrottleTimer();
      clearInterval(pollTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  private refreshIfStale(): void {
    // Deferred because the outbox changes the cache just before it publishes its entries.
    void Promise.resolve().then(() => {
      const isBusy = this.throttleTimer !== null || this.pendingLoad !== null;
      if (!this.isWatching || !this.isStale || isBusy || this.hasPendingWrite())
        return;
      this.isStale = false;
      this.throttleTimer = setTimeout(() => {
        this.throttleTimer = null;
        this.refreshIfStale();
      }, THROTTLE_INTERVAL_MS);
      void this.loadAggregate();
    });
  }

  private async fetchAggregate(): Promise<void> {
    const { api, cache, outbox, sync } = this.workspace;
    const resetCount = sync.resetCount.getState();
    // A response that overlaps a write may or may not include it, so it is dropped. The write's
    // acknowledgement marks the aggregate stale again.
    let overlapsWrite = this.hasPendingWrite();
    const unsubscribe = outbox.entries.subscribe(() => {
      overlapsWrite ||= this.hasPendingWrite();
    });
    try {
      const { data } = await api.sendRequest(this.request);
      if (!overlapsWrite && resetCount === sync.resetCount.getState()) {
        cache.aggregates.storeResponse(this.requestKey, this.recordTypes, data);
      }
      this.errorCode.setState(null);
    } catch (error) {
      this.errorCode.setState(getErrorCode(error));
    } finally {
      unsubscribe();
    }
  }

  private hasPendingWrite(): boolean {
    return listSendableEntries(this.workspace.outbox.entries.getState()).some(
      entry =>
        entry.changes.some(change =>
          this.recordTypes.includes(change.recordType)
        )
    );
  }

  private cancelThrottleTimer(): void {
    if (this.throttleTimer !== null) clearTimeout(this.throttleTimer);
    this.throttleTimer = null;
  }
}
