import type { Records } from "@trato/shared/api";
import { useStore } from "zustand";
import { useChildList } from "../../hooks/useChildList";
import type { SyncedList } from "../../hooks/useSyncedList";
import {
  useSyncedRecord,
  type SyncedRecord
} from "../../hooks/useSyncedRecord";
import { useWorkspace } from "../../hooks/useWorkspace";
import { buildRequest } from "../../services/api/requests";
import { buildConversationsQuery } from "./contactQueries";

/** Until the contact itself is cached, returns the copy that one of its conversations embeds. */
export function useCachedContact(
  contactId: string | null | undefined
): Records["contact"] | undefined {
  const { cache } = useWorkspace();
  return useStore(cache.revisions, () => {
    if (!contactId) return undefined;
    return (
      cache.getRecord("contact", contactId) ??
      cache.listRecords(buildConversationsQuery(contactId))[0]?.contact
    );
  });
}

export function useContact(
  contactId: string | null | undefined
): SyncedRecord<Records["contact"]> {
  const source = useSyncedRecord(
    "contact",
    contactId,
    buildRequest("get", "/contacts/{contact_id}", {
      path: { contact_id: contactId ?? "" }
    })
  );
  return { ...source, record: useCachedContact(contactId) };
}

export function useContactConversations(
  contactId: string
): SyncedList<Records["conversation"]> {
  return useChildList(
    contactId,
    buildConversationsQuery(contactId),
    buildRequest("get", "/contacts/{contact_id}/conversations", {
      path: { contact_id: contactId }
    })
  );
}
