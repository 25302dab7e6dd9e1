import fc from "fast-check";
import { formatPhoneNumber, normalizePhoneNumber } from "./phone";
import cases from "./validationCases.json";

it.each(cases.phoneNumbers)("normalizes %j to %j", (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});

it.each([
  ["+5511987654321", "(11) 98765-4321"],
  ["+551133334444", "(11) 3333-4444"],
  ["+351912345678", "+351 912 345 678"]
])("formats %s as %s", (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});

it("normalizes every spelling of a Brazilian number to one value", () => {
  fc.assert(
    fc.property(
      fc.constantFrom("", "0", "55", "+55"),
      fc.constantFrom("11", "21", "31", "55", "68", "99"),
      fc.stringMatching(/^(9[6-9]|[2-5])\d{7}$/),
      fc.constantFrom("", " ", "-", "."),
      (prefix, areaCode, number, separator) => {
        const expected = `+55${areaCode}${number}`;
        expect(
          normalizePhoneNumber([prefix, areaCode, number].join(separator))
        ).toBe(expected);
        expect(normalizePhoneNumber(formatPhoneNumber(expected))).toBe(
          expected
        );
      }
    ),
    { seed: 1, numRuns: 1000 }
  );
});
