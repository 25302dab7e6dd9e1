import type { Records } from "@trato/shared/api";
import { useChildList } from "../../hooks/useChildList";
import { useRecords } from "../../hooks/useRecords";
import type { SyncedList } from "../../hooks/useSyncedList";
import {
  useSyncedRecord,
  type SyncedRecord
} from "../../hooks/useSyncedRecord";
import { buildRequest } from "../../services/api/requests";
import { buildConversationsQuery } from "./contactQueries";

/** Until the contact itself is cached, returns the copy that one of its conversations embeds. */
export function useContact(
  contactId: string | null | undefined
): SyncedRecord<Records["contact"]> {
  const id = contactId ?? "";
  const source = useSyncedRecord(
    "contact",
    id,
    buildRequest("get", "/contacts/{contact_id}", { path: { contact_id: id } })
  );
  const [conversation] = useRecords({
    ...buildConversationsQuery(id),
    limit: id && !source.record ? 1 : 0
  });
  return { ...source, record: source.record ?? conversation?.contact };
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
