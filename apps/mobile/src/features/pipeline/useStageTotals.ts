import type { Records, RecordType, Schemas } from "@trato/shared/api";
import { sumEdits } from "../../data/aggregateCache";
import { useAggregate } from "../../hooks/useAggregate";
import { buildTotalsRequest } from "./boardRequests";

export const TOTALS_RECORD_TYPES: RecordType[] = ["card"];

/** Returns the server's count and value of each stage, adjusted for the user's newer writes. */
export function useStageTotals(pipeline: Records["pipeline"]): {
  /** In the order of `pipeline.stages`; undefined until the first response. */
  totals: Schemas["StageTotal"][] | undefined;
  reload: () => Promise<void>;
} {
  const { aggregate, reload } = useAggregate(
    buildTotalsRequest(pipeline.id),
    TOTALS_RECORD_TYPES
  );
  const totals =
    aggregate &&
    pipeline.stages.map(({ id }) => {
      const total = aggregate.response.items.find(item => item.stage_id === id);
      const countChange = sumEdits(aggregate, "card", card =>
        Number(card.stage_id === id)
      );
      const valueChange = sumEdits(aggregate, "card", card =>
        card.stage_id === id ? card.value_cents : 0
      );
      return {
        stage_id: id,
        card_count: Math.max(0, (total?.card_count ?? 0) + countChange),
        value_cents: Math.max(0, (total?.value_cents ?? 0) + valueChange)
      };
    });
  return { totals, reload };
}
