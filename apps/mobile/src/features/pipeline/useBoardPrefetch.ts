import type { Records } from "@trato/shared/api";
import { useCallback } from "react";
import { usePrefetch } from "../../hooks/usePrefetch";
import { useWorkspace } from "../../hooks/useWorkspace";
import { AggregateLoader } from "../../services/sync/aggregateLoader";
import type { Workspace } from "../../services/workspace";
import { cacheSubjects } from "../records/cacheSubjects";
import { getSubject } from "../records/subject";
import { buildStageCardsRequest, buildTotalsRequest } from "./boardRequests";
import { useSelectedPipeline } from "./usePipelines";
import { TOTALS_RECORD_TYPES } from "./useStageTotals";

const MAX_PREFETCHED_SUBJECTS = 30;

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

/** Fetches the totals, the first page of each stage, and the subjects of the user's own cards. */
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
  const ownSubjects = pages
    .flatMap(page => page.items)
    .filter(card => card.owner_id === workspace.getUser().id)
    .slice(0, MAX_PREFETCHED_SUBJECTS)
    .map(getSubject);
  await cacheSubjects(workspace, ownSubjects);
}
