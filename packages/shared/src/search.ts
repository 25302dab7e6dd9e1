import { normalizePhoneNumber } from "./phone";
import { removeSeparators, SEPARATOR_PATTERN } from "./separators";

const TWO_ALPHANUMERICS = /[\p{L}\p{N}].*[\p{L}\p{N}]/u;
/** Like the server's trigram index, a shorter term matches only the start of a word. */
export const MIN_SUBSTRING_LENGTH = 3;
const DIGIT_GROUP_END = new RegExp(`(\\d)${SEPARATOR_PATTERN}+(?=\\d)`, "g");
// An iPhone types it in place of U+0027.
const TYPOGRAPHIC_APOSTROPHE = /\u2019/g;
const WORD_WITH_DIGIT = /\S*\d\S*/g;
const DIALING_PREFIX = /^[+0](?=\d{5})/;

type SearchField = string | null | undefined;

/** Returns `text` in lower case, without accents, with single spaces between its words. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(TYPOGRAPHIC_APOSTROPHE, "'")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns the `items` whose fields contain every word of `query`, for lists that only the app searches. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getFields: (item: Item) => string[]
): Item[] {
  const terms = normalizeSearchText(query).split(" ");
  return items.filter(item => {
    const text = normalizeSearchText(getFields(item).join(" "));
    return terms.every(term => text.includes(term));
  });
}

/** Returns whether `query` has the two letters or digits that a search needs. */
export function isSearchableQuery(query: string): boolean {
  return TWO_ALPHANUMERICS.test(normalizeSearchText(query));
}

/** Returns a predicate that matches a record's text fields by the server's rules. */
export function createSearchMatcher(
  query: string
): (fields: readonly SearchField[]) => boolean {
  if (!isSearchableQuery(query)) return () => false;
  const alternatives = listSpellings(normalizeSearchText(query)).map(spelling =>
    spelling
      .split(" ")
      .map(term => (term.length < MIN_SUBSTRING_LENGTH ? ` ${term}` : term))
  );
  return fields => {
    const text = ` ${normalizeSearchText(fields.join(" "))}`;
    return alternatives.some(terms => terms.every(term => text.includes(term)));
  };
}

/** Returns `text` as typed, then as a phone number or CNPJ is stored. */
function listSpellings(text: string): string[] {
  const compactText = text
    .replace(DIGIT_GROUP_END, "$1")
    .replace(WORD_WITH_DIGIT, word =>
      removeSeparators(word).replace(DIALING_PREFIX, "")
    );
  const phone = /^\d+$/.test(compactText) && normalizePhoneNumber(text);
  return phone ? [text, compactText, phone] : [text, compactText];
}
