import type { Records, RecordType } from "@trato/shared/api";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { RecordQuery } from "../data/recordReader";
import { useWorkspace } from "./useWorkspace";

/** Returns cached records, and re-renders when the result changes. It makes no request. */
export function useRecords<Type extends RecordType>(
  query: RecordQuery<Type>
): Records[Type][] {
  const { cache } = useWorkspace();
  return useStore(
    cache.revisions,
    useShallow(() => cache.listRecords(query))
  );
}

export function useRecord<Type extends RecordType>(
  recordType: Type,
  id: string | null | undefined
): Records[Type] | undefined {
  const { cache } = useWorkspace();
  return useStore(cache.revisions, () =>
    id ? cache.getRecord(recordType, id) : undefined
  );
}
