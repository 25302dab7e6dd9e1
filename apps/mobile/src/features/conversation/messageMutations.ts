import type { Records } from "@trato/shared/api";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { buildQueuedMessage } from "./buildQueuedMessage";

type Message = Records["message"];

export function sendTextMessage(
  workspace: Workspace,
  conversationId: string,
  body: string
): void {
  const message = buildQueuedMessage({
    conversation_id: conversationId,
    created_at: workspace.getCurrentTime().toISOString(),
    body,
    sender_user_id: workspace.getUser().id
  });
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/conversations/{conversation_id}/messages", {
      path: { conversation_id: conversationId },
      body: { id: message.id, body }
    }),
    recordType: "message",
    changes: [
      {
        action: "create",
        recordType: "message",
        id: message.id,
        fields: message
      },
      {
        action: "update",
        recordType: "conversation",
        id: conversationId,
        fields: {
          snippet: body,
          last_message_at: message.created_at,
          last_message_kind: message.kind,
          last_message_direction: "out",
          unanswered_since: null
        }
      }
    ],
    summary: body
  });
}

/** Queues again a message that the server stored and the provider did not deliver. */
export function retryStoredMessage(
  workspace: Workspace,
  message: Message
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest(
      "post",
      "/conversations/{conversation_id}/messages/{message_id}/retry",
      {
        path: {
          conversation_id: message.conversation_id,
          message_id: message.id
        }
      }
    ),
    recordType: "message",
    changes: [
      {
        action: "update",
        recordType: "message",
        id: message.id,
        fields: { status: "queued", error: null }
      }
    ],
    summary: message.body ?? "",
    onRejection: "revert"
  });
}

export function discardStoredMessage(
  workspace: Workspace,
  message: Message
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest(
      "delete",
      "/conversations/{conversation_id}/messages/{message_id}",
      {
        path: {
          conversation_id: message.conversation_id,
          message_id: message.id
        }
      }
    ),
    recordType: "message",
    changes: [{ action: "delete", recordType: "message", id: message.id }],
    summary: message.body ?? "",
    onRejection: "revert"
  });
}
