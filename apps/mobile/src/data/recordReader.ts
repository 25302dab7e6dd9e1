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

/** The number of executed queries after which the results that nobody read are evicted. */
export const EVICTION_INTERVAL = 1000;

interface ParsedRow {
  key: string;
  payload: string;
  record: unknown;
}

interface QueryResult {
  /** The revision of the query's record type when it was executed. */
  revision: number;
  rows: ParsedRow[];
  records: unknown[];
  isReadSinceEviction: boolean;
}

/**
 * Runs queries on the cache. An unchanged record keeps its object identity between reads, so a
 * memoized row re-renders only when its own record changes.
 */
export class RecordReader {
  private readonly results = new Map<string, QueryResult>();
  private readonly parsedRows = new Map<string, ParsedRow>();
  private executionCount = 0;

  constructor(private readonly database: SqliteDatabase) {}

  /** Executes `query` unless it has a result from the same `revision` of its record type. */
  listRecords<Type extends RecordType>(
    query: RecordQuery<Type>,
    revision: number
  ): Records[Type][] {
    const queryKey = JSON.stringify(query);
    let result = this.results.get(queryKey);
    if (result?.revision === revision) {
      result.isReadSinceEviction = true;
    } else {
      const rows = this.executeQuery(query);
      const records = rows.map(row => row.record);
      result = { revision, rows, records, isReadSinceEviction: true };
      this.results.set(queryKey, result);
      this.executionCount += 1;
      if (this.executionCount % EVICTION_INTERVAL === 0)
        this.evictUnreadResults();
    }
    return result.records as Records[Type][];
  }

  private executeQuery(query: RecordQuery<RecordType>): ParsedRow[] {
    const {
      recordType,
      where = "TRUE",
      params = [],
      orderBy = "id",
      limit = -1
    } = query;
    // recordType is a literal so that SQLite can choose a partial index. The test of payload reads
    // the table, so it follows the conditions that an index may answer.
    const rows = this.database.execute<{ id: string; payload: string }>(
      `SELECT id, payload FROM records
       WHERE record_type = '${recordType}' AND (${where}) AND payload IS NOT NULL
       ORDER BY ${orderBy} LIMIT ?`,
      [...params, limit]
    );
    return rows.map(row =>
      this.parseRow(`${recordType}:${row.id}`, row.payload)
    );
  }

  private parseRow(key: string, payload: string): ParsedRow {
    const knownRow = this.parsedRows.get(key);
    if (knownRow?.payload === payload) return knownRow;
    const row = { key, payload, record: JSON.parse(payload) as unknown };
    this.parsedRows.set(key, row);
    return row;
  }

  /** A mounted hook reads its result after every write to the cache, so that result stays. */
  private evictUnreadResults(): void {
    const retainedKeys = new Set<string>();
    for (const [queryKey, result] of this.results) {
      if (result.isReadSinceEviction)
        result.rows.forEach(row => retainedKeys.add(row.key));
      else this.results.delete(queryKey);
      result.isReadSinceEviction = false;
    }
    for (const key of this.parsedRows.keys()) {
      if (!retainedKeys.has(key)) this.parsedRows.delete(key);
    }
  }
}
