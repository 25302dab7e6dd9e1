import type { Records, RecordType } from "@trato/shared/api";
import { useCallback, useState } from "react";
import { getErrorCode } from "../services/api/errors";
import type { ApiRequest } from "../services/api/requests";
import type { LoadState } from "../services/sync/pageLoader";
import { useAutomaticLoad } from "./useAutomaticLoad";
import { useIsUnsent } from "./useIsUnsent";
import { useRecord } from "./useRecords";
import { useStableRequest } from "./useStableRequest";
import type { Reloadable } from "./useSyncedList";
import { useWorkspace } from "./useWorkspace";

export interface SyncedRecord<Item> extends Reloadable {
  record: Item | undefined;
}

/**
 * Returns the cached record at once, while `request` refreshes it in the background. No request is
 * sent without an `id`, or while the record exists only in the outbox. If `id` is an alias, the
 * result is the record that the server resolves it to.
 */
export function useSyncedRecord<Type extends RecordType>(
  recordType: Type,
  id: string | null | undefined,
  request: ApiRequest<Records[Type]>
): SyncedRecord<Records[Type]> {
  const { sync } = useWorkspace();
  const stableRequest = useStableRequest(request);
  const isUnsent = useIsUnsent(id);
  const canFetch = !!id && !isUnsent;
  const [resolvedIds, setResolvedIds] = useState<Record<string, string>>({});
  const [state, setState] = useState<LoadState>({
    isLoading: canFetch,
    errorCode: null
  });

  const reload = useCallback(async () => {
    setState({ isLoading: canFetch, errorCode: null });
    if (!canFetch) return;
    try {
      const record = await sync.fetchRecords(stableRequest, data => ({
        [recordType]: [data]
      }));
      if (record.id !== id) setResolvedIds({ [id]: record.id });
      setState({ isLoading: false, errorCode: null });
    } catch (error) {
      setState({ isLoading: false, errorCode: getErrorCode(error) });
    }
  }, [sync, recordType, id, canFetch, stableRequest]);
  useAutomaticLoad(reload, state.errorCode !== null);

  const record = useRecord(recordType, id && (resolvedIds[id] ?? id));
  return { ...state, reload, record };
}
