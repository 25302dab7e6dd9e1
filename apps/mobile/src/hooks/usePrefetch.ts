import { useCallback, useState } from "react";
import { useAutomaticLoad } from "./useAutomaticLoad";

/** Runs the memoized `fetchData` in the background. A failure is not shown; reconnection retries it. */
export function usePrefetch(fetchData: () => Promise<unknown>): void {
  const [hasFailed, setHasFailed] = useState(false);
  const loadData = useCallback(async () => {
    setHasFailed(false);
    await fetchData().catch(() => setHasFailed(true));
  }, [fetchData]);
  useAutomaticLoad(loadData, hasFailed);
}
