import { useStore } from "zustand";
import type { Draft } from "../../data/draftRepository";
import { useWorkspace } from "../../hooks/useWorkspace";

/** Returns what `selectValue` reads from a conversation's draft, and re-renders when it changes. */
export function useDraft<Value>(
  conversationId: string,
  selectValue: (draft: Draft) => Value
): Value {
  const { drafts } = useWorkspace();
  return useStore(drafts.store, () =>
    selectValue(drafts.getDraft(conversationId))
  );
}
