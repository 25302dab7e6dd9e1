import type { Records } from "@trato/shared/api";
import { buildQueuedMessage } from "../../../src/features/conversation/buildQueuedMessage";
import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";
import { ORG_ID } from "./accounts";
import { buildContact } from "./records";

const WHATSAPP_CHANNEL_ID = "00000000-0000-4000-8000-000000000002";
const THREAD_PATH = "/conversations/{conversation_id}/messages";

export function buildChannel(
  fields: Partial<Records["channel"]> = {}
): Records["channel"] {
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    type: "whatsapp",
    display_name: "WhatsApp da loja",
    is_connected: true,
    limits: {
      max_text_length: 4096,
      text_length_unit: "characters",
      media: [],
      reply_window_hours: 24,
      shows_quotes: true,
      required_plan_feature: null
    },
    ...fields
  };
}

export function buildConversation(
  fields: Partial<Records["conversation"]> = {}
): Records["conversation"] {
  const contact = fields.contact ?? buildContact();
  const now = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    channel_id: WHATSAPP_CHANNEL_ID,
    channel_type: "whatsapp",
    contact_id: contact.id,
    contact,
    assignee_id: null,
    status: "open",
    unread_count: 0,
    last_message_at: now,
    last_message_kind: "text",
    last_message_direction: "in",
    snippet: "Bom dia",
    last_inbound_at: now,
    unanswered_since: now,
    ...fields
  };
}

export function buildTemplate(
  fields: Partial<Records["template"]> = {}
): Records["template"] {
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    channel_id: WHATSAPP_CHANNEL_ID,
    name: "retomar_atendimento",
    language: "pt_BR",
    status: "approved",
    category: "utility",
    header: null,
    body: "Podemos continuar?",
    footer: null,
    buttons: [],
    parameters: [],
    param_count: fields.parameters?.length ?? 0,
    unsupported_reason: null,
    ...fields
  };
}

export function buildQuickReply(
  fields: Partial<Records["quick_reply"]> = {}
): Records["quick_reply"] {
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    shortcut: "oi",
    title: "Saudação",
    body: "Oi {contact.first_name}",
    version: 1,
    ...fields
  };
}

/** Builds a received text message. */
export function buildMessage(
  fields: Pick<Records["message"], "conversation_id"> &
    Partial<Records["message"]>
): Records["message"] {
  return buildQueuedMessage({
    sequence: 1,
    created_at: new Date().toISOString(),
    direction: "in",
    body: "Bom dia",
    status: "delivered",
    ...fields
  });
}

export function addConversationRoutes({
  http,
  records,
  userId
}: FakeServer): void {
  records.saveRecord("channel", buildChannel({ id: WHATSAPP_CHANNEL_ID }));

  http.setRoute("get", "/channels", () =>
    buildPage(records.listRecords("channel"))
  );
  http.setRoute("get", "/templates", () =>
    buildPage(records.listRecords("template"))
  );
  http.setRoute("get", "/quick-replies", () =>
    buildPage(records.listRecords("quick_reply"))
  );
  http.setRoute("get", "/conversations", ({ query }) =>
    buildPage(records.listRecords("conversation"), query)
  );
  http.setRoute("get", "/conversations/{conversation_id}", ({ path }) =>
    records.getRecord("conversation", path.conversation_id)
  );
  http.setRoute("post", "/conversations/{conversation_id}/read", ({ path }) =>
    records.updateRecord("conversation", path.conversation_id, {
      unread_count: 0
    })
  );
  http.setRoute(
    "post",
    "/conversations/{conversation_id}/assign",
    ({ path, body }) =>
      records.updateRecord("conversation", path.conversation_id, {
        assignee_id: body.assignee_id
      })
  );
  http.setRoute(
    "post",
    "/conversations/{conversation_id}/status",
    ({ path, body }) =>
      records.updateRecord("conversation", path.conversation_id, {
        status: body.status
      })
  );

  http.setRoute("get", THREAD_PATH, ({ path, query }) => {
    const thread = records
      .listRecords("message")
      .filter(message => message.conversation_id === path.conversation_id);
    return buildPage(thread.reverse(), query);
  });
  http.setRoute("post", THREAD_PATH, ({ path, body }) =>
    records.saveRecord(
      "message",
      buildMessage({
        ...path,
        id: body.id,
        body: body.body ?? null,
        ...(body.is_note && { kind: "note" }),
        ...(body.template && { kind: "template" }),
        direction: "out",
        sender_user_id: userId,
        status: "queued"
      })
    )
  );
  http.setRoute("post", `${THREAD_PATH}/{message_id}/retry`, ({ path }) =>
    records.updateRecord("message", path.message_id, {
      status: "queued",
      error: null
    })
  );
  http.setRoute("delete", `${THREAD_PATH}/{message_id}`, ({ path }) =>
    records.deleteRecord("message", path.message_id)
  );
}
