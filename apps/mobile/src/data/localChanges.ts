import type { Records, RecordType } from "@trato/shared/api";

/** What a queued write does to one record, shown until the server answers. */
export type LocalChange = {
  [Type in RecordType]: { recordType: Type; id: string } & (
    | { action: "create"; fields: Records[Type] }
    | { action: "update"; fields: Partial<Records[Type]> }
    | { action: "delete" }
  );
}[RecordType];

export function applyLocalChange(
  record: object | null,
  change: LocalChange
): object | null {
  switch (change.action) {
    case "create":
      // The server's event can arrive before the response to the request that created the record.
      return record ?? change.fields;
    case "update":
      return record && { ...record, ...change.fields };
    case "delete":
      return null;
  }
}
