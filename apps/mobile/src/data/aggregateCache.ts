import type { Records, RecordType } from "@trato/shared/api";
import type { SqliteDatabase } from "../platform/sqlite";
import { runTransaction } from "./database";

/** A record as an aggregate counted it and as the user now sees it; null where it does not exist. */
interface RecordEdit {
  recordType: RecordType;
  baseline: object | null;
  current: object | null;
}

/** Counts or sums from the server, with the user's writes that they do not include. */
export interface Aggregate<Response> {
  response: Response;
  recordTypes: RecordType[];
  /** An edit stays here after the server acknowledges it, until a newer response includes it. */
  edits: RecordEdit[];
}

/** Returns how much the edits change a sum to which each record contributes `getAmount(record)`. */
export function sumEdits<Type extends RecordType>(
  { edits }: Aggregate<unknown>,
  recordType: Type,
  getAmount: (record: Records[Type]) => number
): number {
  const getContribution = (record: object | null): number =>
    record ? getAmount(record as Records[Type]) : 0;
  return edits
    .filter(edit => edit.recordType === recordType)
    .reduce(
      (sum, edit) =>
        sum + getContribution(edit.current) - getContribution(edit.baseline),
      0
    );
}

/** The last response to each request for an aggregate. RecordCache reports record changes to it. */
export class AggregateCache {
  private readonly results = new Map<string, Aggregate<unknown> | undefined>();

  constructor(
    private readonly database: SqliteDatabase,
    private readonly onChange: () => void
  ) {}

  /** The result keeps its identity until the response or a record of its types changes. */
  getAggregate<Response>(requestKey: string): Aggregate<Response> | undefined {
    if (!this.results.has(requestKey))
      this.results.set(requestKey, this.readAggregate(requestKey));
    return this.results.get(requestKey) as Aggregate<Response> | undefined;
  }

  /** `response` must include every acknowledged write, and none that is still in the outbox. */
  storeResponse(
    requestKey: string,
    recordTypes: RecordType[],
    response: unknown
  ): void {
    const previous = this.getAggregate(requestKey);
    const responseJson = JSON.stringify(response);
    if (
      previous?.edits.length === 0 &&
      JSON.stringify(previous.response) === responseJson
    )
      return;
    const recordTypesJson = JSON.stringify(recordTypes);
    runTransaction(this.database, () => {
      this.database.execute("REPLACE INTO aggregates VALUES (?, ?, ?)", [
        requestKey,
        recordTypesJson,
        responseJson
      ]);
      this.database.execute(
        "DELETE FROM aggregate_baselines WHERE request_key = ?",
        [requestKey]
      );
      this.database.execute(
        `INSERT INTO aggregate_baselines
         SELECT ?, record_type, id, server_payload FROM records INDEXED BY records_changed_locally
         WHERE local_payload IS NOT NULL AND record_type IN (SELECT value FROM json_each(?))`,
        [requestKey, recordTypesJson]
      );
    });
    this.results.delete(requestKey);
    this.onChange();
  }

  /** Saves the server's copy of a locally changed record, for each aggregate that has none yet. */
  saveBaseline(recordType: RecordType, id: string): void {
    this.database.execute(
      `INSERT OR IGNORE INTO aggregate_baselines
       SELECT request_key, record_type, id, server_payload FROM aggregates, records
       WHERE record_type = ? AND id = ? AND record_type IN (SELECT value FROM json_each(record_types))`,
      [recordType, id]
    );
  }

  invalidateResults(recordType: RecordType): void {
    for (const [requestKey, aggregate] of this.results) {
      if (aggregate?.recordTypes.includes(recordType))
        this.results.delete(requestKey);
    }
  }

  deleteAggregates(): void {
    this.database.execute("DELETE FROM aggregates");
    this.database.execute("DELETE FROM aggregate_baselines");
    this.results.clear();
  }

  private readAggregate(requestKey: string): Aggregate<unknown> | undefined {
    const [row] = this.database.execute<{
      response: string;
      record_types: string;
    }>("SELECT response, record_types FROM aggregates WHERE request_key = ?", [
      requestKey
    ]);
    if (!row) return undefined;
    const editRows = this.database.execute<{
      record_type: RecordType;
      baseline_payload: string | null;
      payload: string | null;
    }>(
      `SELECT record_type, baseline_payload, payload
       FROM aggregate_baselines JOIN records USING (record_type, id) WHERE request_key = ?`,
      [requestKey]
    );
    return {
      response: JSON.parse(row.response),
      recordTypes: JSON.parse(row.record_types) as RecordType[],
      edits: editRows.map(editRow => ({
        recordType: editRow.record_type,
        baseline: JSON.parse(editRow.baseline_payload ?? "null") as
          object | null,
        current: JSON.parse(editRow.payload ?? "null") as object | null
      }))
    };
  }
}
