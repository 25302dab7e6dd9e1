import type { Schemas } from "@trato/shared/api";
import type { RecordQuery } from "../../data/recordReader";
import type { SqlValue } from "../../platform/sqlite";

export const INBOX_PAGE_SIZE = 40;

export type InboxFilter = Schemas["InboxFilter"];

export interface InboxScope {
  channelId: string | null;
  /** Null selects the conversations that are not closed. */
  status: Schemas["ConversationStatus"] | null;
}

type Condition = [sql: string, ...params: SqlValue[]];

export function buildInboxQuery(
  filter: InboxFilter,
  { channelId, status }: InboxScope,
  userId: string
): RecordQuery<"conversation"> {
  const filterConditions: Record<InboxFilter, Condition> = {
    all: ["TRUE"],
    mine: ["payload ->> 'assignee_id' = ?", userId],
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

  return {
    recordType: "conversation",
    where: conditions.map(([sql]) => sql).join(" AND "),
    params: conditions.flatMap(([, ...params]) => params),
    orderBy:
      filter === "unanswered"
        ? "julianday(payload ->> 'unanswered_since'), id"
        : "julianday(payload ->> 'last_message_at') DESC, id DESC",
    limit: INBOX_PAGE_SIZE
  };
}
