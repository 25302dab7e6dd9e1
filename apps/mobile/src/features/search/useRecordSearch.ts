import type { Records } from "@trato/shared/api";
import {
  createSearchMatcher,
  isSearchableQuery,
  normalizeSearchText
} from "@trato/shared/search";
import { useDeferredValue, useMemo } from "react";
import { useRecords } from "../../hooks/useRecords";
import type { Reloadable } from "../../hooks/useSyncedList";
import { MAX_RESULTS_PER_TYPE, useServerSearch } from "./useServerSearch";

const MAX_SCANNED_CONVERSATIONS = 500;

interface RecordSearch extends Reloadable {
  leads: Records["lead"][];
  companies: Records["company"][];
  contacts: Records["contact"][];
}

/**
 * Returns the cached records that match `text` at once, and adds the server's matches when they
 * arrive. The lists are empty unless `isSearchableQuery(text)`.
 */
export function useRecordSearch(text: string): RecordSearch {
  const { results, ...loadState } = useServerSearch(text, "records");
  const query = useDeferredValue(text);
  const limit = isSearchableQuery(query) ? undefined : 0;
  const cachedLeads = useRecords({ recordType: "lead", limit });
  const cachedCompanies = useRecords({ recordType: "company", limit });
  const cachedContacts = useCachedContacts(limit);

  const matches = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    const companies = cachedCompanies.filter(
      ({ name, phone, email, tax_id, tags }) =>
        isMatch([name, phone, email, tax_id, ...tags])
    );
    const contacts = cachedContacts.filter(({ name, phone, email, tags }) =>
      isMatch([name, phone, email, ...tags])
    );
    const contactIds = new Set<string | null>(
      contacts.map(contact => contact.id)
    );
    // The server also matches a lead through a contact that is not cached.
    const serverLeadIds = new Set(results?.leads.map(lead => lead.id));
    const leads = cachedLeads.filter(
      lead =>
        serverLeadIds.has(lead.id) ||
        contactIds.has(lead.contact_id) ||
        isMatch([lead.name, ...lead.tags])
    );
    return {
      leads: rankMatches(leads, query),
      companies: rankMatches(companies, query),
      contacts: rankMatches(contacts, query)
    };
  }, [query, results, cachedLeads, cachedCompanies, cachedContacts]);

  return { ...matches, ...loadState };
}

/** Includes the contacts that are cached only as part of a recent conversation. */
function useCachedContacts(limit: number | undefined): Records["contact"][] {
  const contacts = useRecords({ recordType: "contact", limit });
  const conversations = useRecords({
    recordType: "conversation",
    orderBy: "julianday(payload ->> 'last_message_at') DESC, id DESC",
    limit: limit ?? MAX_SCANNED_CONVERSATIONS
  });
  return useMemo(() => {
    const copies = [
      ...conversations.map(({ contact }) => contact),
      ...contacts
    ];
    return [...new Map(copies.map(copy => [copy.id, copy])).values()];
  }, [contacts, conversations]);
}

/** Sorts by name, first the names that start with `query`, as the server does. */
function rankMatches<Match extends { name: string }>(
  matches: Match[],
  query: string
): Match[] {
  const prefix = normalizeSearchText(query);
  return matches
    .map(match => {
      const name = normalizeSearchText(match.name);
      return { match, name, rank: name.startsWith(prefix) ? 0 : 1 };
    })
    .sort(
      (left, right) =>
        left.rank - right.rank || (left.name < right.name ? -1 : 1)
    )
    .slice(0, MAX_RESULTS_PER_TYPE)
    .map(({ match }) => match);
}
