import cases from "../../../../../packages/shared/src/validationCases.json";
import { buildEmailSchema } from "./fieldSchemas";

it.each(cases.emails)("parses the e-mail %j as %j", (text, expected) => {
  const { data = null } = buildEmailSchema(key => key).safeParse(text);

  expect(data).toBe(expected);
});
