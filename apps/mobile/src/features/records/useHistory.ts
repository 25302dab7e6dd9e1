import type { Records } from "@trato/shared/api";
import { useEffect, useRef } from "react";
import { useChildList } from "../../hooks/useChildList";
import { useRecords } from "../../hooks/useRecords";
import type { PagedList } from "../../hooks/useSyncedList";
import { buildRequest } from "../../services/api/requests";
import { PAGE_SIZE } from "./ShowMoreButton";
import { buildSubjectFilter, getSubjectKeys, type Subject } from "./subject";

// The conversations of a lead's contact, or of the contacts of a company and of its leads.
// Each branch of a UNION has an index; with OR, SQLite reads every conversation.
const IS_SUBJECT_CONVERSATION = `id IN (
  SELECT id FROM records WHERE record_type = 'conversation' AND payload ->> '$.contact.company_id' = ?
  UNION ALL
  SELECT id FROM records WHERE record_type = 'conversation' AND payload ->> 'contact_id' IN (
    SELECT payload ->> 'contact_id' FROM records WHERE record_type = 'lead' AND id = ?
    UNION ALL
    SELECT payload ->> 'contact_id' FROM records
    WHERE record_type = 'lead' AND payload ->> 'company_id' = ?
  )
)`;

/** Returns the subject's timeline, newest first. */
export function useHistory(subject: Subject): PagedList<Records["activity"]> {
  const history = useChildList(
    subject.id,
    {
      recordType: "activity",
      ...buildSubjectFilter(subject.id),
      orderBy:
        "julianday(payload ->> 'at') DESC, payload ->> 'sequence' DESC, id DESC",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/activities", {
      query: { ...getSubjectKeys(subject), limit: PAGE_SIZE }
    })
  );
  useReloadOnConversationChange(subject.id, history.reload);
  return history;
}

/** A message has no activity event, but it changes its conversation. */
function useReloadOnConversationChange(
  subjectId: string,
  reload: () => Promise<void>
): void {
  const conversations = useRecords({
    recordType: "conversation",
    where: IS_SUBJECT_CONVERSATION,
    params: [subjectId, subjectId, subjectId]
  });
  const loadedConversationsRef = useRef(conversations);
  useEffect(() => {
    if (loadedConversationsRef.current === conversations) return;
    loadedConversationsRef.current = conversations;
    void reload();
  }, [conversations, reload]);
}
