import type { Records } from "@trato/shared/api";
import { useSyncedList, type SyncedList } from "../../hooks/useSyncedList";
import { useCurrentUser } from "../../hooks/useWorkspace";
import { buildRequest } from "../../services/api/requests";
import {
  buildInboxQuery,
  INBOX_PAGE_SIZE,
  type InboxFilter,
  type InboxScope
} from "./inboxQuery";

export function useConversationList(
  filter: InboxFilter,
  scope: InboxScope
): SyncedList<Records["conversation"]> {
  const { channelId, status } = scope;
  return useSyncedList(
    buildInboxQuery(filter, scope, useCurrentUser().id),
    buildRequest("get", "/conversations", {
      query: { filter, status, channel_id: channelId, limit: INBOX_PAGE_SIZE }
    })
  );
}
