import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import type { ProfileReference } from "../../data/recentRecordRepository";
import { useWorkspace } from "../../hooks/useWorkspace";

/** Returns the records that the user opened, most recent first. */
export function useRecentRecords(): ProfileReference[] {
  const { recentRecords } = useWorkspace();
  const [references, setReferences] = useState(() =>
    recentRecords.listReferences()
  );
  useFocusEffect(
    useCallback(
      () => setReferences(recentRecords.listReferences()),
      [recentRecords]
    )
  );
  return references;
}

/** Puts the record first among the recent ones. */
export function useTrackRecentRecord(
  type: ProfileReference["type"],
  id: string | undefined
): void {
  const { recentRecords } = useWorkspace();
  useEffect(() => {
    if (id) recentRecords.saveReference({ type, id });
  }, [recentRecords, type, id]);
}
