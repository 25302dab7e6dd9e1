import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { buildQueuedMessage } from "../conversation/buildQueuedMessage";

/** Adds `body` to the thread as an internal note, which the customer never receives. */
export function saveSummaryNote(
  workspace: Workspace,
  conversationId: string,
  body: string
): void {
  const note = buildQueuedMessage({
    conversation_id: conversationId,
    created_at: workspace.getCurrentTime().toISOString(),
    kind: "note",
    body,
    sender_user_id: workspace.getUser().id
  });
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/conversations/{conversation_id}/messages", {
      path: { conversation_id: conversationId },
      body: { id: note.id, body, is_note: true }
    }),
    recordType: "message",
    changes: [
      { action: "create", recordType: "message", id: note.id, fields: note }
    ],
    summary: body
  });
}
