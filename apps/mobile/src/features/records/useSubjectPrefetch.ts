import type { Records } from "@trato/shared/api";
import { useCallback } from "react";
import { usePrefetch } from "../../hooks/usePrefetch";
import { useWorkspace } from "../../hooks/useWorkspace";
import { cacheSubjects } from "./cacheSubjects";

/** Runs `cacheSubjects` in the background whenever `records` changes. */
export function useSubjectPrefetch(
  records: Records["card" | "follow_up"][]
): void {
  const workspace = useWorkspace();
  usePrefetch(
    useCallback(() => cacheSubjects(workspace, records), [workspace, records])
  );
}
