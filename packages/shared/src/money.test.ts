import fc from "fast-check";
import {
  formatBrlAmount,
  formatCompactBrlAmount,
  MAX_VALUE_CENTS,
  parseBrlAmount
} from "./money";
import cases from "./validationCases.json";

it.each(cases.amounts)("parses %j as %j cents", (text, expected) => {
  expect(parseBrlAmount(text)).toBe(expected);
});

it.each([
  [5, "R$ 0,05", "R$ 0,05"],
  [50_000, "R$ 500,00", "R$ 500"],
  [100_000, "R$ 1.000,00", "R$ 1 mil"],
  [1_490_000, "R$ 14.900,00", "R$ 14,9 mil"],
  [99_999_999, "R$ 999.999,99", "R$ 1 mi"],
  [MAX_VALUE_CENTS, "R$ 10.000.000.000,00", "R$ 10 bi"]
])("formats %i cents as %s, or compactly as %s", (cents, ...expected) => {
  expect([formatBrlAmount(cents), formatCompactBrlAmount(cents)]).toEqual(
    expected.map(text => text.replaceAll(" ", "\u00a0"))
  );
});

it("parses every amount that it formats", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_VALUE_CENTS }), cents => {
      expect(parseBrlAmount(formatBrlAmount(cents))).toBe(cents);
    }),
    { seed: 1, numRuns: 1000 }
  );
});

it("parses any text as null or as whole cents within the limits", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[-\d., R$e]{0,16}$/), text => {
      const cents = parseBrlAmount(text) ?? 0;
      expect(
        Number.isInteger(cents) && cents >= 0 && cents <= MAX_VALUE_CENTS
      ).toBe(true);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
