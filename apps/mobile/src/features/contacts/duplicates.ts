import { formatPhoneNumber } from "@trato/shared/phone";
import { listRecordIds, type OutboxEntry } from "../../services/outbox/entries";
import type { Workspace } from "../../services/workspace";
import { buildConversationsQuery, findContactByPhone } from "./contactQueries";

/** A contact or conversation that the outbox created, and that the server already had. */
interface Duplicate {
  localId: string;
  serverId: string;
  /** True if the failed entry holds typed text that the server's record lacks. */
  hasUnsavedInput: boolean;
}

/**
 * Readdresses the writes that wait for a duplicate, such as a queued template, to the server's
 * record. The failed entry is removed unless it has unsaved input. Returns what it changed.
 */
export function resolveDuplicates(workspace: Workspace): Duplicate[] {
  const { outbox, drafts } = workspace;
  return outbox.entries.getState().flatMap(failedEntry => {
    const duplicate = findDuplicate(workspace, failedEntry);
    if (!duplicate) return [];
    const dependents = outbox.entries.getState().filter(
      entry =>
        // An edit of the duplicate must not overwrite the server's contact.
        entry.recordType !== "contact" &&
        entry.id !== failedEntry.id &&
        listRecordIds(entry).includes(duplicate.localId)
    );
    dependents.forEach(entry =>
      outbox.updateEntry(entry.id, replaceLocalId(entry, duplicate))
    );
    if (duplicate.hasUnsavedInput) return [];
    outbox.completeEntry(failedEntry);
    // The window of a new conversation is closed, so its only draft is an internal note.
    const { noteText, isNote } = drafts.getDraft(duplicate.localId);
    if (noteText) drafts.updateDraft(duplicate.serverId, { noteText, isNote });
    return [duplicate];
  });
}

/**
 * Removes each new conversation that the server refused because a colleague has the contact's
 * conversation, unless a message waits for it. Returns their ids.
 */
export function discardRefusedConversations({ outbox }: Workspace): string[] {
  const entries = outbox.entries.getState();
  return entries.flatMap(({ id: entryId, errorCode, changes: [change] }) => {
    if (errorCode !== "assigned_to_colleague" || change?.action !== "create")
      return [];
    if (
      entries.some(
        entry =>
          entry.id !== entryId && listRecordIds(entry).includes(change.id)
      )
    )
      return [];
    outbox.discardEntry(entryId);
    return [change.id];
  });
}

/** Returns a deep copy of the JSON `value` that refers to the server's record. */
export function replaceLocalId<Value>(
  value: Value,
  { localId, serverId }: Duplicate
): Value {
  return JSON.parse(
    JSON.stringify(value).replaceAll(localId, serverId)
  ) as Value;
}

// The sender has cached the `current` record of the 409 before it marks the entry as failed.
function findDuplicate(
  workspace: Workspace,
  { changes: [change], errorCode }: OutboxEntry
): Duplicate | undefined {
  if (change?.action !== "create") return undefined;
  const localId = change.id;

  if (
    errorCode === "conversation_exists" &&
    change.recordType === "conversation"
  ) {
    const existing = workspace.cache
      .listRecords(buildConversationsQuery(change.fields.contact_id))
      .find(
        ({ id, channel_id }) =>
          id !== localId && channel_id === change.fields.channel_id
      );
    return (
      existing && { localId, serverId: existing.id, hasUnsavedInput: false }
    );
  }

  if (errorCode === "phone_in_use" && change.recordType === "contact") {
    // The cached contact includes later edits, which may have corrected the number.
    const { name, phone, email, tags } =
      workspace.cache.getRecord("contact", localId) ?? change.fields;
    const existing = findContactByPhone(workspace, phone);
    if (!existing || existing.id === localId) return undefined;
    const hasNewName =
      name !== existing.name && name !== formatPhoneNumber(phone ?? "");
    return {
      localId,
      serverId: existing.id,
      hasUnsavedInput: hasNewName || email !== null || tags.length > 0
    };
  }
  return undefined;
}
