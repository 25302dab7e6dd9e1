import type {
  Records,
  RecordType,
  Schemas,
  ServerEvent
} from "@trato/shared/api";
import { createStore } from "zustand/vanilla";
import type { RecordCache, RecordSnapshot } from "../../data/recordCache";
import type { ApiClient } from "../api/apiClient";
import { getErrorCode } from "../api/errors";
import { buildRequest, type ApiRequest } from "../api/requests";

// The server's maximum.
const DOCUMENT_PAGE_SIZE = 200;

export type EventPage = Schemas["EventPage"];

/** The records that a response holds, by type. */
export type RecordGroups = { [Type in RecordType]?: Records[Type][] };

/** Keeps the cache equal to what the server shows the user. */
export class EventSync {
  /** Counts the times that the cache was emptied. Screens load their records again after each. */
  readonly resetCount = createStore<number>(() => 0);

  /** `getAccessScope` returns a value that changes when the user may see different records. */
  constructor(
    private readonly api: ApiClient,
    private readonly cache: RecordCache,
    private readonly getAccessScope: () => string
  ) {}

  /** Sends `request`, and caches the records that `selectRecords` finds in its response. */
  async fetchRecords<Data>(
    request: ApiRequest<Data>,
    selectRecords: (data: Data) => RecordGroups
  ): Promise<Data> {
    const resetCount = this.resetCount.getState();
    const { data, sequence } = await this.api.sendRequest(request);
    // After a reset the cursor can be past this response, so no event would update its records.
    if (resetCount === this.resetCount.getState()) {
      this.cache.storeSnapshots(buildSnapshots(selectRecords(data), sequence));
    }
    return data;
  }

  /** Applies a page from the socket, after the events that are missing before it. */
  async applySocketPage(page: EventPage): Promise<void> {
    const cursor = this.cache.getEventCursor();
    if (page.after_sequence === cursor) this.storePage(page);
    else if (cursor !== null) await this.fetchMissedEvents(cursor);
    if (this.isResetNeeded()) await this.resetCache();
  }

  private isResetNeeded(): boolean {
    return this.cache.getEventCursor() === null;
  }

  private async fetchMissedEvents(cursor: number): Promise<void> {
    let page = { last_sequence: cursor, has_more: true };
    try {
      while (page.has_more && !this.isResetNeeded()) {
        const query = { after_sequence: page.last_sequence };
        const { data } = await this.api.sendRequest(
          buildRequest("get", "/events", { query })
        );
        this.storePage(data);
        page = data;
      }
    } catch (error) {
      if (getErrorCode(error) !== "cursor_expired") throw error;
      this.cache.deleteEventCursor();
    }
  }

  private storePage(page: EventPage): void {
    if (page.last_sequence === page.after_sequence) return;
    const accessScope = this.getAccessScope();
    this.cache.storeSnapshots(
      page.items.map(convertEventToSnapshot),
      page.last_sequence
    );
    if (accessScope !== this.getAccessScope()) this.cache.deleteEventCursor();
  }

  private async resetCache(): Promise<void> {
    const { data, sequence } = await this.api.sendRequest(
      buildRequest("get", "/me", {})
    );
    const organization = data.organization ? [data.organization] : [];
    const snapshots = [
      ...buildSnapshots({ user: [data.user], organization }, sequence),
      ...(data.organization?.plan_features.includes("documents")
        ? await this.refetchDocuments()
        : [])
    ];
    this.cache.resetRecords(sequence, snapshots);
    this.resetCount.setState(count => count + 1);
  }

  /** A downloaded file is deleted with its record, so a reset must not leave the library empty. */
  private async refetchDocuments(): Promise<RecordSnapshot[]> {
    const [cachedDocument] = this.cache.listRecords({
      recordType: "document",
      limit: 1
    });
    if (!cachedDocument) return [];
    const snapshots: RecordSnapshot[] = [];
    const query = { limit: DOCUMENT_PAGE_SIZE, cursor: null as string | null };
    do {
      const { data, sequence } = await this.api.sendRequest(
        buildRequest("get", "/documents", { query })
      );
      snapshots.push(...buildSnapshots({ document: data.items }, sequence));
      query.cursor = data.next_cursor;
    } while (query.cursor !== null);
    return snapshots;
  }
}

function buildSnapshots(
  groups: RecordGroups,
  sequence: number
): RecordSnapshot[] {
  return (Object.keys(groups) as RecordType[]).flatMap(recordType =>
    (groups[recordType] ?? []).map(record => ({
      recordType,
      id: record.id,
      sequence,
      record
    }))
  );
}

function convertEventToSnapshot(event: ServerEvent): RecordSnapshot {
  const position = { id: event.data.id, sequence: event.sequence };
  return event.type === "record.removed"
    ? {
        ...position,
        recordType: event.data.record_type as RecordType,
        record: null
      }
    : { ...position, recordType: event.record_type, record: event.data };
}
