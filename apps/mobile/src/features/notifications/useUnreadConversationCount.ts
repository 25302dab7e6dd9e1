import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";
import type { RecordQuery } from "../../data/recordReader";
import { useAutomaticLoad } from "../../hooks/useAutomaticLoad";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { buildRequest } from "../../services/api/requests";
import { logFailure } from "../../services/notifications/context";
import type { Workspace } from "../../services/workspace";

export const MAX_BADGE_COUNT = 99;

const UNREAD_QUERY = {
  recordType: "conversation",
  where: "payload ->> 'status' <> 'closed' AND payload ->> 'unread_count' > 0",
  // The order of the index of unread conversations.
  orderBy: "julianday(payload ->> 'last_message_at') DESC",
  limit: MAX_BADGE_COUNT + 1
} satisfies RecordQuery<"conversation">;

/** Counts the rows of the Unread filter, up to MAX_BADGE_COUNT + 1, also for the app's icon. */
export function useUnreadConversationCount(): number {
  const { push } = useServices().platform;
  const workspace = useWorkspace();
  const isForeground = useIsForeground();
  const [hasFailed, setHasFailed] = useState(false);
  const count = useStore(workspace.cache.revisions, () =>
    countCachedUnread(workspace)
  );

  const loadUnread = useCallback(async () => {
    setHasFailed(false);
    await fetchMissingUnread(workspace).catch(() => setHasFailed(true));
  }, [workspace]);
  useAutomaticLoad(loadUnread, hasFailed);

  // A push changes the icon's number while the app is in the background.
  useEffect(() => {
    push.setBadgeCount(count).catch(logFailure);
  }, [push, count, isForeground]);

  return count;
}

function countCachedUnread({ cache }: Workspace): number {
  return cache.listRecords(UNREAD_QUERY).length;
}

/** Events keep cached conversations current, so most launches need only the server's count. */
async function fetchMissingUnread(workspace: Workspace): Promise<void> {
  const { limit } = UNREAD_QUERY;
  const { data: badge } = await workspace.api.sendRequest(
    buildRequest("get", "/notifications/badge", {})
  );
  const expectedCount = Math.min(badge.unread_conversation_count, limit);
  if (countCachedUnread(workspace) >= expectedCount) return;
  await workspace.sync.fetchRecords(
    buildRequest("get", "/conversations", {
      query: { filter: "unread", limit }
    }),
    page => ({ conversation: page.items })
  );
}
