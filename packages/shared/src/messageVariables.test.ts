import { buildVariableValues, resolveVariables } from "./messageVariables";

function buildValues(names = {}) {
  return buildVariableValues({
    contactName: "Ana Souza",
    agentName: "Bruno Lima",
    organizationName: "Loja Azul",
    ...names
  });
}

it.each([
  ["Oi {contact.first_name}", "Oi Ana"],
  ["{agent.name}, da {organization.name}", "Bruno Lima, da Loja Azul"],
  ["{ Contact.Name }", "Ana Souza"],
  ["{{contact.name}}", "Ana Souza"],
  ["Tamanhos {38, 40}", "Tamanhos {38, 40}"]
])("resolves %j to %j", (body, expected) => {
  expect(resolveVariables(body, buildValues())).toEqual({
    text: expected,
    unresolvedTokens: []
  });
});

it.each(["{company.name}", "{preço}", "{constructor}"])(
  "keeps %s and lists it once",
  token => {
    expect(resolveVariables(`${token} e ${token}`, buildValues())).toEqual({
      text: `${token} e ${token}`,
      unresolvedTokens: [token]
    });
  }
);

it("inserts a value literally", () => {
  const values = buildValues({ companyName: "$& {agent.name}" });

  expect(resolveVariables("{company.name}", values).text).toBe(
    "$& {agent.name}"
  );
});

it.each([
  ["🌸Conceição🌸 Lima", "Conceição"],
  ["Ana-Clara Dias", "Ana-Clara"],
  ["Visitante 3F2A", undefined],
  ["+55 11 98765-4321", undefined]
])("takes the first name of %j as %j", (contactName, expected) => {
  expect(buildValues({ contactName })["contact.first_name"]).toBe(expected);
});
