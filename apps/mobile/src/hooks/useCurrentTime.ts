import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useWorkspace } from "./useWorkspace";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the server-corrected time, updated periodically and on return to the foreground. */
export function useCurrentTime(): Date {
  const workspace = useWorkspace();
  const [currentTime, setCurrentTime] = useState(() =>
    workspace.getCurrentTime()
  );

  useEffect(() => {
    const updateTime = (): void => setCurrentTime(workspace.getCurrentTime());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [workspace]);

  return currentTime;
}
