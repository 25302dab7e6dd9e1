import type { Records, RecordType } from "@trato/shared/api";
import { createStore } from "zustand/vanilla";
import type { SqliteDatabase } from "../platform/sqlite";
import { AggregateCache } from "./aggregateCache";
import { CACHE_MIGRATIONS } from "./cacheMigrations";
import { migrateDatabase, runTransaction } from "./database";
import { applyLocalChange, type LocalChange } from "./localChanges";
import { RecordReader, type RecordQuery } from "./recordReader";

interface RecordKey {
  recordType: RecordType;
  id: string;
}

/** A record as the server had it at event `sequence`; `record` is null when it is gone. */
export interface RecordSnapshot extends RecordKey {
  sequence: number;
  record: object | null;
}

/** The user's copy of the server's records, with the outbox's changes applied on top. */
export class RecordCache {
  /** Counts the writes to each record type. Hooks subscribe to it. */
  readonly revisions = createStore<Partial<Record<RecordType, number>>>(
    () => ({})
  );
  readonly aggregates: AggregateCache;
  private readonly reader: RecordReader;
  private localChanges: LocalChange[] = [];

  constructor(private readonly database: SqliteDatabase) {
    migrateDatabase(database, CACHE_MIGRATIONS);
    database.execute("PRAGMA synchronous = NORMAL");
    // The outbox is the source of local changes, and sets them again when it loads.
    database.execute(
      "UPDATE records SET local_payload = NULL WHERE local_payload IS NOT NULL"
    );
    this.reader = new RecordReader(database);
    this.aggregates = new AggregateCache(database, () =>
      this.publishRevisions([])
    );
  }

  listRecords<Type extends RecordType>(
    query: RecordQuery<Type>
  ): Records[Type][] {
    const revision = this.revisions.getState()[query.recordType] ?? 0;
    return this.reader.listRecords(query, revision);
  }

  getRecord<Type extends RecordType>(
    recordType: Type,
    id: string
  ): Records[Type] | undefined {
    return this.listRecords({ recordType, where: "id = ?", params: [id] })[0];
  }

  /** Returns the sequence of the last applied event, or null for a new cache. */
  getEventCursor(): number | null {
    const [row] = this.database.execute<{ sequence: number }>(
      "SELECT sequence FROM event_cursor"
    );
    return row?.sequence ?? null;
  }

  /** Makes the next page of events reset the cache, also after a restart. */
  deleteEventCursor(): void {
    this.database.execute("DELETE FROM event_cursor");
  }

  /** Stores what a response or an event says. A snapshot older than the stored one is ignored. */
  storeSnapshots(snapshots: RecordSnapshot[], eventCursor?: number): void {
    const removedConversations = snapshots.filter(
      ({ recordType, record }) =>
        recordType === "conversation" && record === null
    );
    const changedTypes = snapshots.map(snapshot => snapshot.recordType);
    if (removedConversations.length > 0)
      changedTypes.push("message", "activity");
    runTransaction(this.database, () => {
      this.writeSnapshots(snapshots);
      const locallyChangedIds = new Set(
        this.localChanges.map(change => change.id)
      );
      this.writeLocalPayloads(
        snapshots.filter(snapshot => locallyChangedIds.has(snapshot.id))
      );
      removedConversations.forEach(removal => this.deleteThread(removal));
      // A History response that predates a removal can arrive after it.
      if (changedTypes.includes("activity")) this.deleteOrphanedActivities();
      if (eventCursor !== undefined) this.writeEventCursor(eventCursor);
    });
    this.publishRevisions(changedTypes);
  }

  /** Replaces the changes that are shown on top of the server's records. */
  setLocalChanges(changes: LocalChange[]): void {
    const previous = new Set(this.localChanges);
    const current = new Set(changes);
    const differences = [
      ...this.localChanges.filter(change => !current.has(change)),
      ...changes.filter(change => !previous.has(change))
    ];
    this.localChanges = changes;
    runTransaction(this.database, () => {
      this.writeLocalPayloads(differences);
      for (const { recordType, id } of differences)
        this.aggregates.saveBaseline(recordType, id);
    });
    this.publishRevisions(differences.map(change => change.recordType));
  }

