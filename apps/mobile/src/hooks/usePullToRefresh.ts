import { useState } from "react";

/** Returns a list's refresh props. Only a pull shows the spinner, not a background load. */
export function usePullToRefresh(reload: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void reload().finally(() => setRefreshing(false));
    }
  };
}
