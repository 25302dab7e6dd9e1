export const MAX_VALUE_CENTS = 10 ** 12;

// Each pattern captures the reais, then the centavos. A dot before three digits
// groups thousands, so "1,234" matches neither: it is ambiguous.
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:[. ]\d{3})+|\d*)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[,. ]\d{3})+|\d*)\.(\d{0,2})$/
];

const COMPACT_SUFFIXES = [" mil", " mi", " bi", " tri"];

/** Returns cents, or null if `text` is not an amount from 0 to MAX_VALUE_CENTS. */
export function parseBrlAmount(text: string): number | null {
  const amount = text
    .trim()
    .replace(/\s+/g, " ")
    .replace(/^R?\$ ?/i, "");
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amount)).find(
    Boolean
  );
  if (!match || !/\d/.test(amount)) return null;
  const [, reais = "", centavos = ""] = match;
  const cents = Number(reais.replace(/\D/g, "") + centavos.padEnd(2, "0"));
  return cents <= MAX_VALUE_CENTS ? cents : null;
}

/** Formats non-negative `cents` as "R$ 1.234,56", with a no-break space. */
export function formatBrlAmount(cents: number): string {
  const reais = String(Math.floor(cents / 100)).replace(
    /\B(?=(\d{3})+$)/g,
    "."
  );
  return `R$\u00a0${reais},${String(cents % 100).padStart(2, "0")}`;
}

/** Formats non-negative `cents` as "R$ 500", "R$ 14,9 mil" or "R$ 1,2 mi", with no-break spaces. */
export function formatCompactBrlAmount(cents: number): string {
  let text = formatBrlAmount(cents).replace(/,00$/, "");
  let value = cents / 100;
  let roundedValue = value;
  for (const suffix of COMPACT_SUFFIXES) {
    if (roundedValue < 1000) break;
    value /= 1000;
    roundedValue = Math.round(value * 10) / 10;
    text = `R$ ${String(roundedValue).replace(".", ",")}${suffix}`;
  }
  return text.replace(/ /g, "\u00a0");
}
