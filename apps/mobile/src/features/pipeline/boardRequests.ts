import type { Schemas } from "@trato/shared/api";
import { buildRequest, type ApiRequest } from "../../services/api/requests";
import type { RecordPage } from "../../services/sync/pageLoader";

export const STAGE_PAGE_SIZE = 25;

/** The order of GET /cards, as SQL for the cache. */
export const CARD_ORDER =
  "julianday(payload ->> 'stage_entered_at') DESC, id DESC";

export function buildStageCardsRequest(
  stageId: string
): ApiRequest<RecordPage<"card">> {
  return buildRequest("get", "/cards", {
    query: { stage_id: stageId, limit: STAGE_PAGE_SIZE }
  });
}

export function buildTotalsRequest(
  pipelineId: string
): ApiRequest<{ items: Schemas["StageTotal"][] }> {
  return buildRequest("get", "/pipelines/{pipeline_id}/totals", {
    path: { pipeline_id: pipelineId }
  });
}
