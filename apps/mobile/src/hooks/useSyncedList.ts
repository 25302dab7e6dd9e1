import type { Records, RecordType } from "@trato/shared/api";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import type { RecordQuery } from "../data/recordReader";
import type { ApiRequest } from "../services/api/requests";
import {
  PageLoader,
  type LoadState,
  type RecordPage
} from "../services/sync/pageLoader";
import { useAutomaticLoad } from "./useAutomaticLoad";
import { useRecords } from "./useRecords";
import { useStableRequest } from "./useStableRequest";
import { useWorkspace } from "./useWorkspace";

export interface Reloadable extends LoadState {
  reload: () => Promise<void>;
}

export interface SyncedList<Item> extends Reloadable {
  items: Item[];
  showMore: () => void;
}

export interface PagedList<Item> extends SyncedList<Item> {
  /** Whether `showMore` would show another page now. */
  hasMore: boolean;
}

/**
 * Returns the cached rows of `query` at once, while `request` refreshes them in the background.
 * Both select the same rows in the same order. `query.limit` is the page size; omit it for a list
 * that the server does not page.
 */
export function useSyncedList<Type extends RecordType>(
  query: RecordQuery<Type>,
  request: ApiRequest<RecordPage<Type>>
): PagedList<Records[Type]> {
  const { sync } = useWorkspace();
  const stableRequest = useStableRequest(request);
  const loader = useMemo(
    () => new PageLoader(sync, query.recordType, stableRequest),
    [sync, query.recordType, stableRequest]
  );
  const { isLoading, errorCode, pageCount } = useStore(loader.state);
  const limit = query.limit && query.limit * pageCount;
  const items = useRecords({ ...query, limit });
  const reload = useCallback(() => loader.reloadPages(), [loader]);
  useAutomaticLoad(reload, errorCode !== null);

  const canFetchMore =
    !isLoading && errorCode === null && loader.hasUnloadedPages();
  const hasMore = items.length === limit || canFetchMore;

  function showMore(): void {
    if (hasMore) loader.showNextPage();
  }

  return { items, isLoading, errorCode, reload, hasMore, showMore };
}