  /** Replaces the server's records with `snapshots`, and continues from event `sequence`. */
  resetRecords(sequence: number, snapshots: RecordSnapshot[] = []): void {
    const rows = this.database.execute<{ recordType: RecordType }>(
      "SELECT DISTINCT record_type AS recordType FROM records"
    );
    runTransaction(this.database, () => {
      this.database.execute("DELETE FROM records");
      this.aggregates.deleteAggregates();
      this.writeSnapshots(snapshots);
      this.writeLocalPayloads(this.localChanges);
      this.writeEventCursor(sequence);
    });
    this.publishRevisions(
      [...rows, ...snapshots].map(({ recordType }) => recordType)
    );
  }

  private writeSnapshots(snapshots: RecordSnapshot[]): void {
    // One statement, because preparing it costs more than writing a row.
    this.database.execute(
      `INSERT INTO records (record_type, id, sequence, server_payload)
       SELECT value ->> 'recordType', value ->> 'id', value ->> 'sequence', value ->> 'record'
       FROM json_each(?) WHERE TRUE
       ON CONFLICT DO UPDATE SET sequence = excluded.sequence, server_payload = excluded.server_payload
       WHERE excluded.sequence >= sequence`,
      [JSON.stringify(snapshots)]
    );
  }

  /** Applies the outbox's changes to each of `records`, once even if it is listed repeatedly. */
  private writeLocalPayloads(records: RecordKey[]): void {
    const distinctRecords = new Map(
      records.map(record => [`${record.recordType}:${record.id}`, record])
    );
    distinctRecords.forEach(record => this.writeLocalPayload(record));
  }

  private writeLocalPayload({ recordType, id }: RecordKey): void {
    const [row] = this.database.execute<{ server_payload: string | null }>(
      "SELECT server_payload FROM records WHERE record_type = ? AND id = ?",
      [recordType, id]
    );
    const serverRecord = JSON.parse(row?.server_payload ?? "null") as
      object | null;
    const changes = this.localChanges.filter(
      change => change.recordType === recordType && change.id === id
    );
    const localRecord = changes.reduce(applyLocalChange, serverRecord);
    this.database.execute(
      `INSERT INTO records (record_type, id, local_payload) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET local_payload = excluded.local_payload`,
      [recordType, id, changes.length > 0 ? JSON.stringify(localRecord) : null]
    );
  }

  /** Deletes the messages of a removed conversation, except those that followed its return. */
  private deleteThread({ id, sequence }: RecordSnapshot): void {
    this.database.execute(
      `DELETE FROM records
       WHERE record_type = 'message' AND payload ->> 'conversation_id' = ? AND local_payload IS NULL
         AND sequence <= ?`,
      [id, sequence]
    );
  }

  /** Deletes the History entries that quote a message of a removed conversation. */
  private deleteOrphanedActivities(): void {
    this.database.execute(
      `DELETE FROM records
       WHERE record_type = 'activity' AND payload ->> 'kind' = 'message' AND sequence <= (
         SELECT conversation.sequence FROM records AS conversation
         WHERE conversation.record_type = 'conversation' AND conversation.server_payload IS NULL
           AND conversation.id = records.payload ->> '$.payload.conversation_id'
       )`
    );
  }

  private writeEventCursor(sequence: number): void {
    this.database.execute("REPLACE INTO event_cursor VALUES (1, ?)", [
      sequence
    ]);
  }

  private publishRevisions(recordTypes: RecordType[]): void {
    const revisions = { ...this.revisions.getState() };
    for (const recordType of new Set(recordTypes)) {
      this.aggregates.invalidateResults(recordType);
      revisions[recordType] = (revisions[recordType] ?? 0) + 1;
    }
    this.revisions.setState(revisions);
  }
}
