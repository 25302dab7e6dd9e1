import type { Records, RecordType } from "@trato/shared/api";
import { createStore } from "zustand/vanilla";
import type { SqliteDatabase } from "../platform/sqlite";
import { AggregateCache } from "./aggregateCache";
import { CACHE_MIGRATIONS } from "./cacheMigrations";
import { migrateDatabase, runTransaction } from "./database";
import { applyLocalChange, type LocalChange } from "./localChanges";
import { RecordReader, type RecordQuery } from "./recordReader";

/** A record as the server had it at event `sequence`; `record` is null when it is gone. */
export interface RecordSnapshot {
  recordType: RecordType;
  id: string;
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
      this.announceChanges([])
    );
  }

  listRecords<Type extends RecordType>(
    query: RecordQuery<Type>
  ): Records[Type][] {
    return this.reader.listRecords(query);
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

  /** Stores what a response or an event says. A snapshot older than the stored one is ignored. */
  storeSnapshots(snapshots: RecordSnapshot[], eventCursor?: number): void {
    const locallyChangedIds = new Set(
      this.localChanges.map(change => change.id)
    );
    const changedTypes = snapshots.map(snapshot => snapshot.recordType);
    runTransaction(this.database, () => {
      for (const snapshot of snapshots) {
        const isStored = this.writeSnapshot(snapshot);
        if (locallyChangedIds.has(snapshot.id))
          this.writeLocalPayload(snapshot);
        if (
          isStored &&
          snapshot.recordType === "conversation" &&
          snapshot.record === null
        ) {
          this.deleteThread(snapshot.id);
          changedTypes.push("message");
        }
      }
      if (eventCursor !== undefined) this.writeEventCursor(eventCursor);
    });
    this.announceChanges(changedTypes);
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
    runTransaction(this.database, () =>
      differences.forEach(change => {
        this.writeLocalPayload(change);
        this.aggregates.saveBaseline(change.recordType, change.id);
      })
    );
    this.announceChanges(differences.map(change => change.recordType));
  }

  /** Forgets the server's records and aggregates, and continues from event `sequence`. */
  resetRecords(sequence: number): void {
    const rows = this.database.execute<{ record_type: RecordType }>(
      "SELECT DISTINCT record_type FROM records"
    );
    runTransaction(this.database, () => {
      this.database.execute("DELETE FROM records");
      this.aggregates.deleteAggregates();
      this.localChanges.forEach(change => this.writeLocalPayload(change));
      this.writeEventCursor(sequence);
    });
    this.announceChanges(rows.map(row => row.record_type));
  }

  private writeSnapshot({
    recordType,
    id,
    sequence,
    record
  }: RecordSnapshot): boolean {
    const writtenRows = this.database.execute(
      `INSERT INTO records (record_type, id, sequence, server_payload) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET sequence = excluded.sequence, server_payload = excluded.server_payload
       WHERE excluded.sequence >= sequence
       RETURNING id`,
      [recordType, id, sequence, record && JSON.stringify(record)]
    );
    return writtenRows.length > 0;
  }

  private writeLocalPayload({
    recordType,
    id
  }: {
    recordType: RecordType;
    id: string;
  }): void {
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

  private deleteThread(conversationId: string): void {
    this.database.execute(
      `DELETE FROM records
       WHERE record_type = 'message' AND payload ->> 'conversation_id' = ? AND local_payload IS NULL`,
      [conversationId]
    );
  }

  private writeEventCursor(sequence: number): void {
    this.database.execute("REPLACE INTO event_cursor VALUES (1, ?)", [
      sequence
    ]);
  }

  private announceChanges(recordTypes: RecordType[]): void {
    const revisions = { ...this.revisions.getState() };
    for (const recordType of new Set(recordTypes)) {
      this.reader.invalidateResults(recordType);
      this.aggregates.invalidateResults(recordType);
      revisions[recordType] = (revisions[recordType] ?? 0) + 1;
    }
    this.revisions.setState(revisions);
  }
}
