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
    const accessScope = this.getAccessScope();
    const cursor = this.cache.getEventCursor();
    if (cursor === null) return this.resetCache();
    if (page.after_sequence === cursor) this.storePage(page);
    else await this.fetchMissedEvents(cursor);
    if (accessScope !== this.getAccessScope()) await this.resetCache();
  }

  private async fetchMissedEvents(cursor: number): Promise<void> {
    let page = { last_sequence: cursor, has_more: true };
    try {
      while (page.has_more) {
        const query = { after_sequence: page.last_sequence };
        const { data } = await this.api.sendRequest(
          buildRequest("get", "/events", { query })
        );
        this.storePage(data);
        page = data;
      }
    } catch (error) {
      if (getErrorCode(error) !== "cursor_expired") throw error;
      await this.resetCache();
    }
  }

  private storePage(page: EventPage): void {
    if (page.last_sequence === page.after_sequence) return;
    this.cache.storeSnapshots(
      page.items.map(convertEventToSnapshot),
      page.last_sequence
    );
  }

  private async resetCache(): Promise<void> {
    const { data, sequence } = await this.api.sendRequest(
      buildRequest("get", "/me", {})
    );
    const organization = data.organization ? [data.organization] : [];
    this.cache.resetRecords(sequence);
    this.cache.storeSnapshots(
      buildSnapshots({ user: [data.user], organization }, sequence)
    );
    this.resetCount.setState(count => count + 1);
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
