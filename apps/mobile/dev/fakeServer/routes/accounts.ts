import type { Records, Schemas } from "@trato/shared/api";
import type { FakeServer } from "../fakeServer";
import type { ScriptedEvent } from "../fakeSocketServer";
import { buildPage } from "../recordStore";

export const ORG_ID = "00000000-0000-4000-8000-000000000001";

export function buildOrganization(): Records["organization"] {
  return {
    id: ORG_ID,
    name: "Loja de Teste",
    plan_features: ["ai", "instagram", "messenger", "documents"],
    timezone: "America/Sao_Paulo",
    currency: "BRL"
  };
}

export function buildUser(
  fields: Partial<Records["user"]> = {}
): Records["user"] {
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    name: "Bruno Lima",
    email: "agent@example.com",
    role: "agent",
    avatar_url: null,
    status: "online",
    is_active: true,
    notify_new_message: true,
    notify_assignment: true,
    notify_follow_up_due: true,
    ...fields
  };
}

function buildTokenPair(): Schemas["TokenPair"] {
  return {
    token_type: "Bearer",
    access_token: crypto.randomUUID(),
    refresh_token: crypto.randomUUID(),
    expires_in: 900
  };
}

export function buildNotificationEvent(
  fields: Partial<Records["notification"]> = {}
): ScriptedEvent {
  return {
    type: "notification.created",
    record_type: "notification",
    data: {
      id: crypto.randomUUID(),
      kind: "test",
      conversation_id: null,
      message_id: null,
      follow_up_id: null,
      due_at: null,
      created_at: new Date().toISOString(),
      ...fields
    }
  };
}

export function addAccountRoutes(server: FakeServer): void {
  const { http, records, userId } = server;
  http.setRoute("patch", "/me", ({ body }) => {
    const user = records.getRecord("user", userId);
    const userFields = Object.entries(body).filter(([name]) => name in user);
    return records.updateRecord("user", userId, Object.fromEntries(userFields));
  });
  http.setRoute("get", "/notifications/badge", () => ({
    unread_conversation_count: records
      .listRecords("conversation")
      .filter(conversation => conversation.unread_count > 0).length
  }));
  http.setRoute("post", "/notifications/test", () => {
    server.publishEvents(buildNotificationEvent());
    return undefined;
  });
  http.setRoute("post", "/auth/token", buildTokenPair);
  http.setRoute("post", "/auth/revoke", () => undefined);
  http.setRoute("get", "/users", () => buildPage(records.listRecords("user")));
  http.setRoute("get", "/me", () => {
    const user = records.getRecord("user", userId);
    const organization = records.getRecord("organization", ORG_ID);
    return {
      user,
      organization: user.is_active ? organization : null,
      role: user.role,
      plan_features: organization.plan_features,
      push_token: null,
      is_push_gateway_configured: false
    };
  });
}
