import type { Records } from "@trato/shared/api";
import { filterByQuery, normalizeSearchText } from "@trato/shared/search";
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

  const documents = useMemo(() => sortDocuments(items), [items]);
  return {
    ...loadState,
    items: filterByQuery(documents, query, ({ folder, name }) => [folder, name])
  };
}

function sortDocuments(
  documents: Records["document"][]
): Records["document"][] {
  return documents
    .map(document => ({
      document,
      // The exact folder name separates folders that differ only in case or accents.
      sortKey: [
        normalizeSearchText(document.folder),
        document.folder,
        normalizeSearchText(document.name)
      ].join("\n")
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ document }) => document);
}
