import type { RecordType } from "@trato/shared/api";
import type { LocalChange } from "../../data/localChanges";
import type { ApiRequest } from "../api/requests";

/** A file that `MediaStore.importFile` has stored. */
export interface Upload {
  mediaId: string;
  path: string;
  fileName: string;
  mime: string;
  size: number;
}

/** One write, as plain data. */
export interface Mutation {
  request: ApiRequest;
  /** Sent to `POST /media` before `request`, which refers to its `mediaId`. */
  upload?: Upload;
  /** The type of the record in the response, and in the `current` of a 409. */
  recordType: RecordType;
  /** What screens show until the server answers. */
  changes: LocalChange[];
  /** Ids of other records that the write refers to. It waits for earlier writes to them. */
  dependsOn?: string[];
  /** What the user typed or acted on. It names the write in the list of unsent changes. */
  summary: string;
  /**
   * What happens when the server refuses the write. "keep" (the default) leaves it failed, so
   * that typed text is not lost; "revert" drops it with a toast; "ignore" drops it silently.
   */
  onRejection?: "keep" | "revert" | "ignore";
}

export interface OutboxEntry extends Mutation {
  /** Also the request's Idempotency-Key. */
  id: string;
  attemptCount: number;
  /** Set while the entry is failed and waits for Retry or Discard. */
  errorCode: string | null;
}

/** Returns the changes to show. A failed entry shows only the records that it creates. */
export function listVisibleChanges(entry: OutboxEntry): LocalChange[] {
  return entry.changes.filter(
    change => entry.errorCode === null || change.action === "create"
  );
}

export function listUploads(entries: OutboxEntry[]): Upload[] {
  return entries.flatMap(entry => entry.upload ?? []);
}

export function listRecordIds(entry: OutboxEntry): string[] {
  return [
    ...entry.changes.map(change => change.id),
    ...(entry.dependsOn ?? [])
  ];
}

/**
 * Returns the pending entries that no earlier entry holds back. A pending entry holds back later
 * writes to the records that it changes; a failed one, only writes that need what it creates.
 */
export function listSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const blockedIds = new Set<string>();
  const sendableEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    const isBlocked = listRecordIds(entry).some(id => blockedIds.has(id));
    if (entry.errorCode === null && !isBlocked) sendableEntries.push(entry);
    listVisibleChanges(entry).forEach(change => blockedIds.add(change.id));
  }
  return sendableEntries;
}

/**
 * Returns `entry` with the `version` that `acknowledged` produced, if both edit `record` from the
 * same version. Otherwise two offline edits of one record would conflict with each other.
 */
export function rebaseEntry(
  entry: OutboxEntry,
  acknowledged: OutboxEntry,
  record: { id: string }
): OutboxEntry {
  const baseVersion = getVersion(acknowledged.request.body);
  const editsRecord =
    entry.recordType === acknowledged.recordType &&
    entry.changes.some(change => change.id === record.id);
  if (
    !editsRecord ||
    baseVersion === undefined ||
    getVersion(entry.request.body) !== baseVersion
  ) {
    return entry;
  }
  // A replay returns the current record, whose version can include a colleague's later edit.
  const version = Math.min(baseVersion + 1, getVersion(record) ?? Infinity);
  return {
    ...entry,
    request: { ...entry.request, body: { ...entry.request.body, version } }
  };
}

function getVersion(value: object | undefined): number | undefined {
  return (value as { version?: number } | undefined)?.version;
}
