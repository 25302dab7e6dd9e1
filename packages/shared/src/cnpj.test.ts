import fc from "fast-check";
import { formatCnpj, normalizeCnpj } from "./cnpj";
import cases from "./validationCases.json";

it.each(cases.cnpjs)("normalizes %j to %j", (text, expected) => {
  expect(normalizeCnpj(text)).toBe(expected);
});

it("formats an alphanumeric CNPJ", () => {
  expect(formatCnpj("12ABC34501DE35")).toBe("12.ABC.345/01DE-35");
});

it("accepts exactly one pair of check digits for each base", () => {
  const pairs = Array.from({ length: 100 }, (_, index) =>
    String(index).padStart(2, "0")
  );
  fc.assert(
    fc.property(fc.stringMatching(/^[\dA-Z]{11}[1-9]$/), base => {
      expect(
        pairs.filter(pair => normalizeCnpj(formatCnpj(base + pair)))
      ).toHaveLength(1);
    }),
    { seed: 1 }
  );
});
