import type { Records, RecordType } from "@trato/shared/api";
import { useCallback, useState } from "react";
import { getErrorCode } from "../services/api/errors";
import type { ApiRequest } from "../services/api/requests";
import type { LoadState } from "../services/sync/pageLoader";
import { useAutomaticLoad } from "./useAutomaticLoad";
import { useRecord } from "./useRecords";
import { useStableRequest } from "./useStableRequest";
import type { Reloadable } from "./useSyncedList";
import { useWorkspace } from "./useWorkspace";

/** Returns the cached record at once, while `request` refreshes it in the background. */
export function useSyncedRecord<Type extends RecordType>(
  recordType: Type,
  id: string,
  request: ApiRequest<Records[Type]>
): Reloadable & { record: Records[Type] | undefined } {
  const { sync } = useWorkspace();
  const stableRequest = useStableRequest(request);
  const [state, setState] = useState<LoadState>({
    isLoading: true,
    errorCode: null
  });

  const reload = useCallback(async () => {
    setState({ isLoading: true, errorCode: null });
    const errorCode = await sync
      .fetchRecords(stableRequest, record => ({ [recordType]: [record] }))
      .then(() => null, getErrorCode);
    setState({ isLoading: false, errorCode });
  }, [sync, recordType, stableRequest]);
  useAutomaticLoad(reload, state.errorCode !== null);

  return { ...state, reload, record: useRecord(recordType, id) };
}
