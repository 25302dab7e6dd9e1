import { createSearchMatcher, filterByQuery } from "./search";
import cases from "./validationCases.json";

it.each(cases.searches)("query %j matches %j: %j", (query, text, expected) => {
  expect(createSearchMatcher(query)([text])).toBe(expected);
});

it("finds the terms of a query in different fields", () => {
  expect(createSearchMatcher("vip ana")(["Ana", null, "VIP"])).toBe(true);
});

it.each([
  ["", ["Tabela de preços", "Horário"]],
  ["h", ["Horário"]],
  ["PRECOS tab", ["Tabela de preços"]]
])("filters a list by %j", (query, expected) => {
  expect(
    filterByQuery(["Tabela de preços", "Horário"], query, name => [name])
  ).toEqual(expected);
});
