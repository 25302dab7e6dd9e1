import type { Records } from "@trato/shared/api";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";
import { useWorkspace } from "../../hooks/useWorkspace";
import { buildRequest } from "../../services/api/requests";
import type { EventSync } from "../../services/sync/eventSync";
import {
  buildThreadRequest,
  THREAD_PAGE_SIZE
} from "../conversation/useThread";

const PREFETCH_COUNT = 15;

type Conversation = Records["conversation"];

/** Caches the newest page of the first `conversations`, so that they open at once, also offline. */
export function useThreadPrefetch(conversations: Conversation[]): void {
  const { sync, realtime } = useWorkspace();
  const isOnline = useStore(realtime.status, status => status === "online");
  const resetCount = useStore(sync.resetCount);
  // Events keep a fetched thread current until the cache is reset.
  const requestedKeys = useRef(new Set<string>());
  // One request runs at a time, which leaves a slow connection to what the user opens.
  const queue = useRef(Promise.resolve());

  useEffect(() => {
    if (!isOnline) return;
    let isCancelled = false;
    for (const conversation of conversations.slice(0, PREFETCH_COUNT)) {
      const key = `${resetCount}:${conversation.id}`;
      queue.current = queue.current.then(async () => {
        if (isCancelled || requestedKeys.current.has(key)) return;
        requestedKeys.current.add(key);
        await fetchThread(sync, conversation).catch(() =>
          requestedKeys.current.delete(key)
        );
      });
    }
    return () => {
      isCancelled = true;
    };
  }, [sync, conversations, isOnline, resetCount]);
}

async function fetchThread(
  sync: EventSync,
  { id, contact }: Conversation
): Promise<void> {
  await sync.fetchRecords(buildThreadRequest(id, THREAD_PAGE_SIZE), page => ({
    message: page.items
  }));
  if (contact.company_id === null) return;
  // Quick replies and templates need it for {company.name}.
  await sync.fetchRecords(
    buildRequest("get", "/companies/{company_id}", {
      path: { company_id: contact.company_id }
    }),
    company => ({ company: [company] })
  );
}
