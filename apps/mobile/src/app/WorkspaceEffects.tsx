import { useEffect } from "react";
import { useDuplicateResolution } from "../features/contacts/useDuplicateResolution";
import { useForegroundReport } from "../features/notifications/useForegroundReport";
import { useRevertedWriteToast } from "../features/outbox/useRevertedWriteToast";
import { useRejectedCardToast } from "../features/pipeline/useRejectedCardToast";
import { useIsForeground } from "../hooks/useIsForeground";
import { useSyncedList } from "../hooks/useSyncedList";
import { useWorkspace } from "../hooks/useWorkspace";
import { buildRequest } from "../services/api/requests";

/** Work that lasts as long as the session, whichever screen is open. */
export function WorkspaceEffects(): null {
  useReferenceLists();
  useForegroundReconnection();
  useForegroundReport();
  useRevertedWriteToast();
  useRejectedCardToast();
  useDuplicateResolution();
  return null;
}

/** Caches the short lists that many screens read with `useRecords`, so that they work offline. */
function useReferenceLists(): void {
  useSyncedList({ recordType: "user" }, buildRequest("get", "/users", {}));
  useSyncedList(
    { recordType: "channel" },
    buildRequest("get", "/channels", {})
  );
  useSyncedList(
    { recordType: "template" },
    buildRequest("get", "/templates", {})
  );
  useSyncedList(
    { recordType: "quick_reply" },
    buildRequest("get", "/quick-replies", {})
  );
  useSyncedList(
    { recordType: "pipeline" },
    buildRequest("get", "/pipelines", {})
  );
}

function useForegroundReconnection(): void {
  const { realtime } = useWorkspace();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) realtime.ensureConnection();
  }, [realtime, isForeground]);
}
