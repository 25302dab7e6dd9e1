import type { Records, RecordType } from "@trato/shared/api";
import type { SqliteDatabase, SqlValue } from "../platform/sqlite";

/** `where` and `orderBy` are SQL over the JSON column `payload`; values go in `params`. */
export interface RecordQuery<Type extends RecordType> {
  recordType: Type;
  where?: string;
  params?: SqlValue[];
  orderBy?: string;
  limit?: number;
}

/**
 * Runs queries on the cache. An unchanged record keeps its object identity between reads, so a
 * memoized row re-renders only when its own record changes.
 */
export class RecordReader {
  private readonly resultsByType = new Map<
    RecordType,
    Map<string, unknown[]>
  >();
  private readonly parsedRecords = new Map<
    string,
    { payload: string; record: unknown }
  >();

  constructor(private readonly database: SqliteDatabase) {}

  listRecords<Type extends RecordType>(
    query: RecordQuery<Type>
  ): Records[Type][] {
    const results =
      this.resultsByType.get(query.recordType) ?? new Map<string, unknown[]>();
    const queryKey = JSON.stringify(query);
    const records = results.get(queryKey) ?? this.executeQuery(query);
    this.resultsByType.set(query.recordType, results.set(queryKey, records));
    return records as Records[Type][];
  }

  invalidateResults(recordType: RecordType): void {
    this.resultsByType.delete(recordType);
  }

  private executeQuery(query: RecordQuery<RecordType>): unknown[] {
    const {
      recordType,
      where = "TRUE",
      params = [],
      orderBy = "id",
      limit = -1
    } = query;
    // recordType is a literal so that SQLite can choose a partial index.
    const rows = this.database.execute<{ id: string; payload: string }>(
      `SELECT id, payload FROM records
       WHERE record_type = '${recordType}' AND payload IS NOT NULL AND (${where})
       ORDER BY ${orderBy} LIMIT ?`,
      [...params, limit]
    );
    return rows.map(row =>
      this.parseRecord(`${recordType}:${row.id}`, row.payload)
    );
  }

  private parseRecord(key: string, payload: string): unknown {
    const parsed = this.parsedRecords.get(key);
    if (parsed?.payload === payload) return parsed.record;
    const record: unknown = JSON.parse(payload);
    this.parsedRecords.set(key, { payload, record });
    return record;
  }
}
