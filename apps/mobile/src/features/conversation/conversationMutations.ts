import type { Records } from "@trato/shared/api";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";

type Conversation = Records["conversation"];

export function assignConversation(
  workspace: Workspace,
  conversation: Conversation,
  assigneeId: string | null
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/conversations/{conversation_id}/assign", {
      path: { conversation_id: conversation.id },
      body: {
        assignee_id: assigneeId,
        expected_assignee_id: conversation.assignee_id
      }
    }),
    recordType: "conversation",
    changes: [
      {
        action: "update",
        recordType: "conversation",
        id: conversation.id,
        fields: { assignee_id: assigneeId }
      }
    ],
    summary: conversation.contact.name,
    onRejection: "revert"
  });
}

export function setConversationStatus(
  workspace: Workspace,
  conversation: Conversation,
  status: Conversation["status"]
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/conversations/{conversation_id}/status", {
      path: { conversation_id: conversation.id },
      body: { status, expected_last_inbound_at: conversation.last_inbound_at }
    }),
    recordType: "conversation",
    changes: [
      {
        action: "update",
        recordType: "conversation",
        id: conversation.id,
        fields: { status }
      }
    ],
    summary: conversation.contact.name,
    onRejection: "revert"
  });
}

export function markConversationRead(
  workspace: Workspace,
  conversation: Conversation,
  throughSequence: number
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/conversations/{conversation_id}/read", {
      path: { conversation_id: conversation.id },
      body: { through_sequence: throughSequence }
    }),
    recordType: "conversation",
    changes: [
      {
        action: "update",
        recordType: "conversation",
        id: conversation.id,
        fields: { unread_count: 0 }
      }
    ],
    summary: conversation.contact.name,
    onRejection: "ignore"
  });
}
