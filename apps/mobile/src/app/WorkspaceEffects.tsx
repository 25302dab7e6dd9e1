import { useEffect } from "react";
import { useReferenceList } from "../components/useReferenceList";
import { useDuplicateResolution } from "../features/contacts/useDuplicateResolution";
import { useForegroundReport } from "../features/notifications/useForegroundReport";
import { useRevertedWriteToast } from "../features/outbox/useRevertedWriteToast";
import { useRejectedCardToast } from "../features/pipeline/useRejectedCardToast";
import { useIsForeground } from "../hooks/useIsForeground";
import { useWorkspace } from "../hooks/useWorkspace";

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

/** Loads the reference lists at sign-in, so that the screens that read them work offline. */
function useReferenceLists(): void {
  useReferenceList("user");
  useReferenceList("channel");
  useReferenceList("template");
  useReferenceList("quick_reply");
  useReferenceList("pipeline");
}

function useForegroundReconnection(): void {
  const { realtime } = useWorkspace();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) realtime.ensureConnection();
  }, [realtime, isForeground]);
}
