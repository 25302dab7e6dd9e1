import {
  MIN_SUBSTRING_LENGTH,
  normalizeSearchText
} from "@trato/shared/search";

const MAX_LEADING_LENGTH = 30;

interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `body` at the terms of `query`, and shortens the text before the first match. */
export function buildExcerpt(body: string, query: string): ExcerptSegment[] {
  const text = body.normalize("NFC");
  const terms = normalizeSearchText(query).match(/[\p{L}\p{N}]+/gu);
  if (!terms) return [{ text, isMatch: false }];
  const alternatives = terms
    .sort((left, right) => right.length - left.length)
    .map(term => (term.length < MIN_SUBSTRING_LENGTH ? `\\b${term}` : term));
  // Each character is replaced by one character, so offsets are the same in both strings.
  const normalizedText = text.replace(/[A-ZÀ-ÿ]/g, normalizeSearchText);

  let endOffset = 0;
  const parts = normalizedText.split(new RegExp(`(${alternatives.join("|")})`));
  return parts.map((part, index) => {
    endOffset += part.length;
    const segment = text.slice(endOffset - part.length, endOffset);
    const precedesFirstMatch = index === 0 && parts.length > 1;
    return {
      text: precedesFirstMatch ? truncateStart(segment) : segment,
      isMatch: index % 2 === 1
    };
  });
}

/** Keeps the last whole words of `text`. */
function truncateStart(text: string): string {
  return text.length > MAX_LEADING_LENGTH
    ? text.slice(-MAX_LEADING_LENGTH).replace(/^\S* ?/, "…")
    : text;
}
