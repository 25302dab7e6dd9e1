import type { Records } from "@trato/shared/api";
import { useState } from "react";

export interface UnreadRange {
  /** Undefined while the thread lacks that message. */
  firstMessageId: string | undefined;
  messageCount: number;
}

/** Returns what was unread when the screen opened. `messages` is newest first. */
export function useUnreadRange(
  conversation: Records["conversation"],
  messages: Records["message"][]
): UnreadRange {
  const [initialConversation] = useState(conversation);
  const { unread_count: messageCount, last_message_at: lastMessageAt } =
    initialConversation;
  const customerMessages = messages.filter(
    ({ direction, kind, created_at }) =>
      direction === "in" &&
      kind !== "system" &&
      Date.parse(created_at) <= Date.parse(lastMessageAt)
  );
  return {
    firstMessageId: customerMessages[messageCount - 1]?.id,
    messageCount
  };
}
