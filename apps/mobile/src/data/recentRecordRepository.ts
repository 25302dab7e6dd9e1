import type { SqliteDatabase } from "../platform/sqlite";

export const MAX_RECENT_RECORDS = 10;

/** Identifies a record that has a profile screen. */
export type ProfileReference = {
  type: "lead" | "company" | "contact";
  id: string;
};

/** The records that the user opened last. They are in the cache's database, and erased with it. */
export class RecentRecordRepository {
  constructor(private readonly database: SqliteDatabase) {}

  /** Returns those that are still cached, most recent first. */
  listReferences(): ProfileReference[] {
    return this.database.execute(
      `SELECT record_type AS type, id FROM recent_records JOIN records USING (record_type, id)
       WHERE payload IS NOT NULL ORDER BY position DESC`
    );
  }

  saveReference({ type, id }: ProfileReference): void {
    this.database.execute(
      "REPLACE INTO recent_records (record_type, id) VALUES (?, ?)",
      [type, id]
    );
    this.database.execute(
      `DELETE FROM recent_records
       WHERE position NOT IN (SELECT position FROM recent_records ORDER BY position DESC LIMIT ?)`,
      [MAX_RECENT_RECORDS]
    );
  }
}
