import type { Records } from "@trato/shared/api";
import { useCallback } from "react";
import { usePrefetch } from "../../hooks/usePrefetch";
import { useWorkspace } from "../../hooks/useWorkspace";
import { cacheSubjects } from "../records/cacheSubjects";
import { getSubject } from "../records/subject";

const MAX_PREFETCHED_SUBJECTS = 10;

/** Caches the subjects of the first `followUps`. */
export function useSubjectPrefetch(followUps: Records["follow_up"][]): void {
  const workspace = useWorkspace();
  usePrefetch(
    useCallback(() => {
      const subjects = followUps
        .slice(0, MAX_PREFETCHED_SUBJECTS)
        .map(getSubject);
      return cacheSubjects(workspace, subjects);
    }, [workspace, followUps])
  );
}
