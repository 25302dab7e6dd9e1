import type { Records, Schemas } from "@trato/shared/api";
import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";
import { ORG_ID } from "./accounts";
import { buildLead } from "./records";

type Card = Records["card"];

const STAGE_KINDS: Record<string, Schemas["StageKind"]> = {
  Novo: "open",
  Proposta: "open",
  Negociação: "open",
  Ganho: "won",
  Perdido: "lost"
};

export function buildPipeline(
  fields: Partial<Records["pipeline"]> = {}
): Records["pipeline"] {
  const id = crypto.randomUUID();
  return {
    id,
    org_id: ORG_ID,
    name: "Vendas",
    created_at: new Date().toISOString(),
    stages: Object.entries(STAGE_KINDS).map(([name, kind], position) => ({
      id: crypto.randomUUID(),
      pipeline_id: id,
      name,
      kind,
      position
    })),
    ...fields
  };
}

export function buildCard(
  stage: Pick<Schemas["StageOut"], "id" | "pipeline_id">,
  fields: Partial<Card> = {}
): Card {
  const now = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    subject_type: "lead",
    subject_id: crypto.randomUUID(),
    subject_name: "Ana Souza",
    pipeline_id: stage.pipeline_id,
    stage_id: stage.id,
    value_cents: 0,
    owner_id: crypto.randomUUID(),
    stage_entered_at: now,
    lost_reason: null,
    next_follow_up_at: null,
    created_at: now,
    version: 1,
    ...fields
  };
}

export function addPipelineRoutes({ http, records, userId }: FakeServer): void {
  function saveCard(draft: Schemas["CardCreate"]): Card {
    const { stage_id, owner_id, ...fields } = draft;
    const stage = { id: stage_id ?? "", pipeline_id: draft.pipeline_id };
    const subject = records.getRecord(draft.subject_type, draft.subject_id);
    return records.saveRecord(
      "card",
      buildCard(stage, {
        ...fields,
        owner_id: owner_id ?? userId,
        subject_name: subject.name
      })
    );
  }

  http.setRoute("get", "/pipelines", () =>
    buildPage(records.listRecords("pipeline"))
  );
  http.setRoute("get", "/pipelines/{pipeline_id}/totals", ({ path }) =>
    buildPage(
      records.getRecord("pipeline", path.pipeline_id).stages.map(stage => {
        const cards = records
          .listRecords("card")
          .filter(card => card.stage_id === stage.id);
        return {
          stage_id: stage.id,
          card_count: cards.length,
          value_cents: cards.reduce((sum, card) => sum + card.value_cents, 0)
        };
      })
    )
  );
  http.setRoute("get", "/cards", ({ query }) => {
    const cards = records
      .listRecords("card")
      .filter(card => !query.stage_id || card.stage_id === query.stage_id)
      .filter(
        card => !query.subject_id || card.subject_id === query.subject_id
      );
    return buildPage(cards, query);
  });
  http.setRoute("post", "/cards", ({ body }) => saveCard(body));
  http.setRoute("patch", "/cards/{card_id}", ({ path, body }) =>
    records.updateRecord("card", path.card_id, {
      ...body,
      version: body.version + 1
    })
  );
  http.setRoute("post", "/cards/{card_id}/move", ({ path, body }) =>
    records.updateRecord("card", path.card_id, {
      stage_id: body.stage_id,
      stage_entered_at: body.moved_at,
      lost_reason: body.lost_reason,
      version: body.version + 1
    })
  );
  http.setRoute("delete", "/cards/{card_id}", ({ path }) =>
    records.deleteRecord("card", path.card_id)
  );
  http.setRoute("post", "/leads", ({ body: { card, ...fields } }) => {
    const lead = records.saveRecord("lead", buildLead(fields));
    if (card) saveCard({ ...card, subject_type: "lead", subject_id: lead.id });
    return lead;
  });
}
