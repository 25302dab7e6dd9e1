import { useIsFocused } from "@react-navigation/native";
import type { RecordType } from "@trato/shared/api";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import type { Aggregate } from "../data/aggregateCache";
import type { ApiRequest } from "../services/api/requests";
import { AggregateLoader } from "../services/sync/aggregateLoader";
import { useIsForeground } from "./useIsForeground";
import { useStableRequest } from "./useStableRequest";
import type { Reloadable } from "./useSyncedList";
import { useWorkspace } from "./useWorkspace";

/**
 * Returns the cached response to `request` at once, and keeps it fresh while the screen is visible.
 * `recordTypes`, a constant, lists the types of the records that the server computes it from.
 */
export function useAggregate<Response>(
  request: ApiRequest<Response>,
  recordTypes: RecordType[]
): Reloadable & { aggregate: Aggregate<Response> | undefined } {
  const workspace = useWorkspace();
  const stableRequest = useStableRequest(request);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const loader = useMemo(
    () => new AggregateLoader(workspace, stableRequest, recordTypes),
    [workspace, stableRequest, recordTypes]
  );
  const aggregate = useStore(workspace.cache.revisions, () =>
    loader.getAggregate()
  );
  const errorCode = useStore(loader.errorCode);

  useEffect(() => {
    if (isFocused && isForeground) return loader.watchChanges();
  }, [loader, isFocused, isForeground]);

  return {
    aggregate,
    errorCode,
    isLoading: aggregate === undefined && errorCode === null,
    reload: () => loader.loadAggregate()
  };
}
