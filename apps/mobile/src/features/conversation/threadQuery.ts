import type { RecordQuery } from "../../data/recordReader";

/** Selects a conversation's messages, newest first. */
export function buildThreadQuery(
  conversationId: string,
  limit: number
): RecordQuery<"message"> {
  return {
    recordType: "message",
    where: "payload ->> 'conversation_id' = ?",
    params: [conversationId],
    // Unsent messages stay last, because the server dates each one when it receives it.
    orderBy: `server_payload IS NULL DESC,
      julianday(payload ->> 'created_at') DESC,
      payload ->> 'sequence' DESC`,
    limit
  };
}
