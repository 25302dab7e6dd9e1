import { useEffect } from "react";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useServices } from "../../hooks/useServices";
import { useSyncedList } from "../../hooks/useSyncedList";
import { buildRequest } from "../../services/api/requests";
import { logFailure } from "../../services/notifications/context";

export const MAX_BADGE_COUNT = 99;

/** Counts the rows of the Unread filter, up to MAX_BADGE_COUNT + 1, also for the app's icon. */
export function useUnreadConversationCount(): number {
  const { push } = useServices().platform;
  const isForeground = useIsForeground();
  const limit = MAX_BADGE_COUNT + 1;
  const count = useSyncedList(
    {
      recordType: "conversation",
      where:
        "payload ->> 'status' <> 'closed' AND payload ->> 'unread_count' > 0",
      limit
    },
    buildRequest("get", "/conversations", {
      query: { filter: "unread", limit }
    })
  ).items.length;

  // A push sets the icon's number while the app is in the background.
  useEffect(() => {
    push.setBadgeCount(count).catch(logFailure);
  }, [push, count, isForeground]);

  return count;
}
