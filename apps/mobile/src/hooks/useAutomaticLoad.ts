import { useEffect } from "react";
import { useStore } from "zustand";
import { useWorkspace } from "./useWorkspace";

/** Calls `loadData` on mount, after a cache reset, and on reconnection if it had failed. */
export function useAutomaticLoad(
  loadData: () => Promise<void>,
  hasFailed: boolean
): void {
  const { sync, realtime } = useWorkspace();
  const resetCount = useStore(sync.resetCount);

  useEffect(() => {
    void loadData();
  }, [loadData, resetCount]);

  useEffect(
    () =>
      realtime.status.subscribe(status => {
        if (status === "online" && hasFailed) void loadData();
      }),
    [realtime, loadData, hasFailed]
  );
}
