import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "../../hooks/useServices";
import { useCurrentUser } from "../../hooks/useWorkspace";
import type { KeyValueStore } from "../../platform/keyValueStore";
import type { ProfileReference } from "../records/subject";

const MAX_RECENT_RECORDS = 10;

/** Returns the records that the user opened, most recent first. */
export function useRecentRecords(): ProfileReference[] {
  const { keyValueStore } = useServices().platform;
  const storageKey = useStorageKey();
  const [references, setReferences] = useState(() =>
    loadReferences(keyValueStore, storageKey)
  );
  useFocusEffect(
    useCallback(
      () => setReferences(loadReferences(keyValueStore, storageKey)),
      [keyValueStore, storageKey]
    )
  );
  return references;
}

/** Puts the record first among the recent ones. Only ids are stored, as they outlive sign-out. */
export function useRememberRecord(
  type: ProfileReference["type"],
  id: string | undefined
): void {
  const { keyValueStore } = useServices().platform;
  const storageKey = useStorageKey();
  useEffect(() => {
    if (!id) return;
    const others = loadReferences(keyValueStore, storageKey).filter(
      reference => reference.id !== id
    );
    keyValueStore.setItem(
      storageKey,
      JSON.stringify([{ type, id }, ...others].slice(0, MAX_RECENT_RECORDS))
    );
  }, [keyValueStore, storageKey, type, id]);
}

function useStorageKey(): string {
  return `recent-records-${useCurrentUser().id}`;
}

function loadReferences(
  keyValueStore: KeyValueStore,
  storageKey: string
): ProfileReference[] {
  return JSON.parse(
    keyValueStore.getItem(storageKey) ?? "[]"
  ) as ProfileReference[];
}
