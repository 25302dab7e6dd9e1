import type { Records, Schemas } from "@trato/shared/api";
import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";
import { ORG_ID } from "./accounts";

export function buildFollowUp(
  fields: Partial<Records["follow_up"]> = {}
): Records["follow_up"] {
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    subject_type: "lead",
    subject_id: crypto.randomUUID(),
    subject_name: "Ana Souza",
    owner_id: crypto.randomUUID(),
    title: "Enviar proposta",
    due_at: new Date().toISOString(),
    done_at: null,
    version: 1,
    ...fields
  };
}

export function buildIndicators(
  fields: Partial<Schemas["IndicatorsOut"]> = {}
): Schemas["IndicatorsOut"] {
  return {
    open_conversations: 0,
    unread_conversations: 0,
    unanswered_conversations: 0,
    overdue_follow_ups: 0,
    won_this_month: 0,
    ...fields
  };
}

export function addMyDayRoutes({ http, records, userId }: FakeServer): void {
  http.setRoute("get", "/indicators", () => buildIndicators());
  http.setRoute("get", "/indicators/conversations", ({ query }) =>
    buildPage(records.listRecords("conversation"), query)
  );
  http.setRoute("get", "/follow-ups", ({ query }) =>
    buildPage(records.listRecords("follow_up"), query)
  );
  http.setRoute("post", "/follow-ups", ({ body }) => {
    const subject = records.getRecord(body.subject_type, body.subject_id);
    return records.saveRecord(
      "follow_up",
      buildFollowUp({ ...body, owner_id: userId, subject_name: subject.name })
    );
  });
  http.setRoute("patch", "/follow-ups/{follow_up_id}", ({ path, body }) =>
    records.updateRecord("follow_up", path.follow_up_id, {
      ...body,
      version: body.version + 1
    })
  );
  http.setRoute("delete", "/follow-ups/{follow_up_id}", ({ path }) =>
    records.deleteRecord("follow_up", path.follow_up_id)
  );
}
