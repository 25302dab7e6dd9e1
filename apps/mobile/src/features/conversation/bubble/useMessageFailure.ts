import type { Records } from "@trato/shared/api";
import { useStore } from "zustand";
import { useWorkspace } from "../../../hooks/useWorkspace";
import { discardStoredMessage, retryStoredMessage } from "../messageMutations";

export interface MessageFailure {
  errorCode: string;
  onRetry: () => void;
  onDiscard: () => void;
}

/** Describes a message that failed in the outbox or at the provider; otherwise returns null. */
export function useMessageFailure(
  message: Records["message"] | undefined
): MessageFailure | null {
  const workspace = useWorkspace();
  const failedEntry = useStore(workspace.outbox.entries, entries =>
    entries.find(
      entry =>
        entry.errorCode &&
        entry.changes.some(change => change.id === message?.id)
    )
  );
  if (failedEntry?.errorCode) {
    return {
      errorCode: failedEntry.errorCode,
      onRetry: () => workspace.outbox.retryEntry(failedEntry.id),
      onDiscard: () => workspace.outbox.discardEntry(failedEntry.id)
    };
  }
  if (!message?.error) return null;
  return {
    errorCode: message.error,
    onRetry: () => retryStoredMessage(workspace, message),
    onDiscard: () => discardStoredMessage(workspace, message)
  };
}
