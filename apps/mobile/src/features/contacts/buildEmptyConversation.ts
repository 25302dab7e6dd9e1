import type { Records } from "@trato/shared/api";

type Conversation = Records["conversation"];

/** Builds a WhatsApp conversation with no messages, as the server will store it. */
export function buildEmptyConversation(
  fields: Pick<
    Conversation,
    "id" | "channel_id" | "contact" | "assignee_id" | "last_message_at"
  >
): Conversation {
  return {
    ...fields,
    org_id: fields.contact.org_id,
    contact_id: fields.contact.id,
    channel_type: "whatsapp",
    status: "open",
    unread_count: 0,
    last_message_kind: null,
    last_message_direction: null,
    snippet: "",
    last_inbound_at: null,
    unanswered_since: null
  };
}
