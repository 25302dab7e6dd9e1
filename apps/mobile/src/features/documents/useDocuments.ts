import type { Records } from "@trato/shared/api";
import { normalizeSearchText } from "@trato/shared/search";
import { useEffect, useMemo } from "react";
import { useSyncedList, type Reloadable } from "../../hooks/useSyncedList";
import { buildRequest } from "../../services/api/requests";

const PAGE_SIZE = 200;

/** Returns the documents whose folder and name contain every word of `query`, by folder and name. */
export function useDocuments(
  query: string
): Reloadable & { items: Records["document"][] } {
  const { items, showMore, ...loadState } = useSyncedList(
    { recordType: "document" },
    buildRequest("get", "/documents", { query: { limit: PAGE_SIZE } })
  );
  // Every page is cached, so that search covers the whole library and works offline.
  useEffect(showMore);

  const sortedEntries = useMemo(
    () =>
      items
        .map(document => ({
          document,
          // The exact folder name keeps apart folders that differ only in case or accents.
          text: [
            normalizeSearchText(document.folder),
            document.folder,
            normalizeSearchText(document.name)
          ].join("\n")
        }))
        .sort((first, second) => (first.text < second.text ? -1 : 1)),
    [items]
  );
  const terms = normalizeSearchText(query).split(" ");
  return {
    ...loadState,
    items: sortedEntries
      .filter(({ text }) => terms.every(term => text.includes(term)))
      .map(({ document }) => document)
  };
}
