import type { Records } from "@trato/shared/api";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useWorkspace } from "../../hooks/useWorkspace";
import { buildRequest } from "../../services/api/requests";
import { findContactByPhone } from "./contactQueries";

/** Returns the contact with the E.164 `phone` from the cache, and asks the server for it. */
export function useContactByPhone(
  phone: string | null
): Records["contact"] | undefined {
  const workspace = useWorkspace();

  useEffect(() => {
    if (!phone) return;
    workspace.sync
      .fetchRecords(
        buildRequest("get", "/contacts", { query: { phone } }),
        ({ items }) => ({ contact: items })
      )
      // The lookup is optional: the server checks the number again when the contact is saved.
      .catch(() => undefined);
  }, [workspace, phone]);

  return useStore(workspace.cache.revisions, () =>
    phone ? findContactByPhone(workspace, phone) : undefined
  );
}
