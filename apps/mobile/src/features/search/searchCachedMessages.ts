import type { Schemas } from "@trato/shared/api";
import {
  createSearchMatcher,
  isSearchableQuery,
  normalizeSearchText
} from "@trato/shared/search";
import type { RecordCache } from "../../data/recordCache";

const MAX_CANDIDATE_COUNT = 200;
const ACCENTED_LETTERS = [..."àáâãäåçèéêëìíîïñòóôõöùúûüýÿ"];
// GLOB cannot skip the combining accents of NFD text, so such a message is always a candidate.
const COMBINING_ACCENT_GLOB = "*[\u0300-\u036f]*";

/**
 * Returns the newest cached messages that match `query`. SQLite selects the candidates, so only
 * those are parsed and checked against the exact rules.
 */
export function searchCachedMessages(
  cache: RecordCache,
  query: string
): Schemas["ConversationMessage"][] {
  if (!isSearchableQuery(query)) return [];
  const patterns = normalizeSearchText(query)
    .split(/[^a-z\d]+/)
    .map(buildGlobPattern);
  const bodyMatches = "payload ->> 'body' GLOB ?";
  const candidates = cache.listRecords({
    recordType: "message",
    where: `${bodyMatches} OR (${patterns.map(() => bodyMatches).join(" AND ")})`,
    params: [COMBINING_ACCENT_GLOB, ...patterns],
    orderBy:
      "julianday(payload ->> 'created_at') DESC, payload ->> 'sequence' DESC",
    limit: MAX_CANDIDATE_COUNT
  });
  const isMatch = createSearchMatcher(query);
  return candidates
    .filter(message => isMatch([message.body]))
    .flatMap(message => {
      const conversation = cache.getRecord(
        "conversation",
        message.conversation_id
      );
      if (!conversation) return [];
      const { channel_type, contact } = conversation;
      return {
        ...message,
        channel_type,
        contact_id: contact.id,
        contact_name: contact.name
      };
    });
}

/** Returns a pattern that finds the alphanumeric `term`, ignoring case and accents. */
function buildGlobPattern(term: string): string {
  const characterClasses = [...term].map(character => {
    const variants =
      character +
      ACCENTED_LETTERS.filter(
        letter => normalizeSearchText(letter) === character
      ).join("");
    return `[${variants}${variants.toUpperCase()}]`;
  });
  return `*${characterClasses.join("")}*`;
}
