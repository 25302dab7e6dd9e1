import { fillTemplate } from "./templateFilling";

it("fills the same placeholder separately in the header and the body", () => {
  const template = { header: "Pedido {{1}}", body: "Olá, {{1}}" };

  expect(
    fillTemplate(template, { "header.1": "42", "body.1": "Ana" })
  ).toMatchObject({ header: "Pedido 42", body: "Olá, Ana" });
});

it.each([
  [" Ana\n  Souza ", "Olá, Ana Souza"],
  ["R$& 10", "Olá, R$& 10"],
  ["  ", "Olá, {{nome}}"]
])("fills a named placeholder with %j", (value, expected) => {
  const template = { header: null, body: "Olá, {{nome}}" };

  expect(fillTemplate(template, { "body.nome": value }).body).toBe(expected);
});
