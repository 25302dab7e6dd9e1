import type { Records } from "@trato/shared/api";
import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { applyLocalChange } from "../../data/localChanges";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { OutboxEntry } from "../../services/outbox/entries";

type EditableType = "lead" | "company" | "contact" | "note" | "card";

interface EditSession<Item> {
  /** What the form starts with: the record, overlaid with the values of its failed edits. */
  initialRecord: Item | undefined;
  /** Replaces the failed edits with one `saveChanges` call, unless no field of `values` changed. */
  commitEdit: <Values extends Partial<Item>>(
    values: Values,
    saveChanges: (changes: Partial<Values>) => void
  ) => void;
}

/** Returns the failed outbox entries that change the record `recordId`. */
export function useFailedWrites(recordId: string | undefined): OutboxEntry[] {
  return useStore(
    useWorkspace().outbox.entries,
    useShallow(entries =>
      entries.filter(
        entry =>
          entry.errorCode !== null &&
          entry.changes.some(change => change.id === recordId)
      )
    )
  );
}

/**
 * Tracks one form's edit of `record`. Only the fields that the user changed are saved, so the
 * form does not overwrite what a colleague changed while it was open.
 */
export function useEditSession<Type extends EditableType>(
  recordType: Type,
  record: Records[Type] | undefined
): EditSession<Records[Type]> {
  const { outbox } = useWorkspace();
  const [baseRecord] = useState(record);
  const [failedEdits] = useState(
    useFailedWrites(record?.id).filter(
      entry =>
        entry.recordType === recordType && entry.request.method === "patch"
    )
  );
  const failedChanges = failedEdits
    .flatMap(entry => entry.changes)
    .filter(change => change.recordType === recordType);

  return {
    initialRecord:
      baseRecord &&
      (failedChanges.reduce(applyLocalChange, baseRecord) as Records[Type]),
    commitEdit(values, saveChanges) {
      const changes = pickChangedFields(values, baseRecord);
      if (Object.keys(changes).length > 0) saveChanges(changes);
      failedEdits.forEach(entry => outbox.discardEntry(entry.id));
    }
  };
}

function pickChangedFields<Values extends object>(
  values: Values,
  baseValues: Record<string, unknown> = {}
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(baseValues[name])
    )
  ) as Partial<Values>;
}
