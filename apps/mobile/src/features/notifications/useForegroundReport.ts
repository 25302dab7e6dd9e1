import { useEffect } from "react";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useServices } from "../../hooks/useServices";

/** Tells the notification service whether the user sees the app. */
export function useForegroundReport(): void {
  const { notifications } = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    notifications.enterForeground();
    return () => notifications.enterBackground();
  }, [notifications, isForeground]);
}
