import type { Records, RecordType } from "@trato/shared/api";
import type { RecordQuery } from "../data/recordReader";
import type { ApiRequest } from "../services/api/requests";
import type { RecordPage } from "../services/sync/pageLoader";
import { useIsUnsent } from "./useIsUnsent";
import { useSyncedList, type PagedList } from "./useSyncedList";

/**
 * A `useSyncedList` of the records that belong to `parentId`. While the parent exists only in the
 * outbox, the cached rows are complete, so the list is neither loading nor failed.
 */
export function useChildList<Type extends RecordType>(
  parentId: string,
  query: RecordQuery<Type>,
  request: ApiRequest<RecordPage<Type>>
): PagedList<Records[Type]> {
  const isParentUnsent = useIsUnsent(parentId);
  // The extra key is not sent. It changes the request's identity, which reloads the list.
  const keyedRequest = { ...request, isParentUnsent };
  const list = useSyncedList(query, keyedRequest);
  return isParentUnsent ? { ...list, isLoading: false, errorCode: null } : list;
}
