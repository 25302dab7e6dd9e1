import { removeSeparators } from "./separators";

const CNPJ_PATTERN = /^(?!0{12})[\dA-Za-z]{12}\d{2}$/;

/** Returns the 14 characters of a numeric or alphanumeric CNPJ, or null if it is invalid. */
export function normalizeCnpj(text: string): string | null {
  const characters = removeSeparators(text);
  if (!CNPJ_PATTERN.test(characters)) return null;
  const cnpj = characters.toUpperCase();
  return appendCheckDigit(appendCheckDigit(cnpj.slice(0, 12))) === cnpj
    ? cnpj
    : null;
}

/** Formats a normalized `cnpj` as "12.345.678/0001-95". */
export function formatCnpj(cnpj: string): string {
  return cnpj.replace(/^(.{2})(.{3})(.{3})(.{4})(.{2})$/, "$1.$2.$3/$4-$5");
}

/** Modulo 11, with weights that cycle from 2 to 9 starting at the last character. */
function appendCheckDigit(characters: string): string {
  const sum = [...characters]
    .reverse()
    .reduce(
      (total, character, index) =>
        total + (character.charCodeAt(0) - 48) * (2 + (index % 8)),
      0
    );
  const remainder = sum % 11;
  return characters + String(remainder < 2 ? 0 : 11 - remainder);
}
