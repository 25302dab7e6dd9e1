import type { Records, Schemas } from "@trato/shared/api";
import { useSyncedList, type SyncedList } from "../../hooks/useSyncedList";
import { useCurrentUser } from "../../hooks/useWorkspace";
import type { SqlValue } from "../../platform/sqlite";
import { buildRequest } from "../../services/api/requests";

const PAGE_SIZE = 40;

export type InboxFilter = Schemas["InboxFilter"];

export interface InboxScope {
  channelId: string | null;
  /** Null selects the conversations that are not closed. */
  status: Schemas["ConversationStatus"] | null;
}

type Condition = [sql: string, ...params: SqlValue[]];

export function useConversationList(
  filter: InboxFilter,
  { channelId, status }: InboxScope
): SyncedList<Records["conversation"]> {
  const filterConditions: Record<InboxFilter, Condition> = {
    all: ["TRUE"],
    mine: ["payload ->> 'assignee_id' = ?", useCurrentUser().id],
    unassigned: ["payload ->> 'assignee_id' IS NULL"],
    unread: ["payload ->> 'unread_count' > 0"],
    unanswered: ["payload ->> 'unanswered_since' IS NOT NULL"]
  };
  const conditions: Condition[] = [
    status
      ? ["payload ->> 'status' = ?", status]
      : ["payload ->> 'status' <> 'closed'"],
    filterConditions[filter]
  ];
  if (channelId) conditions.push(["payload ->> 'channel_id' = ?", channelId]);

  return useSyncedList(
    {
      recordType: "conversation",
      where: conditions.map(([sql]) => sql).join(" AND "),
      params: conditions.flatMap(([, ...params]) => params),
      orderBy:
        filter === "unanswered"
          ? "julianday(payload ->> 'unanswered_since'), id"
          : "julianday(payload ->> 'last_message_at') DESC, id DESC",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/conversations", {
      query: { filter, status, channel_id: channelId, limit: PAGE_SIZE }
    })
  );
}
