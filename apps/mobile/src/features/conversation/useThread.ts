import { useIsFocused } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import { useEffect, useRef } from "react";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useSyncedList, type SyncedList } from "../../hooks/useSyncedList";
import { useWorkspace } from "../../hooks/useWorkspace";
import { buildRequest } from "../../services/api/requests";
import { markConversationRead } from "./conversationMutations";

const PAGE_SIZE = 40;

/** Returns the messages, newest first, and marks them as read while the user sees them. */
export function useThread(
  conversation: Records["conversation"]
): SyncedList<Records["message"]> {
  const thread = useSyncedList(
    {
      recordType: "message",
      where: "payload ->> 'conversation_id' = ?",
      params: [conversation.id],
      // Unsent messages stay last, because the server dates each one when it receives it.
      orderBy: `server_payload IS NULL DESC,
        julianday(payload ->> 'created_at') DESC,
        payload ->> 'sequence' DESC`,
      limit: PAGE_SIZE
    },
    buildRequest("get", "/conversations/{conversation_id}/messages", {
      path: { conversation_id: conversation.id },
      query: { limit: PAGE_SIZE }
    })
  );
  useReadMarker(
    conversation,
    thread.items.reduce(
      (maximum, message) => Math.max(maximum, message.sequence),
      0
    )
  );
  return thread;
}

function useReadMarker(
  conversation: Records["conversation"],
  shownSequence: number
): void {
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const markedSequence = useRef(0);

  useEffect(() => {
    const hasUnmarkedMessages =
      conversation.unread_count > 0 && shownSequence > markedSequence.current;
    if (!isFocused || !isForeground || !hasUnmarkedMessages) return;
    markedSequence.current = shownSequence;
    markConversationRead(workspace, conversation, shownSequence);
  }, [workspace, conversation, shownSequence, isFocused, isForeground]);
}
