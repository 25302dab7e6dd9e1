import { useIsFocused } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import { useEffect, useRef, useState } from "react";
import { useChildList } from "../../hooks/useChildList";
import { useIsForeground } from "../../hooks/useIsForeground";
import type { PagedList } from "../../hooks/useSyncedList";
import { useWorkspace } from "../../hooks/useWorkspace";
import { buildRequest, type ApiRequest } from "../../services/api/requests";
import type { RecordPage } from "../../services/sync/pageLoader";
import { markConversationRead } from "./conversationMutations";
import { buildThreadQuery } from "./threadQuery";

export const THREAD_PAGE_SIZE = 40;
// The server's maximum, which reaches an old message in the fewest requests.
const TARGETED_PAGE_SIZE = 200;

export function buildThreadRequest(
  conversationId: string,
  pageSize: number
): ApiRequest<RecordPage<"message">> {
  return buildRequest("get", "/conversations/{conversation_id}/messages", {
    path: { conversation_id: conversationId },
    query: { limit: pageSize }
  });
}

export function getLastSequence(messages: Records["message"][]): number {
  return messages.reduce(
    (maximum, message) => Math.max(maximum, message.sequence),
    0
  );
}

/** Returns the messages, newest first, and marks them as read while the user sees them. */
export function useThread(
  conversation: Records["conversation"],
  opensAtMessage: boolean
): PagedList<Records["message"]> {
  const [pageSize] = useState(
    opensAtMessage || conversation.unread_count >= THREAD_PAGE_SIZE
      ? TARGETED_PAGE_SIZE
      : THREAD_PAGE_SIZE
  );
  const thread = useChildList(
    conversation.id,
    buildThreadQuery(conversation.id, pageSize),
    buildThreadRequest(conversation.id, pageSize)
  );
  useReadMarker(conversation, getLastSequence(thread.items));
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
