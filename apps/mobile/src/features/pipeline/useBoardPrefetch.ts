import type { Records } from "@trato/shared/api";
import { useCallback } from "react";
import { usePrefetch } from "../../hooks/usePrefetch";
import { useWorkspace } from "../../hooks/useWorkspace";
import { AggregateLoader } from "../../services/sync/aggregateLoader";
import type { Workspace } from "../../services/workspace";
import { cacheSubjects } from "../records/cacheSubjects";
import { buildStageCardsRequest, buildTotalsRequest } from "./boardRequests";
import { useSelectedPipeline } from "./usePipelines";
import { TOTALS_RECORD_TYPES } from "./useStageTotals";

/** Caches the selected pipeline's board, so that it works offline before it was ever opened. */
export function useBoardPrefetch(): void {
  const workspace = useWorkspace();
  const pipeline = useSelectedPipeline();
  usePrefetch(
    useCallback(async () => {
      if (pipeline) await fetchBoard(workspace, pipeline);
    }, [workspace, pipeline])
  );
}

/** Fetches the totals, the first page of each stage, and their subjects. */
async function fetchBoard(
  workspace: Workspace,
  pipeline: Records["pipeline"]
): Promise<void> {
  const totalsLoader = new AggregateLoader(
    workspace,
    buildTotalsRequest(pipeline.id),
    TOTALS_RECORD_TYPES
  );
  const [, ...pages] = await Promise.all([
    totalsLoader.loadAggregate(),
    ...pipeline.stages.map(stage =>
      workspace.sync.fetchRecords(
        buildStageCardsRequest(stage.id),
        ({ items }) => ({ card: items })
      )
    )
  ]);
  await cacheSubjects(
    workspace,
    pages.flatMap(page => page.items)
  );
}
