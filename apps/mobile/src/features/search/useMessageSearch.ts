import type { Schemas } from "@trato/shared/api";
import { createSearchMatcher } from "@trato/shared/search";
import { useMemo } from "react";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import type { Reloadable } from "../../hooks/useSyncedList";
import { useWorkspace } from "../../hooks/useWorkspace";
import { searchCachedMessages } from "./searchCachedMessages";
import {
  MAX_RESULTS_PER_TYPE,
  SEARCH_DEBOUNCE_MS,
  useServerSearch
} from "./useServerSearch";

/** Returns the server's matching messages, or the cached ones until it answers. */
export function useMessageSearch(
  text: string
): Reloadable & { messages: Schemas["ConversationMessage"][] } {
  const { cache } = useWorkspace();
  const { results, ...loadState } = useServerSearch(text, "messages");
  // The cache is scanned once per pause in typing. Keystrokes only narrow the last scan's result.
  const query = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const cachedMessages = useMemo(
    () => searchCachedMessages(cache, query),
    [cache, query]
  );
  const isMatch = createSearchMatcher(text);
  const messages =
    results?.messages ??
    cachedMessages
      .slice(0, MAX_RESULTS_PER_TYPE)
      .filter(message => isMatch([message.body]));
  return { messages, ...loadState };
}
