import type { Records, Schemas } from "@trato/shared/api";
import { measureText } from "@trato/shared/messageText";
import {
  fillTemplate,
  type TemplateValues
} from "@trato/shared/templateFilling";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { buildAttachmentFields, type Attachment } from "../media/attachments";
import { buildMessageDetails, buildQueuedMessage } from "./buildQueuedMessage";

type Message = Records["message"];

export interface MessageContent {
  body?: string;
  /** With `template`, its media header. */
  attachment?: Attachment;
  template?: { record: Records["template"]; values: TemplateValues };
  replyTo?: Schemas["QuotedMessage"] | null;
  /** An internal note is never sent to the customer. */
  isNote?: boolean;
}

interface ComposedContent {
  text: string;
  attachments: Attachment[];
  replyTo: MessageContent["replyTo"];
}

export function sendMessage(
  workspace: Workspace,
  conversation: Records["conversation"],
  { body, attachment, template, replyTo, isNote }: MessageContent
): void {
  const message = buildQueuedMessage({
    conversation_id: conversation.id,
    created_at: workspace.getCurrentTime().toISOString(),
    sender_user_id: workspace.getUser().id,
    kind: isNote ? "note" : "text",
    body: body ?? null,
    reply_to: replyTo ?? null,
    ...(attachment && buildAttachmentFields(attachment)),
    ...(template && buildTemplateFields(template.record, template.values))
  });
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/conversations/{conversation_id}/messages", {
      path: { conversation_id: conversation.id },
      body: {
        id: message.id,
        body,
        media_id: attachment?.media.id,
        template: template && {
          id: template.record.id,
          values: template.values
        },
        reply_to_message_id: replyTo?.id,
        is_note: isNote
      }
    }),
    upload: attachment?.upload,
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
        id: conversation.id,
        fields: buildSummaryFields(conversation, message)
      }
    ],
    // The entry must name the customer after a transfer removes the conversation from the cache.
    summary: conversation.contact.name
  });
}

/**
 * Sends one message for each attachment. `text` is the caption of the last one, or a message of
 * its own when the channel does not accept it as a caption. The first message carries `replyTo`.
 */
export function sendComposedMessages(
  workspace: Workspace,
  conversation: Records["conversation"],
  { text, attachments, replyTo }: ComposedContent
): void {
  const contents: MessageContent[] = attachments.map(attachment => ({
    attachment
  }));
  const lastContent = contents.at(-1);
  const length = measureText(text, "characters");
  if (length > (lastContent?.attachment?.maxCaptionLength ?? 0))
    contents.push({ body: text });
  else if (lastContent && length > 0) lastContent.body = text;
  contents.forEach((content, index) =>
    sendMessage(
      workspace,
      conversation,
      index === 0 ? { ...content, replyTo } : content
    )
  );
}

function buildTemplateFields(
  record: Records["template"],
  values: TemplateValues
): Partial<Message> {
  const { body, ...template } = fillTemplate(record, values);
  return { kind: "template", body, details: buildMessageDetails({ template }) };
}

/** Returns the fields of `conversation` that the server changes when it stores `message`. */
function buildSummaryFields(
  conversation: Records["conversation"],
  message: Message
): Partial<Records["conversation"]> {
  const isReply = message.kind !== "note";
  return {
    snippet: message.body ?? "",
    last_message_at: message.created_at,
    last_message_kind: message.kind,
    last_message_direction: "out",
    ...(isReply && { unanswered_since: null }),
    ...(isReply && conversation.status === "closed" && { status: "open" })
  };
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
