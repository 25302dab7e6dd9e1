import { useStore } from "zustand";
import { useWorkspace } from "./useWorkspace";

/** Returns whether the write that creates the record `id` is still in the outbox. */
export function useIsUnsent(id: string | null | undefined): boolean {
  return useStore(useWorkspace().outbox.entries, entries =>
    entries.some(entry =>
      entry.changes.some(
        change => change.action === "create" && change.id === id
      )
    )
  );
}
