import type { Records, Schemas } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";

type Message = Records["message"];

/** Returns an outgoing text message that the server has not stored yet, overridden by `fields`. */
export function buildQueuedMessage(
  fields: Pick<Message, "conversation_id" | "created_at"> & Partial<Message>
): Message {
  return {
    id: createUuid(),
    sequence: 0,
    direction: "out",
    kind: "text",
    body: null,
    sender_user_id: null,
    status: "queued",
    error: null,
    media_status: null,
    media_id: null,
    media_url: null,
    media_thumbnail_url: null,
    media_file_name: null,
    media_mime: null,
    media_size: null,
    media_width: null,
    media_height: null,
    duration_s: null,
    details: null,
    reply_to: null,
    customer_reaction: null,
    business_reaction: null,
    edited_at: null,
    ...fields
  };
}

export function buildMessageDetails(
  fields: Partial<Schemas["MessageDetails"]>
): Schemas["MessageDetails"] {
  return {
    location: null,
    contact_cards: [],
    order_items: [],
    links: [],
    template: null,
    number_change: null,
    is_forwarded: false,
    is_voice_note: false,
    is_button_reply: false,
    ...fields
  };
}
