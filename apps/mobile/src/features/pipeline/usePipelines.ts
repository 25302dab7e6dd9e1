import type { Records, Schemas } from "@trato/shared/api";
import { useEffect } from "react";
import type { RecordQuery } from "../../data/recordReader";
import { useRecord, useRecords } from "../../hooks/useRecords";
import { useServices } from "../../hooks/useServices";
import { useCurrentUser } from "../../hooks/useWorkspace";

export const PIPELINES_QUERY: RecordQuery<"pipeline"> = {
  recordType: "pipeline",
  orderBy: "julianday(payload ->> 'created_at'), id"
};

export function usePipelines(): Records["pipeline"][] {
  return useRecords(PIPELINES_QUERY);
}

/** Returns the pipeline `requestedId` and persists its id; without one, the persisted or the oldest. */
export function useSelectedPipeline(
  requestedId?: string
): Records["pipeline"] | undefined {
  const { keyValueStore } = useServices().platform;
  const pipelines = usePipelines();
  const storageKey = `selected-pipeline-${useCurrentUser().id}`;
  const selectedId = requestedId ?? keyValueStore.getItem(storageKey);

  useEffect(() => {
    if (requestedId) keyValueStore.setItem(storageKey, requestedId);
  }, [keyValueStore, storageKey, requestedId]);

  return pipelines.find(({ id }) => id === selectedId) ?? pipelines[0];
}

export function useCardStage(
  card: Records["card"] | undefined
): Schemas["StageOut"] | undefined {
  const pipeline = useRecord("pipeline", card?.pipeline_id);
  return pipeline?.stages.find(({ id }) => id === card?.stage_id);
}

/** Returns the stage where a new card starts. */
export function getFirstStage(
  pipeline: Records["pipeline"]
): Schemas["StageOut"] {
  const stage = pipeline.stages.find(({ kind }) => kind === "open");
  if (!stage) throw new Error(`pipeline ${pipeline.id} has no open stage`);
  return stage;
}
