// Spaces, punctuation, and the invisible direction marks that pasted text can carry.
export const SEPARATOR_PATTERN =
  "[\\s()./\\-\\u200b-\\u2015\\u202a-\\u202e\\u2066-\\u2069]";

const SEPARATORS = new RegExp(SEPARATOR_PATTERN, "g");

/** Removes the characters that separate the digits of a phone number or CNPJ. */
export function removeSeparators(text: string): string {
  return text.replace(SEPARATORS, "");
}
