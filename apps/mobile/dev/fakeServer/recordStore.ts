import type { Records, RecordType } from "@trato/shared/api";
import { ApiError } from "../../src/services/api/errors";

/** The fake server's records, in insertion order. */
export class RecordStore {
  private readonly records = new Map<string, unknown>();

  saveRecord<Type extends RecordType>(
    recordType: Type,
    record: Records[Type]
  ): Records[Type] {
    this.records.set(`${recordType}:${record.id}`, record);
    return record;
  }

  getRecord<Type extends RecordType>(
    recordType: Type,
    id: string
  ): Records[Type] {
    const record = this.records.get(`${recordType}:${id}`);
    if (!record) throw new ApiError(404, { code: "not_found" });
    return record as Records[Type];
  }

  updateRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    fields: Partial<Records[Type]>
  ): Records[Type] {
    return this.saveRecord(recordType, {
      ...this.getRecord(recordType, id),
      ...fields
    });
  }

  deleteRecord(recordType: RecordType, id: string): undefined {
    this.records.delete(`${recordType}:${id}`);
  }

  listRecords<Type extends RecordType>(recordType: Type): Records[Type][] {
    return [...this.records].flatMap(([key, record]) =>
      key.startsWith(`${recordType}:`) ? [record as Records[Type]] : []
    );
  }
}

/** Returns one page of `items`. The cursor is an offset. */
export function buildPage<Item>(
  items: Item[],
  {
    cursor,
    limit = items.length
  }: { cursor?: string | null; limit?: number } = {}
): { items: Item[]; next_cursor: string | null } {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    next_cursor: endIndex < items.length ? String(endIndex) : null
  };
}
