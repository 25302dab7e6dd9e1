import type { Schemas } from "@trato/shared/api";
import { isSearchableQuery } from "@trato/shared/search";
import { useCallback, useRef, useState } from "react";
import { useAutomaticLoad } from "../../hooks/useAutomaticLoad";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import type { Reloadable } from "../../hooks/useSyncedList";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getErrorCode } from "../../services/api/errors";
import { buildRequest } from "../../services/api/requests";

export const SEARCH_DEBOUNCE_MS = 300;
export const MAX_RESULTS_PER_TYPE = 20;

interface SearchResponse {
  query: string;
  results?: Schemas["SearchResults"];
  errorCode?: string;
}

/**
 * Returns the server's `results` for `text`, never those for an earlier text, and caches their
 * records. Messages are not cached: an isolated old message would leave a gap in its thread.
 */
export function useServerSearch(
  text: string,
  scope: Schemas["SearchScope"]
): Reloadable & Pick<SearchResponse, "results"> {
  const { sync } = useWorkspace();
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const [lastResponse, setLastResponse] = useState<SearchResponse>();
  const requestCountRef = useRef(0);

  const reload = useCallback(async () => {
    if (!isSearchableQuery(query)) return;
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    setLastResponse(undefined);
    const request = buildRequest("get", "/search", {
      query: { q: query, scope, limit: MAX_RESULTS_PER_TYPE }
    });
    const outcome = await sync
      .fetchRecords(request, ({ leads, companies, contacts }) => ({
        lead: leads,
        company: companies,
        contact: contacts
      }))
      .then(
        results => ({ results }),
        (error: unknown) => ({ errorCode: getErrorCode(error) })
      );
    if (requestNumber === requestCountRef.current)
      setLastResponse({ query, ...outcome });
  }, [sync, query, scope]);

  const response =
    lastResponse?.query === text.trim() ? lastResponse : undefined;
  const errorCode = response?.errorCode ?? null;
  useAutomaticLoad(reload, errorCode !== null);

  return {
    results: response?.results,
    isLoading: isSearchableQuery(text) && !response,
    errorCode,
    reload
  };
}
