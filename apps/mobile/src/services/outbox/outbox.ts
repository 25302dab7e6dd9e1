import { v4 as createUuid } from "uuid";
import { createStore } from "zustand/vanilla";
import { runTransaction } from "../../data/database";
import type { RecordCache } from "../../data/recordCache";
import type { SqliteDatabase } from "../../platform/sqlite";
import type { ApiError } from "../api/errors";
import {
  listRecordIds,
  listVisibleChanges,
  rebaseEntry,
  type Mutation,
  type OutboxEntry
} from "./entries";

export interface RevertedWrite {
  entry: OutboxEntry;
  error: ApiError;
}

/** The durable, ordered list of the user's unsent writes. OutboxSender sends them. */
export class Outbox {
  readonly entries = createStore<OutboxEntry[]>(() => []);
  readonly lastRevertedWrite = createStore<RevertedWrite | null>(() => null);

  constructor(
    private readonly database: SqliteDatabase,
    private readonly cache: RecordCache
  ) {
    const rows = database.execute<{ entry: string }>(
      "SELECT entry FROM outbox ORDER BY position"
    );
    this.publishEntries(rows.map(row => JSON.parse(row.entry) as OutboxEntry));
  }

  enqueueMutation(mutation: Mutation): void {
    const entry = {
      ...mutation,
      id: createUuid(),
      attemptCount: 0,
      errorCode: null
    };
    this.saveEntries([...this.entries.getState(), entry]);
  }

  updateEntry(entryId: string, fields: Partial<OutboxEntry>): void {
    this.saveEntries(
      this.entries
        .getState()
        .map(entry => (entry.id === entryId ? { ...entry, ...fields } : entry))
    );
  }

  retryEntry(entryId: string): void {
    this.updateEntry(entryId, { attemptCount: 0, errorCode: null });
  }

  /** Removes the entry, and the later entries that need a record that it would have created. */
  discardEntry(entryId: string): void {
    const missingIds = new Set<string>();
    const remainingEntries: OutboxEntry[] = [];
    for (const entry of this.entries.getState()) {
      if (
        entry.id === entryId ||
        listRecordIds(entry).some(id => missingIds.has(id))
      ) {
        entry.changes
          .filter(change => change.action === "create")
          .forEach(change => missingIds.add(change.id));
      } else {
        remainingEntries.push(entry);
      }
    }
    this.saveEntries(remainingEntries);
  }

  /** Removes an entry that the server has answered. `record` is the result of an accepted write. */
  completeEntry(completed: OutboxEntry, record?: { id: string }): void {
    const others = this.entries
      .getState()
      .filter(entry => entry.id !== completed.id);
    this.saveEntries(
      record
        ? others.map(entry => rebaseEntry(entry, completed, record))
        : others
    );
  }

  private saveEntries(entries: OutboxEntry[]): void {
    const savedEntries = new Set(this.entries.getState());
    const entryIds = new Set(entries.map(entry => entry.id));
    runTransaction(this.database, () => {
      for (const { id } of savedEntries) {
        if (!entryIds.has(id))
          this.database.execute("DELETE FROM outbox WHERE id = ?", [id]);
      }
      for (const entry of entries.filter(
        candidate => !savedEntries.has(candidate)
      )) {
        this.database.execute(
          `INSERT INTO outbox (id, entry) VALUES (?, ?)
           ON CONFLICT (id) DO UPDATE SET entry = excluded.entry`,
          [entry.id, JSON.stringify(entry)]
        );
      }
    });
    this.publishEntries(entries);
  }

  private publishEntries(entries: OutboxEntry[]): void {
    this.cache.setLocalChanges(entries.flatMap(listVisibleChanges));
    this.entries.setState(entries, true);
  }
}
