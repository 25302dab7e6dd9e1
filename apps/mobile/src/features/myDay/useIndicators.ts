import type { RecordType, Schemas } from "@trato/shared/api";
import { startOfMonth } from "date-fns/startOfMonth";
import { sumEdits } from "../../data/aggregateCache";
import { useAggregate } from "../../hooks/useAggregate";
import type { Reloadable } from "../../hooks/useSyncedList";
import { buildRequest } from "../../services/api/requests";
import { isOverdue } from "../followUps/isOverdue";
import { useScopeOwnerId, type Scope } from "./useScopeOwnerId";
import { useWonStageIds } from "./useWonStageIds";

const RECORD_TYPES: RecordType[] = ["conversation", "follow_up", "card"];

export type Indicator = keyof Schemas["IndicatorsOut"];

export interface Indicators extends Reloadable {
  /** Undefined until the first response. */
  counts?: Schemas["IndicatorsOut"];
}

/**
 * Returns the server's indicators, adjusted for the user's newer writes to follow-ups and cards.
 * `minOverdueCount` is the number of overdue rows on screen, which grows with time even offline.
 */
export function useIndicators(
  scope: Scope,
  now: Date,
  minOverdueCount: number
): Indicators {
  const ownerId = useScopeOwnerId(scope);
  const wonStageIds = useWonStageIds();
  const { aggregate, ...loadState } = useAggregate(
    buildRequest("get", "/indicators", { query: { scope } }),
    RECORD_TYPES
  );
  if (!aggregate) return loadState;

  const isInScope = (record: { owner_id: string }): boolean =>
    ownerId === null || record.owner_id === ownerId;
  const overdueChange = sumEdits(aggregate, "follow_up", followUp =>
    Number(isInScope(followUp) && isOverdue(followUp, now))
  );
  const wonChange = sumEdits(aggregate, "card", card =>
    Number(
      isInScope(card) &&
        wonStageIds.includes(card.stage_id) &&
        new Date(card.stage_entered_at) >= startOfMonth(now)
    )
  );
  const { response } = aggregate;
  return {
    ...loadState,
    counts: {
      ...response,
      overdue_follow_ups: Math.max(
        minOverdueCount,
        response.overdue_follow_ups + overdueChange
      ),
      won_this_month: Math.max(0, response.won_this_month + wonChange)
    }
  };
}
